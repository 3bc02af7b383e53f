import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import type { Database } from '@avdar/database';

import type { ServerContext } from '../../context';
import { CALLBACK_PATH, formatInvoiceReference } from './invoiceIdentifiers';
import { GATEWAY_TIMEOUT_MS, type GatewayInvoice } from './paymentGateway';
import { renderQrImage } from './qrImage';

const CREATION_POLL_INTERVAL_MS = 100;
// An older attempt belongs to a server that stopped during the call.
const IS_BEING_CREATED = sql<boolean>`(
  invoices.status = 'creating' AND invoices.created_at > clock_timestamp() - ${GATEWAY_TIMEOUT_MS} * interval '1 ms'
)`;

export interface InvoiceAttempt {
  id: number;
  callbackToken: string;
  orderNumber: string;
  amount: number;
}

/** Returns nothing if the order is not payable, or already has an invoice that is open or being created. */
export async function recordInvoiceAttempt(
  database: Database,
  orderId: string,
): Promise<InvoiceAttempt | undefined> {
  const { rows } = await sql<InvoiceAttempt>`
    WITH payable AS (
      SELECT id, number, total FROM orders
      WHERE id = ${orderId} AND status = 'pending_payment' AND expires_at > now() FOR SHARE
    ), attempt AS (
      INSERT INTO invoices (order_id) SELECT id FROM payable ON CONFLICT DO NOTHING RETURNING id, callback_token
    )
    SELECT attempt.*, number AS order_number, total AS amount FROM attempt, payable
  `.execute(database);
  return rows[0];
}

async function storeInvoice(
  database: Database,
  attemptId: number,
  { id, qrText, bankLinks }: GatewayInvoice,
): Promise<void> {
  // QPay's own qr_image is sometimes empty.
  const paymentOptions = {
    qrText,
    qrImage: await renderQrImage(qrText),
    bankLinks,
  };
  // The attempt is abandoned if its order expired during the call.
  await sql`
    UPDATE invoices SET
      gateway_id = ${id},
      status = CASE status WHEN 'creating' THEN 'open' WHEN 'abandoned' THEN 'closing' ELSE status END,
      payment_options = CASE status WHEN 'creating' THEN ${JSON.stringify(paymentOptions)}::jsonb END,
      due_at = CASE status WHEN 'abandoned' THEN now() ELSE due_at END
    WHERE id = ${attemptId}
  `.execute(database);
}

/** Calls the gateway for a recorded attempt. On failure, the order stays pending without an invoice. */
export async function createInvoice(
  { database, logger, paymentGateway, settings }: ServerContext,
  attempt: InvoiceAttempt,
): Promise<void> {
  let invoice: GatewayInvoice;
  try {
    invoice = await paymentGateway.createInvoice({
      reference: formatInvoiceReference(attempt),
      description: `Avdar ${attempt.orderNumber}`,
      amount: attempt.amount,
      callbackUrl: `${settings.publicUrl}/api${CALLBACK_PATH}/${attempt.callbackToken}`,
    });
  } catch (error) {
    logger.warn(
      { err: error, invoiceId: attempt.id },
      'invoice creation failed',
    );
    await database
      .updateTable('invoices')
      .set({ status: 'abandoned' })
      .where('id', '=', attempt.id)
      .where('status', '=', 'creating')
      .execute();
    return;
  }
  await storeInvoice(database, attempt.id, invoice);
}

/** Gives a payable order an invoice if it has none, or waits for the request that is creating one. */
export async function ensureInvoice(
  context: ServerContext,
  orderId: string,
): Promise<void> {
  const { database } = context;
  await sql`
    UPDATE invoices SET status = 'abandoned' WHERE order_id = ${orderId} AND status = 'creating' AND NOT ${IS_BEING_CREATED}
  `.execute(database);

  const attempt = await recordInvoiceAttempt(database, orderId);
  if (attempt) return createInvoice(context, attempt);

  const concurrentAttempt = database
    .selectFrom('invoices')
    .select('id')
    .where('orderId', '=', orderId)
    .where(IS_BEING_CREATED);
  while (await concurrentAttempt.executeTakeFirst())
    await sleep(CREATION_POLL_INTERVAL_MS);
}
