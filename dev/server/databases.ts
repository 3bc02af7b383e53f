import { type RawBuilder, sql } from 'kysely';

import { withDatabase } from '@avdar/database';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || 'postgresql://127.0.0.1:5432/avdar';
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of database `name` on the same PostgreSQL server. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function runMaintenanceStatement(
  databaseUrl: string,
  statement: RawBuilder<unknown>,
): Promise<void> {
  await withDatabase(replaceDatabaseName(databaseUrl, 'postgres'), database =>
    statement.execute(database),
  );
}

export function createPostgresDatabase(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    sql`CREATE DATABASE ${sql.id(getDatabaseName(databaseUrl))} TEMPLATE ${sql.id(templateName)} ENCODING 'UTF8'`,
  );
}

export function dropPostgresDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    sql`DROP DATABASE IF EXISTS ${sql.id(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}

export async function ensureDatabaseExists(databaseUrl: string): Promise<void> {
  try {
    await withDatabase(databaseUrl, database =>
      sql`SELECT 1`.execute(database),
    );
  } catch (error) {
    if ((error as { code?: string }).code !== UNKNOWN_DATABASE_SQLSTATE)
      throw error;
    await createPostgresDatabase(databaseUrl);
  }
}
