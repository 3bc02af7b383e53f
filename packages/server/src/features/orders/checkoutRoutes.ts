import {
  orderRequestSchema,
  orderSchema,
  quoteRequestSchema,
  quoteSchema,
} from '@avdar/domain';

import type { Api, ServerContext } from '../../context';
import { getShopper } from '../../http/access';
import { sendSerializedJson } from '../../http/serializedJson';
import { getCheckoutState } from './checkoutState';
import { getDestination } from './destination';
import { getOrder } from './orderQueries';
import { placeOrder } from './placeOrder';
import { calculateQuote } from './quote';

export function registerCheckoutRoutes(api: Api, context: ServerContext): void {
  const { database } = context;

  api.post(
    '/checkout/quote',
    {
      config: { access: 'shopper' },
      schema: {
        summary: "Calculate the cart's delivery fee, points and total",
        body: quoteRequestSchema,
        response: { 200: quoteSchema },
      },
    },
    async request => {
      const shopper = getShopper(request);
      const [state, destination] = await Promise.all([
        getCheckoutState(database, shopper, request.body),
        getDestination(database, request.body, shopper.userId),
      ]);
      return calculateQuote(state, destination, request.body);
    },
  );

  api.post(
    '/orders',
    {
      config: { access: 'shopper' },
      schema: {
        summary: 'Place an order; its invoice is null if QPay is unavailable',
        body: orderRequestSchema,
        response: { 200: orderSchema },
      },
    },
    async (request, reply) => {
      const orderId = await placeOrder(
        context,
        getShopper(request),
        request.body,
      );
      const { json } = await getOrder(database, orderId);
      return sendSerializedJson(reply, json);
    },
  );
}
