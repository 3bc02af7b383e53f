import { cp } from 'node:fs/promises';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { migrateDatabase, withDatabase } from '@avdar/database';
import { fetchOrder, placeOrder } from '@avdar/dev/testing/checkout';
import {
  ApiClient,
  createTestDatabase,
  startTestServer,
} from '@avdar/dev/testing/index';
import { listInvariantViolations } from '@avdar/dev/testing/invariants';

import { listFixtureVersions, readFixture } from './support/releaseFixture';
import { readShopSnapshot } from './support/shopSnapshot';

test.each(await listFixtureVersions())(
  'the data of release %s migrates, reads as before and accepts an order',
  async version => {
    const fixture = await readFixture(version);
    const testDatabase = await createTestDatabase('template0');
    onTestFinished(testDatabase.drop);
    // The dump clears its connection's search_path.
    await withDatabase(testDatabase.databaseUrl, database =>
      sql.raw(fixture.databaseDump).execute(database),
    );

    await migrateDatabase(testDatabase.database);
    const shop = await startTestServer({ testDatabase });
    onTestFinished(shop.close);
    await cp(fixture.mediaDirectory, shop.mediaDirectory, { recursive: true });

    // A later release may add fields.
    expect(await readShopSnapshot(shop.baseUrl, fixture.tokens)).toMatchObject(
      fixture.snapshot,
    );

    const guest = new ApiClient(shop.baseUrl, fixture.tokens.guest);
    const order = await placeOrder(guest);
    await shop.qpay.payInvoice(order.invoice.id);
    await expect
      .poll(() => fetchOrder(guest, order.id))
      .toMatchObject({ status: 'paid' });
    expect(await listInvariantViolations(shop.database)).toEqual([]);
  },
);
