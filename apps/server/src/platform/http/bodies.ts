import { api, fields, MAX_FILE_MB, type Route } from '@defray/core';
import type { FastifyInstance } from 'fastify';
import { refuse } from '../refused';
import { MEGABYTE } from '../sizes';

/** A route's contract says whether its body is JSON or a file, whatever the Content-Type claims. */
export function readBodiesAsBytes(server: FastifyInstance): void {
  const uploads = Object.values<Route>(api).filter(({ body }) => body === fields.bytes);
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
  server.addHook('onRoute', (options) => {
    const isUpload = uploads.some(({ method, path }) => method === options.method && path === options.url);
    options.bodyLimit = (isUpload ? MAX_FILE_MB : 1) * MEGABYTE;
  });
}

/** The access guard runs once a body is in memory. These requests are turned away before theirs is read. */
export function screenBodies(server: FastifyInstance, isToken: (authorization?: string) => boolean): void {
  server.addHook('preParsing', async ({ method, headers, routeOptions }) => {
    if (method === 'GET') return;
    if (routeOptions.bodyLimit > MEGABYTE && !isToken(headers.authorization)) refuse('unauthenticated');
    // A browser lets any site post plain text unasked, and so guess passwords from inside the office's network.
    if (headers.origin && !headers.authorization && !headers['content-type']?.startsWith('application/json'))
      refuse('unauthenticated');
  });
}
