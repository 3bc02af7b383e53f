import type { Api } from '../context';

export function registerResponseHeaders(root: Api): void {
  root.addHook('onRequest', (request, reply, done) => {
    reply
      .header('x-request-id', request.id)
      .header('x-content-type-options', 'nosniff');
    done();
  });
}
