import {
  cartCodeSchema,
  cartOperationsRequestSchema,
  cartOperationsResponseSchema,
  cartSchema,
} from '@avdar/domain';

import type { Api, ServerContext } from '../../context';
import { getShopper } from '../../http/access';
import { sendSerializedJson } from '../../http/serializedJson';
import { applyCartOperations, getCartJson, issueCartCode } from './queries';

export function registerCartRoutes(
  api: Api,
  { database, pool }: ServerContext,
): void {
  api.get(
    '/cart',
    {
      config: { access: 'shopper' },
      schema: {
        summary: 'Get the cart with current prices and stock',
        response: { 200: cartSchema },
      },
    },
    async (request, reply) => {
      const { ownerKey } = getShopper(request);
      return sendSerializedJson(reply, await getCartJson(pool, ownerKey));
    },
  );

  api.post(
    '/cart/operations',
    {
      config: { access: 'shopper' },
      schema: {
        summary: 'Apply operations to the cart, in order and once each',
        body: cartOperationsRequestSchema,
        response: { 200: cartOperationsResponseSchema },
      },
    },
    async (request, reply) => {
      const { ownerKey } = getShopper(request);
      const json = await applyCartOperations(pool, ownerKey, request.body);
      return sendSerializedJson(reply, json);
    },
  );

  api.post(
    '/cart/code',
    {
      config: { access: 'shopper' },
      schema: {
        summary: 'Issue the short-lived code that opens the cart in a store',
        response: { 200: cartCodeSchema },
      },
    },
    request => issueCartCode(database, getShopper(request).ownerKey),
  );
}
