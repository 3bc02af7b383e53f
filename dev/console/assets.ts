import { readFile } from 'node:fs/promises';

import type { RouteHandlerMethod } from 'fastify';

/** Reads the file on each request, so that an edit needs no restart. */
export function createAssetHandler(file: URL): RouteHandlerMethod {
  const contentType = file.pathname.endsWith('.css')
    ? 'text/css'
    : 'text/javascript';
  return async (_request, reply) =>
    reply.type(contentType).send(await readFile(file));
}
