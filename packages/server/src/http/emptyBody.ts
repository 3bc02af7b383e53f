import type { Api } from '../context';

/** Many HTTP clients send a content type with an empty body, which Fastify would refuse. */
export function allowEmptyBodies(root: Api): void {
  root.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    const hasBody =
      headers['transfer-encoding'] || Number(headers['content-length']) > 0;
    if (!hasBody) headers['content-type'] = undefined;
    done();
  });
}
