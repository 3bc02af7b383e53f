import { AxiosError } from 'axios';

import { ERROR_STATUSES } from '@avdar/domain';

export class FakeResponse {
  constructor(status, data) {
    Object.assign(this, { status, data });
  }
}

export function createErrorResponse(code, details = {}) {
  return new FakeResponse(ERROR_STATUSES[code], {
    error: { code, message: code, details },
  });
}

/**
 * An axios adapter that answers from `routes`, keyed like `'GET /cart'`. A value is a response body,
 * a FakeResponse, or a function of the request that returns either. Tests may edit `routes` later.
 */
export function createFakeServer(routes = {}) {
  const server = {
    routes: {
      'GET /health': { status: 'ok' },
      'POST /auth/guest': { token: 'guest-token' },
      ...routes,
    },
    requests: [],
    isReachable: true,
    listRequests: route =>
      server.requests.filter(request => request.route === route),
    async httpAdapter(config) {
      if (!server.isReachable)
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      const request = {
        route: `${config.method.toUpperCase()} ${config.url}`,
        params: config.params ?? {},
        body:
          typeof config.data === 'string'
            ? JSON.parse(config.data)
            : config.data,
        token: config.headers.Authorization?.replace('Bearer ', '') ?? null,
      };
      server.requests.push(request);
      const handler =
        server.routes[request.route] ?? createErrorResponse('NOT_FOUND');
      const result =
        typeof handler === 'function' ? await handler(request) : handler;
      const { status, data } =
        result instanceof FakeResponse ? result : { status: 200, data: result };
      return { status, data: JSON.stringify(data), headers: {}, config };
    },
  };
  return server;
}
