import { readFile } from 'node:fs/promises';

import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { createPool } from '@avdar/database';
import {
  createTestBackoffice,
  insertStoreCustomer,
} from '@avdar/dev/testing/backoffice';
import {
  applyStoreOperations,
  createAddOperation,
  sendCartOperations,
} from '@avdar/dev/testing/cart';
import { startTestServer } from '@avdar/dev/testing/index';
import { listInvariantViolations } from '@avdar/dev/testing/invariants';
import { insertOrder, TEST_ADDRESS } from '@avdar/dev/testing/orders';

const BACKOFFICE_PAGE = await readFile('docs/backoffice.md', 'utf8');
const STORE_PAGE = await readFile('docs/store-integration.md', 'utf8');
const VARYING_FIELDS = ['number', 'warrantyEndsAt'];

let backoffice;

beforeEach(async () => {
  backoffice = await createTestBackoffice();
  onTestFinished(backoffice.drop);
  const commands = [
    ...BACKOFFICE_PAGE.matchAll(/-- (import-\S+) (docs\/examples\/\S+)/g),
  ];
  expect(commands).toHaveLength(7);
  for (const [, name, filePath] of commands) {
    const options =
      name === 'import-products'
        ? ['--media-directory', backoffice.directory]
        : [];
    expect(
      await backoffice.runCommand(name, filePath, ...options),
    ).toMatchObject({
      exitCode: 0,
      stderr: expect.not.stringContaining('Warning'),
    });
  }
});

/** Runs each SQL block as the backoffice role, and compares its first row with the JSON block after it. */
async function runSqlExamples(page, variables) {
  const examples = [
    ...page.matchAll(/```sql\n(.*?)```(?:\s*```json\n(.*?)```)?/gs),
  ];
  expect(examples).not.toEqual([]);
  const pool = createPool(backoffice.backofficeUrl, { max: 1 });
  onTestFinished(() => pool.end());
  for (const [, statements, expectedJson] of examples) {
    const script = statements.replace(
      /:'(\w+)'/g,
      (_, name) => `'${variables[name]}'`,
    );
    const results = [await pool.query(script)].flat();
    expect(
      results.map(result => result.rowCount),
      statements,
    ).not.toContain(0);

    const row = results[0].rows[0] ?? {};
    const result = Object.keys(row).length === 1 ? Object.values(row)[0] : row;
    if (row.record_store_sale) variables.order_number = result.number;
    if (expectedJson) {
      expect(result).toMatchObject(
        JSON.parse(expectedJson, (key, value) =>
          VARYING_FIELDS.includes(key) ? expect.any(String) : value,
        ),
      );
    }
  }
  expect(await listInvariantViolations(backoffice.database)).toEqual([]);
}

test('the example files give a working shop', async () => {
  const server = await startTestServer({
    testDatabase: backoffice,
    environment: { MEDIA_DIRECTORY: backoffice.directory },
  });
  onTestFinished(server.close);

  const [product] = (await server.api.get('/products?q=samsung+55')).body.items;
  expect(product).toMatchObject({ id: '001002', availability: 'deliverable' });
  const image = await fetch(server.baseUrl + product.images[0]);
  expect(image.headers.get('content-type')).toBe('image/webp');

  const guest = await server.createGuest();
  await sendCartOperations(guest, createAddOperation(product.id));
  const quote = await guest.post('/checkout/quote', {
    fulfilment: 'delivery',
    address: TEST_ADDRESS,
  });
  expect(quote.body).toMatchObject({ deliveryFee: 0, total: 1_899_900 });
});

test('the SQL in store-integration.md gives the documented results', async () => {
  const { userId, cartCode } = await insertStoreCustomer(backoffice, 30_000);
  await applyStoreOperations(backoffice, userId, createAddOperation('001002'));
  await runSqlExamples(STORE_PAGE, { cart_code: cartCode });
  expect(await backoffice.query('SELECT serial FROM warranties')).toEqual([
    { serial: 'U55-0081' },
  ]);
});

test('every statement in backoffice.md reads or changes a row', async () => {
  const { database, query } = backoffice;
  const { userId, phone } = await insertStoreCustomer(backoffice);
  const order = await insertOrder(database, {
    userId,
    lines: [{ productId: '001002' }],
  });
  const [review] = await query(
    "INSERT INTO reviews (product_id, user_id, order_id, stars) VALUES ('001002', $1, $2, 1) RETURNING id",
    [userId, order.id],
  );
  const [post] = await query(
    'INSERT INTO posts (author_id) VALUES ($1) RETURNING id',
    [userId],
  );
  await query(
    "INSERT INTO post_reports (post_id, reporter_id, reason) VALUES ($1, $2, 'spam')",
    [post.id, userId],
  );
  await runSqlExamples(BACKOFFICE_PAGE, {
    order_number: order.number,
    phone,
    review_id: review.id,
    post_id: post.id,
  });
});
