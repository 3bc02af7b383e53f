import * as z from 'zod';

import type { Api } from '@avdar/server';

import { BANKS, type FakeQpay } from '../../fakes/qpay';
import { html, sendConsolePage } from '../html';
import { FAULT_PRESETS } from './faultPresets';
import { renderBankLogo } from './logo';
import { renderBankOverview, renderInvoice } from './pages';

const LISTED_INVOICE_COUNT = 50;

const params = z.object({ id: z.string() });

export function registerBankConsole(
  app: Api,
  { qpay }: { qpay: FakeQpay },
): void {
  let currentPreset = 'Normal';

  app.post(
    '/invoices/:id/pay',
    { schema: { params } },
    async (request, reply) =>
      qpay.invoices.has(request.params.id)
        ? { paymentId: await qpay.payInvoice(request.params.id) }
        : reply.callNotFound(),
  );

  app.get('/bank', (_request, reply) => {
    const invoices = [...qpay.invoices.values()]
      .slice(-LISTED_INVOICE_COUNT)
      .reverse();
    return sendConsolePage(
      reply,
      'Fake bank',
      renderBankOverview(invoices, currentPreset),
    );
  });

  app.post(
    '/bank/faults',
    {
      schema: {
        body: z.object({ preset: z.enum(Object.keys(FAULT_PRESETS)) }),
      },
    },
    (request, reply) => {
      currentPreset = request.body.preset;
      qpay.setFaults(FAULT_PRESETS[currentPreset]);
      return reply.redirect('/dev/bank', 303);
    },
  );

  app.get(
    '/bank/invoices/:id',
    {
      schema: {
        params,
        querystring: z.object({ bank: z.string().optional() }),
      },
    },
    (request, reply) => {
      const invoice = qpay.invoices.get(request.params.id);
      const bank = BANKS.find(({ scheme }) => scheme === request.query.bank);
      return sendConsolePage(
        reply.status(invoice ? 200 : 404),
        bank ? `Fake bank: ${bank.name}` : 'Fake bank',
        invoice
          ? renderInvoice(invoice)
          : html`<section>
              Unknown invoice. The fake bank keeps invoices only until the dev
              server stops; place the order again.
            </section>`,
      );
    },
  );

  app.post(
    '/bank/invoices/:id',
    { schema: { params } },
    async (request, reply) => {
      const { id } = request.params;
      if (qpay.invoices.get(id)?.status === 'OPEN') await qpay.payInvoice(id);
      return reply.redirect(request.url, 303);
    },
  );

  app.get('/bank/logos/:id', { schema: { params } }, (request, reply) =>
    reply
      .type('image/svg+xml')
      .header('cache-control', 'max-age=86400')
      .send(renderBankLogo(request.params.id)),
  );
}
