import { userInfo } from 'node:os';

import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { DB } from './schema.generated';

/** A connection pool or a transaction. */
export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 5000;
// The system default is two hours, and firewalls drop an idle connection much sooner.
const KEEP_ALIVE_DELAY_MS = 30_000;

const { builtins, getTypeParser } = pg.types;
const parseTimestamp: (text: string) => Date = getTypeParser(
  builtins.TIMESTAMPTZ,
);

// Rows arrive in the API's own types. Constraints keep every bigint below 2^53.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.INT8, Number);
typeParsers.setTypeParser(builtins.NUMERIC, Number);
typeParsers.setTypeParser(builtins.DATE, text => text);
typeParsers.setTypeParser(builtins.TIMESTAMPTZ, text =>
  parseTimestamp(text).toISOString(),
);

export function createPool(
  databaseUrl: string,
  options: pg.PoolConfig = {},
): pg.Pool {
  // Like psql, default to the operating system user; pg reads only $USER, which containers omit.
  if (!databaseUrl.includes('@')) pg.defaults.user ||= userInfo().username;

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: typeParsers,
    ...options,
  });
  // A lost connection fails its next query and leaves the pool; an unhandled event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

/** `destroy()` on the result also ends `pool`, once a query has run. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    // Keys inside JSON values, such as specification keys, are data.
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Runs `operation` on a connection pool that is closed afterwards. */
export async function withDatabase<Result>(
  databaseUrl: string,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = createDatabase(createPool(databaseUrl));
  try {
    return await operation(database);
  } finally {
    await database.destroy();
  }
}
