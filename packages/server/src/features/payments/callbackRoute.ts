import * as z from 'zod';

import { uuidSchema } from '@avdar/domain';

import type { Api, ServerContext } from '../../context';
import { CALLBACK_PATH } from './invoiceIdentifiers';
import { reconcileInvoiceNow } from './invoiceReconciliation';
import { scheduleCallbackCheck } from './invoiceSchedule';

const callbackQuerySchema = z.object({
  qpay_payment_id: z.string().regex(/^[\w-]{1,64}$/),
});

export function registerCallbackRoute(api: Api, context: ServerContext): void {
  // Some QPay setups POST, with a body of any type. It is unsigned, so it is ignored.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    (_request, _body, done) => done(null),
  );

  api.route({
    method: ['GET', 'POST'],
    url: `${CALLBACK_PATH}/:token`,
    config: { access: 'public' },
    schema: {
      summary: "QPay's signal to verify an invoice's payments",
      params: z.object({ token: z.string() }),
    },
    async handler(request, reply) {
      const token = uuidSchema.safeParse(request.params.token).data;
      const paymentId =
        callbackQuerySchema.safeParse(request.query).data?.qpay_payment_id ??
        null;
      if (token) {
        await reconcileInvoiceNow(context, transaction =>
          scheduleCallbackCheck(transaction, token, paymentId),
        );
      }
      // The only reply that QPay accepts.
      return reply
        .header('cache-control', 'no-store')
        .type('text/plain')
        .send('SUCCESS');
    },
  });
}
