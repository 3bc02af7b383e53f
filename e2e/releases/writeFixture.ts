import assert from 'node:assert/strict';

import { sql } from 'kysely';

import { type Database, migrateDatabase } from '@avdar/database';
import { SHOULD_SKIP_FFMPEG_TESTS } from '@avdar/dev/testing/media';

import manifest from '../../packages/server/package.json' with { type: 'json' };
import { createInstallation, dumpDatabase } from './support/installation';
import { writeFixture } from './support/releaseFixture';
import { populateShop } from './support/sampleShop';
import { readShopSnapshot } from './support/shopSnapshot';

const WORK_QUEUE_TABLES = ['job_leases', 'media_deletions'];

async function listEmptyTables(database: Database): Promise<string[]> {
  const emptyTables: string[] = [];
  for (const {
    schema,
    name,
    isView,
  } of await database.introspection.getTables()) {
    if (schema !== 'public' || isView || WORK_QUEUE_TABLES.includes(name))
      continue;
    const { rows } =
      await sql`SELECT 1 FROM ${sql.table(name)} LIMIT 1`.execute(database);
    if (rows.length === 0) emptyTables.push(name);
  }
  return emptyTables;
}

/** Keeps the fixture's tokens valid and its pending order payable in later years. */
async function postponeExpiry(database: Database): Promise<void> {
  const expiresAt = '2100-01-01T00:00:00Z';
  await database.updateTable('sessions').set({ expiresAt }).execute();
  await database
    .updateTable('orders')
    .set({ expiresAt })
    .where('status', '=', 'pending_payment')
    .execute();
}

assert.ok(!SHOULD_SKIP_FFMPEG_TESTS, "the fixture's video needs FFmpeg");
const installation = await createInstallation();
try {
  const { database, mediaDirectory } = installation;
  await migrateDatabase(database);
  const server = await installation.startServer();
  const tokens = await populateShop(installation, server.baseUrl);
  await postponeExpiry(database);
  const snapshot = await readShopSnapshot(server.baseUrl, tokens);
  await server.stop();

  const emptyTables = await listEmptyTables(database);
  assert.deepEqual(
    emptyTables,
    [],
    `populateShop must create rows in ${emptyTables.join(', ')}`,
  );
  const databaseDump = await dumpDatabase(installation);
  const directory = await writeFixture(manifest.version, {
    databaseDump,
    tokens,
    snapshot,
    mediaDirectory,
  });
  console.log(`Wrote ${directory}`);
} finally {
  await installation.close();
}
