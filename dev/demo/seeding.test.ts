import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { MEDIA_FILE_NAMES, orderStatusSchema } from '@avdar/domain';
import { createDirectoryStorage } from '@avdar/server';

import { listInvariantViolations } from '../testing/invariants';
import { createTestDatabase, type TestDatabase } from '../testing/testDatabase';
import { seedDemoData, seedLargeData } from '.';
import { DEMO_CUSTOMER_PHONE } from './testLogins';

describe('seedDemoData', () => {
  let shop: TestDatabase;
  let mediaDirectory: string;
  const customerOrders = `orders JOIN users ON users.id = user_id AND phone = '+976${DEMO_CUSTOMER_PHONE}'`;

  beforeAll(async () => {
    shop = await createTestDatabase();
    mediaDirectory = await mkdtemp(path.join(tmpdir(), 'avdar-demo-'));
    await seedDemoData({ database: shop.database, mediaDirectory });
  });
  afterAll(() =>
    Promise.all([shop.drop(), rm(mediaDirectory, { recursive: true })]),
  );

  it('satisfies the stock, points and payment invariants', async () => {
    expect(await listInvariantViolations(shop.database)).toEqual([]);
    expect(
      await shop.query('SELECT * FROM order_status_history WHERE at > now()'),
    ).toEqual([]);
  });

  it('gives the demo customer an order in each status, and ended and ending warranties', async () => {
    const orders = await shop.query(`SELECT status FROM ${customerOrders}`);
    expect(new Set(orders.map(({ status }) => status))).toEqual(
      new Set(orderStatusSchema.options),
    );
    expect(
      await shop.query(`
      SELECT count(*) FILTER (WHERE ends_at < current_date) AS ended_count,
        count(*) FILTER (WHERE ends_at - current_date BETWEEN 0 AND 30) AS ending_count
      FROM ${customerOrders} JOIN warranties ON order_id = orders.id WHERE ends_at > starts_at`),
    ).toEqual([{ ended_count: 1, ending_count: 1 }]);
  });

  it('rates every promoted product and over a third of the others', async () => {
    const [others, promoted] = await shop.query(
      'SELECT avg((rating_count > 0)::integer) AS rated_share FROM products GROUP BY promoted ORDER BY promoted',
    );
    expect(promoted.rated_share).toBe(1);
    expect(others.rated_share).toBeGreaterThan(1 / 3);
  });

  it('starts the feed with a portrait video, and stores the files of every item', async () => {
    const items = await shop.query(
      'SELECT media.* FROM media JOIN posts ON posts.id = post_id ORDER BY posts.created_at DESC',
    );
    expect(items[0]).toMatchObject({ type: 'video', width: 720, height: 1280 });
    const { image, ...videoFiles } = MEDIA_FILE_NAMES;
    for (const { id, type } of items) {
      const fileNames = await readdir(
        createDirectoryStorage(mediaDirectory).getOutputDirectory(id),
      );
      expect(new Set(fileNames)).toEqual(
        new Set(type === 'image' ? [image] : Object.values(videoFiles)),
      );
    }
  });
});

describe('seedLargeData', () => {
  it('creates the requested rows and satisfies the invariants', async ({
    onTestFinished,
    skip,
  }) => {
    const { database, query, drop } = await createTestDatabase();
    onTestFinished(drop);
    const [{ is_superuser }] = await query('SHOW is_superuser');
    skip(is_superuser === 'off', 'seedLargeData requires a superuser');

    await seedLargeData({
      database,
      productCount: 300,
      customerCount: 100,
      orderCount: 1500,
    });
    expect(
      await query(
        'SELECT (SELECT count(*) FROM products) AS products, (SELECT count(*) FROM users) AS users, count(*) AS orders FROM orders',
      ),
    ).toEqual([{ products: 300, users: 100, orders: 1500 }]);
    expect(await listInvariantViolations(database)).toEqual([]);
  });
});
