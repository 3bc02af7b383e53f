import type { FastifyRequest } from 'fastify';

import type { AccessRule } from '@avdar/domain';

import type { Api } from '../context';
import type { SessionStore, Shopper } from '../features/auth';
import { ApiError } from './errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessRule;
  }
  interface FastifyRequest {
    shopper: Shopper | null;
  }
}

/** Enforces each route's `config.access`. A route without one stops the server from starting. */
export function registerAccessControl(api: Api, sessions: SessionStore): void {
  async function authenticateRequest(request: FastifyRequest): Promise<void> {
    const token = /^Bearer (\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    request.shopper = token ? await sessions.findShopper(token) : null;
    const { access } = request.routeOptions.config;
    if (access === 'shopper') getShopper(request);
    if (access === 'customer') getUserId(request);
  }

  api.decorateRequest('shopper', null);
  api.addHook('onRoute', route => {
    const access = route.config?.access;
    if (!access)
      throw new Error(`${route.method} ${route.url} has no config.access`);
    if (access === 'public') return;
    route.onRequest = [
      ...[route.onRequest ?? []].flat(),
      async (request, reply) => {
        reply.header('cache-control', 'no-store');
        await authenticateRequest(request);
      },
    ];
  });
}

export function getShopper(request: FastifyRequest): Shopper {
  if (!request.shopper) {
    throw new ApiError(
      'UNAUTHENTICATED',
      'the bearer token is missing, expired or revoked',
    );
  }
  return request.shopper;
}

export function getUserId(request: FastifyRequest): string {
  const { userId } = getShopper(request);
  if (!userId)
    throw new ApiError(
      'SIGN_IN_REQUIRED',
      'this route does not accept a guest token',
    );
  return userId;
}
