import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import {
  createPageSchema,
  type Order,
  orderSchema,
  orderSummarySchema,
  pageQuerySchema,
  uuidSchema,
} from '@avdar/domain';

import type { Api, ServerContext } from '../../context';
import { getShopper } from '../../http/access';
import { sendSerializedJson } from '../../http/serializedJson';
import {
  checkPaymentOnRequest,
  checkPaymentWhilePolled,
  ensureInvoice,
} from '../payments';
import { getOrder, getOrderPageJson, getOwnedOrder } from './orderQueries';

const config = { access: 'shopper' } as const;
const singleOrderSchemas = {
  params: z.object({ id: uuidSchema }),
  response: { 200: orderSchema },
};

export function registerOrderRoutes(api: Api, context: ServerContext): void {
  const { database } = context;

  const getRequestedOrder = (
    request: FastifyRequest & { params: { id: string } },
  ): Promise<Order> =>
    getOwnedOrder(database, getShopper(request).ownerKey, request.params.id);

  api.get(
    '/orders',
    {
      config,
      schema: {
        summary: 'List online and store orders, newest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(orderSummarySchema) },
      },
    },
    async (request, reply) => {
      const { ownerKey } = getShopper(request);
      const json = await getOrderPageJson(database, ownerKey, request.query);
      return sendSerializedJson(reply, json);
    },
  );

  api.get(
    '/orders/:id',
    { config, schema: { summary: 'Get an order', ...singleOrderSchemas } },
    async request => {
      const order = await getRequestedOrder(request);
      if (order.invoice) await checkPaymentWhilePolled(context, order.id);
      return order;
    },
  );

  api.post(
    '/orders/:id/invoice',
    {
      config,
      schema: {
        summary: 'Create the invoice of a pending order that has none',
        ...singleOrderSchemas,
      },
    },
    async request => {
      const { id } = await getRequestedOrder(request);
      await ensureInvoice(context, id);
      return getOrder(database, id);
    },
  );

  api.post(
    '/orders/:id/payment-check',
    {
      config,
      schema: {
        summary: 'Ask QPay for the payment now, at most every 10 seconds',
        ...singleOrderSchemas,
      },
    },
    async request => {
      const { id } = await getRequestedOrder(request);
      await checkPaymentOnRequest(context, id);
      return getOrder(database, id);
    },
  );
}
