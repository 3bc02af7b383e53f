import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { afterAll, expect, test } from 'vitest';

import {
  createTestBackoffice,
  insertStoreCustomer,
  runBackofficeCommand,
} from '@avdar/dev/testing/backoffice';
import { insertProduct, insertStore } from '@avdar/dev/testing/factories';
import { insertOrder } from '@avdar/dev/testing/orders';

const USER_TEXT = 'Сайн\u001b[2J\u009b\u202e\r\nнэр';
const ESCAPED_TEXT = String.raw`Сайн\u001b[2J\u009b\u202e нэр`;

const backoffice = await createTestBackoffice();
const { database, query } = backoffice;
const storeId = await insertStore(database, { id: 'central' });
const productId = await insertProduct(database, {
  id: 'TV',
  stock: { warehouse: 50, central: 50 },
});
const lines = [{ productId }];
afterAll(backoffice.drop);

async function getOutput(commandLine, expectedExitCode = 0) {
  const result = await backoffice.runCommand(...commandLine.split(' '));
  expect(result.exitCode, result.stderr).toBe(expectedExitCode);
  return expectedExitCode === 0 ? result.stdout : result.stderr;
}

test('lists, shows and moves orders', async () => {
  const { number } = await insertOrder(database, {
    lines,
    guestName: USER_TEXT,
  });
  const pickup = await insertOrder(database, {
    lines,
    storeId,
    status: 'processing',
  });

  const paidOrders = await getOutput('list-orders --status paid');
  expect(paidOrders.match(/^\d{12}/gm)).toEqual([number]);
  expect(paidOrders).toContain(ESCAPED_TEXT);
  expect(
    (await getOutput('list-orders --store central')).match(/^\d{12}/gm),
  ).toEqual([pickup.number]);
  expect(await getOutput('list-orders --limit 1')).toContain('More rows exist');

  expect(await getOutput(`set-order-status ${number} delivered`, 1)).toContain(
    'cannot change from paid to delivered; allowed: processing, cancelled',
  );
  await getOutput(`set-order-status ${number} processing`);
  const details = await getOutput(`show-order ${number}`);
  expect(details).toMatch(/^Status: +processing$/m);
  expect(details).toContain(
    'Улаанбаатар, Баянзүрх, 15-р хороо, 12-р байр, 34 тоот',
  );
  expect(details).toContain(ESCAPED_TEXT);
});

test('a cancelled order leaves a refund, which is settled once', async () => {
  const { number } = await insertOrder(database, { lines });
  await getOutput(`set-order-status ${number} cancelled`);
  const [, refundId] = new RegExp(
    `^(\\d+) .*${number} +100,000 +order_cancelled`,
    'm',
  ).exec(await getOutput('list-refunds'));

  expect(await getOutput(`settle-refund ${refundId} TX-1`)).toContain(
    '100,000₮ is settled',
  );
  expect(await getOutput(`settle-refund ${refundId} TX-2`, 1)).toMatch(
    /already settled .* "TX-1"/,
  );
  expect(await getOutput('list-refunds')).toBe('No refunds are due.\n');
  expect(await getOutput('list-refunds --settled')).toContain('TX-1');
});

test('edits and sells a cart, then voids the sale', async () => {
  const { cartCode } = await insertStoreCustomer(backoffice, 5000);
  await getOutput(`add-to-cart ${cartCode} TV --store central`);
  expect(
    await getOutput(`set-cart-qty ${cartCode} TV 3 --store central`),
  ).toMatch(/Subtotal: +300,000₮/);
  expect(
    await getOutput(`add-to-cart ${cartCode} unknown --store central`, 1),
  ).toContain('PRODUCT_NOT_FOUND');

  const receipt = await getOutput(
    `record-sale TV:2:90,000:SN1:SN2 --store central --key R1 --code ${cartCode} --points 5000`,
  );
  expect(receipt).toMatch(/SN1, SN2.*Total: +175,000₮.*Points earned: 1,750/s);
  expect(await getOutput(`show-cart ${cartCode} --store central`)).toMatch(
    /Subtotal: +100,000₮.*Points balance: 1,750/s,
  );
  expect(
    await getOutput(`void-sale ${/\d{12}/.exec(receipt)[0]} --store central`),
  ).toMatch(/Refund: +175,000₮ \(id \d+, due\)/);
});

