import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { migrateDatabase, withDatabase } from '@avdar/database';
import { POSTGRES_SKIP_REASON } from '@avdar/dev/testing/postgresInstance';

import { createInstallation, dumpDatabase } from './support/installation';
import { DEPLOYMENT_MANUAL, getManualScript } from './support/manual';
import { populateShop, STAFF_USER_NAME } from './support/sampleShop';
import { readShopSnapshot } from './support/shopSnapshot';

async function createTemporaryInstallation() {
  const installation = await createInstallation();
  onTestFinished(installation.close);
  return installation;
}

/** Returns every row, sequence value and privilege. A restore may change the order of rows. */
async function listDumpStatements(installation) {
  const dump = await dumpDatabase(installation);
  return dump
    .match(/^(INSERT|SELECT pg_catalog|GRANT|REVOKE|ALTER DEFAULT).*?;$/gms)
    .sort();
}

test(
  'the manual gives a working shop without a superuser, and its backup restores on another server',
  { timeout: 180_000 },
  async ({ skip }) => {
    skip(Boolean(POSTGRES_SKIP_REASON), POSTGRES_SKIP_REASON);
    const [original, restored] = await Promise.all([
      createTemporaryInstallation(),
      createTemporaryInstallation(),
    ]);
    await expect(
      withDatabase(original.getDatabaseUrl('administrator'), migrateDatabase),
    ).rejects.toThrow('must own the database');
    await original.runScript('npm run migrate');
    const server = await original.startServer();
    const tokens = await populateShop(original, server.baseUrl);
    const snapshot = await readShopSnapshot(server.baseUrl, tokens);

    const invoiceId = [...original.qpay.invoices.keys()].at(-1);
    const devResponses = await Promise.all([
      fetch(`${server.baseUrl}/dev`),
      fetch(`${server.baseUrl}/dev/sms-messages`),
      fetch(`${server.baseUrl}/dev/invoices/${invoiceId}/pay`, {
        method: 'POST',
      }),
    ]);
    expect(devResponses.map(response => response.status)).toEqual([
      404, 404, 404,
    ]);

    // A running server would change the job tables between the backup and the comparison.
    await server.stop();
    const parentDirectory = await mkdtemp(path.join(tmpdir(), 'avdar-backup-'));
    onTestFinished(() => rm(parentDirectory, { recursive: true }));
    const BACKUP_DIRECTORY = path.join(parentDirectory, 'backup');
    const createBackup = () =>
      original.runScript(getManualScript('Backup'), { BACKUP_DIRECTORY });
    await createBackup();
    await expect(createBackup()).rejects.toThrow('File exists');
    await restored.runScript(getManualScript('Restore'), { BACKUP_DIRECTORY });

    expect(await listDumpStatements(restored)).toEqual(
      await listDumpStatements(original),
    );
    const { baseUrl } = await restored.startServer();
    expect(await readShopSnapshot(baseUrl, tokens)).toEqual(snapshot);
    const { rows } = await withDatabase(
      restored.getDatabaseUrl(STAFF_USER_NAME),
      database =>
        sql`SELECT pg_has_role('backoffice', 'usage') AS is_staff`.execute(
          database,
        ),
    );
    expect(rows).toEqual([{ isStaff: true }]);
  },
);

test('the manual describes every setting', async () => {
  const source = await readFile('packages/server/src/settings.ts', 'utf8');
  const names = source.match(/(?<=environment\.)[A-Z_]+/g);

  expect(names).toContain('DATABASE_URL');
  expect(
    names.filter(name => !DEPLOYMENT_MANUAL.includes(`\`${name}\``)),
  ).toEqual([]);
});
