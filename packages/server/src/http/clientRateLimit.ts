import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

import type { Api } from '../context';
import { createRateLimitError } from './errors';

const TRACKED_CLIENT_COUNT = 100_000;
const OMITTED_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

/** Limits all API requests per client address, in this replica's memory. */
export async function registerClientRateLimit(
  api: Api,
  requestsPerMinute: number,
): Promise<void> {
  await api.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: 60_000,
    cache: TRACKED_CLIENT_COUNT,
    addHeadersOnExceeding: OMITTED_HEADERS,
    errorResponseBuilder: (_request, { ttl }) =>
      createRateLimitError('requests_per_client', ttl),
  });
}

/** The key of a per-client limit: an IPv4 address, or an IPv6 subnet, since one client controls all of it. */
export function getClientKey(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** One carrier address can serve many customers, so a per-client limit is a `fraction` of the operator's general one. */
export function scaleClientLimit(
  rateLimitPerMinute: number,
  { fraction, minCount }: { fraction: number; minCount: number },
): number {
  return Math.max(minCount, Math.ceil(rateLimitPerMinute * fraction));
}
