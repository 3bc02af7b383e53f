import { once } from 'node:events';

import { afterAll, expect, test } from 'vitest';

import { createPool } from '@avdar/database';
import { createTestBackoffice } from '@avdar/dev/testing/backoffice';
import { insertProduct, insertStore } from '@avdar/dev/testing/factories';
import { insertOrder } from '@avdar/dev/testing/orders';

import { StoreClient } from '../../store/StoreClient';

const HEADER = 'product_id,location_id,qty\n';

const backoffice = await createTestBackoffice();
const { database, query } = backoffice;
const storeId = await insertStore(database, {
  id: 'central',
  nameMn: 'Төв салбар',
});
afterAll(backoffice.drop);

async function listQuantities(...productIds) {
  const rows = await query(
    'SELECT qty FROM stock WHERE product_id = ANY ($1) ORDER BY product_id, location_id',
    [productIds],
  );
  return rows.map(row => row.qty);
}

test('sets counts at locations given by id or name, and leaves omitted rows', async () => {
  const productId = await insertProduct(database, { stock: { warehouse: 9 } });
  await backoffice.importCsv(
    'stock',
    `${HEADER}${productId},төв салбар,"1,200 ш"\n`,
  );
  expect(await listQuantities(productId)).toEqual([1200, 9]);
  await backoffice.importCsv('stock', `${HEADER}${productId},Warehouse,0\n`);
  expect(await listQuantities(productId)).toEqual([1200, 0]);
});

test('names unknown products and locations, bad counts and duplicates', async () => {
  await insertProduct(database, { id: '0042' });
  const { stderr } = await backoffice.importCsv(
    'stock',
    `${HEADER}42,warehouse,1\nX,airport,-1\n0042,central,1\n0042,Төв салбар,2\n0042,warehouse,\n`,
  );
  expect(stderr.match(/^Row .*/gm)).toEqual([
    'Row 2, column product_id: "42" looks like product "0042" without its leading zeros; format the column as Text',
    'Row 3, column qty: "-1" is negative',
    'Row 3, column product_id: "X" is not a product; import products first',
    'Row 3, column location_id: "airport" is neither a store nor "warehouse"; import stores first',
    'Row 5, column product_id: "0042, central" is a duplicate of row 4, with different values',
    'Row 6, column qty: the cell is empty; a value is required',
  ]);
  expect(await listQuantities('0042')).toEqual([100]);
});

test('refuses a count whose comma may be a decimal mark', async () => {
  const productId = await insertProduct(database, { stock: { warehouse: 9 } });
  const { stderr } = await backoffice.importCsv(
    'stock',
    `product_id;location_id;qty\n${productId};warehouse;5,000\n`,
  );
  expect(stderr).toContain('Row 2, column qty: "5,000" is ambiguous');
  expect(await listQuantities(productId)).toEqual([9]);
});

test('a shelf count that includes a paid unit does not make that unit sellable', async () => {
  const productId = await insertProduct(database, { stock: { central: 2 } });
  await insertOrder(database, {
    storeId,
    lines: [{ productId }],
    status: 'ready_for_pickup',
  });
  await backoffice.importCsv('stock', `${HEADER}${productId},central,1\n`);
  const { stderr } = await backoffice.runCommand(
    'record-sale',
    productId,
    '--store',
    storeId,
    '--key',
    'reserved',
  );
  expect(stderr).toContain('INSUFFICIENT_STOCK');
});

test('does not deadlock with a sale when the file and the table are in reverse key order', async () => {
  for (const id of ['B', 'A'])
    await insertProduct(database, { id, stock: { central: 5 } });

  const { pendingImport } = await database
    .transaction()
    .execute(async transaction => {
      const client = new StoreClient(transaction, storeId);
      await client.recordSale({
        idempotencyKey: 'A',
        lines: [{ productId: 'A', qty: 1 }],
      });
      const pendingImport = backoffice.importCsv(
        'stock',
        `${HEADER}B,central,8\nA,central,7\n`,
      );
      await expect
        .poll(() =>
          query(
            "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
          ),
        )
        .toHaveLength(1);
      await client.recordSale({
        idempotencyKey: 'B',
        lines: [{ productId: 'B', qty: 1 }],
      });
      return { pendingImport };
    });
  expect((await pendingImport).exitCode).toBe(0);
  expect(await listQuantities('A', 'B')).toEqual([7, 8]);
});

test('warns of a count below the units that paid orders have reserved', async () => {
  const productId = await insertProduct(database, { stock: { warehouse: 3 } });
  await insertOrder(database, { lines: [{ productId, qty: 2 }] });
  const importCount = async qty =>
    (
      await backoffice.importCsv(
        'stock',
        `${HEADER}${productId},warehouse,${qty}\n`,
        '--dry-run',
      )
    ).stderr;

  expect(await importCount(2)).not.toContain('Warning');
  expect(await importCount(1)).toMatch(/Row 2 counts 1 .* have reserved 2/);
});

test("a terminal's abandoned transaction is rolled back, and the import that waits for it completes", async () => {
  const productId = await insertProduct(database, { stock: { central: 3 } });
  const terminalPool = createPool(backoffice.backofficeUrl);
  const terminal = await terminalPool.connect();
  const disconnection = once(terminal, 'error');
  await terminal.query('BEGIN');
  await terminal.query("SELECT record_store_sale('central', 'abandoned', $1)", [
    JSON.stringify([{ productId, qty: 1 }]),
  ]);

  await backoffice.importCsv('stock', `${HEADER}${productId},central,7\n`);
  expect(await listQuantities(productId)).toEqual([7]);
  expect(await disconnection).toMatchObject([{ code: '25P03' }]);
  terminal.release(true);
  await terminalPool.end();
});
