import { api, fields, MAX_FILE_MB, type Route } from '@defray/core';
import type { FastifyInstance } from 'fastify';

export const MEGABYTE = 1024 * 1024;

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
