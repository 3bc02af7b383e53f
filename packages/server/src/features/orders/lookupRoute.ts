import { orderLookupSchema, orderSchema } from '@avdar/domain';

import type { Api, ServerContext } from '../../context';
import { getClientKey, scaleClientLimit } from '../../http/clientRateLimit';
import { sendSerializedJson } from '../../http/serializedJson';
import { getGuestOrder } from './orderQueries';

export const WINDOW_SECONDS = 15 * 60;
export const MAX_FAILURES_PER_PHONE = 10;
export const FAILURES_PER_CLIENT = {
  fraction: 1 / 100,
  minCount: MAX_FAILURES_PER_PHONE,
};

export function registerLookupRoute(
  api: Api,
  { createRateLimiter, database, settings }: ServerContext,
): void {
  const phoneLimiter = createRateLimiter({
    name: 'failed_lookups_per_phone',
    maxCount: MAX_FAILURES_PER_PHONE,
    windowSeconds: WINDOW_SECONDS,
  });
  const clientLimiter = createRateLimiter({
    name: 'failed_lookups_per_client',
    maxCount: scaleClientLimit(
      settings.rateLimitPerMinute,
      FAILURES_PER_CLIENT,
    ),
    windowSeconds: WINDOW_SECONDS,
  });

  // POST keeps the phone number out of proxy logs.
  api.post(
    '/orders/lookup',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Find a guest order by phone number and order number',
        body: orderLookupSchema,
        response: { 200: orderSchema },
      },
    },
    async (request, reply) => {
      const clientKey = getClientKey(request);
      // Counting before the query holds the limit under parallel guesses.
      await clientLimiter.consume(clientKey);
      await phoneLimiter.consume(request.body.phone);
      const order = await getGuestOrder(database, request.body);
      await Promise.all([
        clientLimiter.decrementCount(clientKey),
        phoneLimiter.decrementCount(request.body.phone),
      ]);
      return sendSerializedJson(reply, order.json);
    },
  );
}
