import { sep } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** A browser keeps its tokens where scripts can read them, so only our own scripts may run or be spoken to. */
export function sendSecurityHeaders(server: FastifyInstance, publicUrl = ''): void {
  const setHeaders = helmet({
    // The other hosts under this one's name are not Defray's to speak for.
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  server.addHook('onRequest', (request, reply, done) => {
    reply.header('Cache-Control', 'no-store');
    setHeaders(request.raw, reply.raw, () => done());
  });
}

export async function serveWebApp(server: FastifyInstance, root: string): Promise<void> {
  await server.register(serveStatic, {
    root,
    prefix: '/app/',
    wildcard: false,
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const namedByContent = /[\da-f]{32}/.test(path.slice(path.lastIndexOf(sep)));
      reply.header('Cache-Control', namedByContent ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  for (const path of ['/', '/app']) server.get(path, (_, reply) => reply.redirect('/app/'));
  server.get('/app/*', (_, reply) => reply.sendFile('index.html'));
}
