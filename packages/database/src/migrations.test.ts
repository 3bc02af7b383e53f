import { expect, onTestFinished, test } from 'vitest';

import { createTestDatabase, startTestServer } from '@avdar/dev/testing/index';

import { createPool, withDatabase } from './connection';
import { listPendingMigrations, migrateDatabase } from './migrations';

async function createTemporaryDatabase(templateName?) {
  const testDatabase = await createTestDatabase(templateName);
  onTestFinished(testDatabase.drop);
  return testDatabase;
}

test('applies each migration once when replicas migrate together', async () => {
  const { database, databaseUrl } = await createTemporaryDatabase('template0');
  const expectedNames = await listPendingMigrations(database);
  const results = await Promise.all(
    [1, 2, 3, 4].map(() => withDatabase(databaseUrl, migrateDatabase)),
  );

  expect(expectedNames).toContain('0001_foundation');
  expect(results.flat()).toEqual(expectedNames);
});

test('replicas start together on a new database', async () => {
  const testDatabase = {
    ...(await createTemporaryDatabase()),
    drop: async () => {},
  };
  const servers = await Promise.all(
    [1, 2, 3].map(() => startTestServer({ testDatabase })),
  );
  const responses = await Promise.all(
    servers.map(server => server.api.get('/health')),
  );
  await Promise.all(servers.map(server => server.close()));

  expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
});

test('notify_change splits ids into valid payloads, and sends one reload for a bulk change', async () => {
  const pool = createPool((await createTemporaryDatabase()).databaseUrl);
  const client = await pool.connect();
  const payloads = [];
  client.on('notification', ({ payload }) =>
    payloads.push(JSON.parse(payload)),
  );
  await client.query('LISTEN products');
  const ids = Array.from(
    { length: 2001 },
    (_, index) => `${'ө"'.repeat(45)}${index}`,
  );

  await client.query("SELECT notify_change('products', $1)", [ids.slice(1)]);
  await client.query("SELECT notify_change('products', $1)", [ids]);
  await expect.poll(() => payloads.at(-1)).toBeNull();
  client.release();
  await pool.end();

  expect(payloads.slice(0, -1).flat().sort()).toEqual(ids.slice(1).sort());
});
