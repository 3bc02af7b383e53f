import type { Api } from '../context';

/** Logs one line per request, with the route pattern instead of the URL, which may hold a phone number or token. */
export function registerRequestLog(root: Api): void {
  root.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'request',
    );
    done();
  });
}
