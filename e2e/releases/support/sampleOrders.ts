import assert from 'node:assert/strict';

import { sql } from 'kysely';

import type { ApiClient } from '@avdar/dev/testing/apiClient';
import {
  createAddOperation,
  sendCartOperations,
} from '@avdar/dev/testing/cart';
import { fetchOrder, placeOrder } from '@avdar/dev/testing/checkout';
import { waitUntil } from '@avdar/dev/testing/waitUntil';
import type { OrderRequest, OrderStatus } from '@avdar/domain';

import type { Installation } from './installation';

// From docs/examples.
export const PRODUCT_ID = '001001';
const STORE_ID = 'central';

/** Gives `customer` an order in every status and a store sale, and `guest` a paid order. */
export async function createSampleOrders(
  { database, qpay }: Installation,
  { customer, guest }: Record<'customer' | 'guest', ApiClient>,
): Promise<void> {
  async function createOrder(
    buyer: ApiClient,
    status: OrderStatus,
    request?: Partial<OrderRequest>,
  ): Promise<void> {
    await sendCartOperations(buyer, createAddOperation(PRODUCT_ID));
    const { id, invoice } = await placeOrder(buyer, request);
    assert.ok(invoice);
    if (status === 'pending_payment') return;
    if (status !== 'expired') {
      await qpay.payInvoice(invoice.id);
      await waitUntil(
        `order ${id} is paid`,
        async () => (await fetchOrder(buyer, id)).status === 'paid',
      );
    }
    await sql`SELECT advance_order(${id}, ${status})`.execute(database);
  }

  await createOrder(guest, 'paid');
  await createOrder(customer, 'delivered');
  await createOrder(customer, 'cancelled', { pointsUsed: 1000 });
  await createOrder(customer, 'processing');
  await createOrder(customer, 'shipped');
  await createOrder(customer, 'ready_for_pickup', { storeId: STORE_ID });

  const { code } = (await customer.post<{ code: string }>('/cart/code')).body;
  const lines = [
    {
      productId: PRODUCT_ID,
      qty: 1,
      unitPrice: 1_250_000,
      serials: ['U43-0081'],
    },
  ];
  await sql`SELECT record_store_sale(${STORE_ID}, 'sale-1', ${JSON.stringify(lines)}, ${code}, override_payment => true)`.execute(
    database,
  );

  await createOrder(customer, 'expired');
  await createOrder(customer, 'pending_payment', { pointsUsed: 500 });
  // The server writes an alias only when two requests race.
  await sql`INSERT INTO order_key_aliases SELECT gen_random_uuid(), id FROM orders WHERE status = 'pending_payment'`.execute(
    database,
  );
}
