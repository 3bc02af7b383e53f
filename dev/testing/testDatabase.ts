import { randomBytes } from 'node:crypto';

import type { Pool, QueryResultRow } from 'pg';

import {
  createDatabase,
  createPool,
  type Database,
  migrateDatabase,
} from '@avdar/database';

import {
  createPostgresDatabase,
  dropPostgresDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../server/databases';

/** Runs SQL and returns its rows, with snake_case column names. */
type RunQuery = <Row extends QueryResultRow = QueryResultRow>(
  text: string,
  values?: unknown[],
) => Promise<Row[]>;

export interface TestDatabase {
  databaseName: string;
  databaseUrl: string;
  /** The same database under the `backoffice` role. */
  backofficeUrl: string;
  database: Database;
  query: RunQuery;
  queryAsBackoffice: RunQuery;
  /** PostgreSQL copies a template database only while it has no connections. */
  disconnect(): Promise<void>;
  drop(): Promise<void>;
}

function bindQuery(pool: Pool): RunQuery {
  return async (text, values) => (await pool.query(text, values)).rows;
}

/** Creates a migrated temporary database, as a copy of `templateName` if the test run prepared one. */
export async function createTestDatabase(
  templateName = process.env.TEST_TEMPLATE_DATABASE,
): Promise<TestDatabase> {
  const databaseName = `avdar_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createPostgresDatabase(databaseUrl, templateName);

  const backofficeUrl = new URL(databaseUrl);
  backofficeUrl.searchParams.set('options', '-crole=backoffice');
  const pool = createPool(databaseUrl, { max: 4 });
  const backofficePool = createPool(backofficeUrl.href, { max: 4 });
  const database = createDatabase(pool);

  async function disconnect(): Promise<void> {
    if (!pool.ending) await Promise.all([pool.end(), backofficePool.end()]);
  }
  async function drop(): Promise<void> {
    await disconnect();
    await dropPostgresDatabase(databaseUrl);
  }

  if (!templateName) {
    await migrateDatabase(database).catch(async (error: unknown) => {
      await drop();
      throw error;
    });
  }
  return {
    databaseName,
    databaseUrl,
    backofficeUrl: backofficeUrl.href,
    database,
    query: bindQuery(pool),
    queryAsBackoffice: bindQuery(backofficePool),
    disconnect,
    drop,
  };
}
