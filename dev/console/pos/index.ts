import * as z from 'zod';

import { StoreClient } from '@avdar/backoffice';
import { createDatabase, createPool } from '@avdar/database';
import { keySchema } from '@avdar/domain';
import type { Api } from '@avdar/server';

import { createAssetHandler } from '../assets';
import { changeQuantity, describeRefusal } from './actions';
import { createSaleRequest, posFormSchema } from './form';
import { getReceiptPath, renderError, sendPosPage } from './layout';
import { renderReceiptPage } from './receiptPage';
import { renderTerminalPage } from './terminalPage';
import { loadTerminalState } from './terminalState';

/** A store terminal. Like a real one, it reaches the shop only through PostgreSQL, as the `backoffice` role. */
export function registerPosConsole(
  app: Api,
  { databaseUrl }: { databaseUrl: string },
): void {
  const database = createDatabase(
    createPool(databaseUrl, { options: '-c role=backoffice', max: 2 }),
  );
  app.addHook('onClose', () => database.destroy());

  for (const fileName of ['pos.css', 'terminal.js']) {
    app.get(
      `/pos/${fileName}`,
      createAssetHandler(new URL(fileName, import.meta.url)),
    );
  }

  app.get(
    '/pos',
    { schema: { querystring: posFormSchema } },
    async ({ query }, reply) =>
      sendPosPage(
        reply,
        renderTerminalPage(await loadTerminalState(database, query)),
      ),
  );

  app.post(
    '/pos',
    { schema: { body: posFormSchema } },
    async ({ body: form }, reply) => {
      const client = new StoreClient(database, form.storeId);
      const [, delta, productId] = /^(-?\d+):(.+)$/.exec(form.command) ?? [];
      let errorMessage: string | undefined;
      try {
        if (productId)
          await changeQuantity(client, form, productId, Number(delta));
        else if (form.command === 'sell') {
          const receipt = await client.recordSale(createSaleRequest(form));
          return reply.redirect(
            getReceiptPath(form.storeId, receipt.number),
            303,
          );
        }
      } catch (error) {
        errorMessage = describeRefusal(error);
      }
      return sendPosPage(
        reply,
        renderTerminalPage(
          await loadTerminalState(database, form, errorMessage),
        ),
      );
    },
  );

  app.route({
    method: ['GET', 'POST'],
    url: '/pos/:storeId/sales/:number',
    schema: { params: z.object({ storeId: keySchema, number: keySchema }) },
    async handler({ method, params: { storeId, number } }, reply) {
      const client = new StoreClient(database, storeId);
      const body = await (
        method === 'POST' ? client.voidSale(number) : client.getReceipt(number)
      ).then(
        receipt => renderReceiptPage(storeId, receipt),
        error => renderError(describeRefusal(error)),
      );
      return sendPosPage(reply, body);
    },
  });
}
