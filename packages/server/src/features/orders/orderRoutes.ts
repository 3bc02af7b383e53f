import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import {
  createPageSchema,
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
import {
  getOrder,
  getOrderPageJson,
  getOwnedOrder,
  type SerializedOrder,
} from './orderQueries';

const config = { access: 'shopper' } as const;
const singleOrderSchemas = {
  params: z.object({ id: uuidSchema }),
  response: { 200: orderSchema },
};

export function registerOrderRoutes(api: Api, context: ServerContext): void {
  const { database } = context;

  const getRequestedOrder = (
    request: FastifyRequest & { params: { id: string } },
  ): Promise<SerializedOrder> =>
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
    async (request, reply) => {
      const order = await getRequestedOrder(request);
      if (order.status === 'pending_payment')
        await checkPaymentWhilePolled(context, order.id);
      return sendSerializedJson(reply, order.json);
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
    async (request, reply) => {
      const { id } = await getRequestedOrder(request);
      await ensureInvoice(context, id);
      return sendSerializedJson(reply, (await getOrder(database, id)).json);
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
    async (request, reply) => {
      const { id } = await getRequestedOrder(request);
      await checkPaymentOnRequest(context, id);
      return sendSerializedJson(reply, (await getOrder(database, id)).json);
    },
  );
}