test('hides and restores a review', async () => {
  const { userId } = await insertStoreCustomer(backoffice);
  const order = await insertOrder(database, {
    lines,
    userId,
    status: 'delivered',
  });
  const [{ id }] = await query(
    'INSERT INTO reviews (product_id, user_id, order_id, stars, text) VALUES ($1, $2, $3, 1, $4) RETURNING id',
    [productId, userId, order.id, USER_TEXT],
  );
  expect(await getOutput('list-reviews --product TV')).toContain(ESCAPED_TEXT);

  await getOutput(`hide-review ${id}`);
  expect(await query('SELECT rating_count FROM products')).toEqual([
    { rating_count: 0 },
  ]);
  expect(await getOutput('list-reviews --hidden')).toContain(id);
  await getOutput(`unhide-review ${id}`);
  expect(await getOutput('list-reviews')).toContain(id);
});

test('a reported post leaves the list when it is hidden or its reports are dismissed', async () => {
  const { userId } = await insertStoreCustomer(backoffice);
  const [{ id }] = await query(
    'INSERT INTO posts (author_id, caption) VALUES ($1, $2) RETURNING id',
    [userId, USER_TEXT],
  );
  await query(
    "INSERT INTO post_reports (post_id, reporter_id, reason) VALUES ($1, $2, 'spam')",
    [id, userId],
  );

  await getOutput(`hide-post ${id}`);
  expect(await getOutput('list-reports')).not.toContain(id);
  await getOutput(`unhide-post ${id}`);
  expect(await getOutput('list-reports')).toContain(ESCAPED_TEXT);
  await getOutput(`dismiss-reports ${id}`);
  expect(await getOutput('list-reports')).not.toContain(id);
});

test('names a malformed or unknown argument', async () => {
  expect(await getOutput('show-order 12', 1)).toContain('expected 12 digits');
  expect(await getOutput('show-order 1111-2222-3333', 1)).toBe(
    'Order 111122223333 does not exist.\n',
  );
  expect(await getOutput('list-orders --status done', 1)).toContain(
    'Allowed choices',
  );
  expect(await getOutput('list-orders --limit 0', 1)).toContain(
    'Expected 1 to 10000',
  );
  expect(await getOutput('settle-refund 999 TX', 1)).toContain(
    'does not exist',
  );
  expect(await getOutput('settle-refund 1 ', 1)).toContain('must not be blank');
  expect(await getOutput('list-orders --store Central', 1)).toBe(
    'Store Central does not exist.\n',
  );
  expect(await getOutput('hide-post 7', 1)).toContain('is invalid');
  expect(await getOutput(`hide-review ${randomUUID()}`, 1)).toContain(
    'does not exist',
  );
});

test('the npm script reads DATABASE_URL and exits with 1 on a refusal', async () => {
  const execution = promisify(execFile)(
    'npm',
    ['run', '--silent', 'backoffice', '--', 'show-order', '111122223333'],
    {
      env: { ...process.env, DATABASE_URL: backoffice.backofficeUrl },
    },
  );
  await expect(execution).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Order 111122223333 does not exist.'),
  });
});

test.each([
  ['import-products prices.csv', '--dry-run'],
  ['record-sale TV', '--override-payment'],
])(
  'refuses "npm run backoffice %s %s", whose option npm consumes',
  async (commandLine, option) => {
    await expect(
      promisify(execFile)('npm', [
        'run',
        '--silent',
        'backoffice',
        ...commandLine.split(' '),
        option,
      ]),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`npm consumed ${option}.`),
    });
  },
);

test("does not mark an order paid or expired, even with the owner's login", async () => {
  const { number } = await insertOrder(database, {
    lines,
    status: 'pending_payment',
  });
  for (const status of ['paid', 'expired']) {
    expect(
      await runBackofficeCommand(backoffice.databaseUrl, [
        'set-order-status',
        number,
        status,
      ]),
    ).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Allowed choices'),
    });
  }
});
