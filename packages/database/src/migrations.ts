import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { type Migration, Migrator, sql } from 'kysely';
import pg from 'pg';

import type { Database } from './connection';
import { ConfigurationError } from './environment';

const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';

// Resolved through the package name, because the server bundle inlines this module.
const MIGRATION_DIRECTORY = path.join(
  createRequire(import.meta.url).resolve('@avdar/database/package.json'),
  '../migrations',
);

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = (await readdir(MIGRATION_DIRECTORY)).filter(name =>
    name.endsWith('.sql'),
  );
  return Object.fromEntries(
    fileNames.map((fileName): [string, Migration] => [
      path.basename(fileName, '.sql'),
      {
        async up(database) {
          const statements = await readFile(
            path.join(MIGRATION_DIRECTORY, fileName),
            'utf8',
          );
          await sql.raw(statements).execute(database);
        },
      },
    ]),
  );
}

function createMigrator(database: Database): Migrator {
  return new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations },
  });
}

/** Applies the pending migrations in one transaction under an advisory lock, and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const { error, results = [] } =
    await createMigrator(database).migrateToLatest();
  if (
    error instanceof pg.DatabaseError &&
    error.code === INSUFFICIENT_PRIVILEGE_SQLSTATE
  ) {
    throw new ConfigurationError(
      `Cannot migrate (${error.message}). The user in DATABASE_URL must own the database, and the role backoffice must exist.`,
    );
  }
  const failedResult = results.find(result => result.status === 'Error');
  if (failedResult) {
    throw new Error(`migration ${failedResult.migrationName} failed`, {
      cause: error,
    });
  }
  if (error) throw error;
  return results.map(result => result.migrationName);
}

export async function listPendingMigrations(
  database: Database,
): Promise<string[]> {
  const migrations = await createMigrator(database).getMigrations();
  return migrations
    .filter(migration => !migration.executedAt)
    .map(migration => migration.name);
}
