import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runCommand, Terminal } from '@avdar/backoffice';

import { generatePhone } from './factories';
import { createTestDatabase, type TestDatabase } from './testDatabase';

interface CommandResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

export interface TestBackoffice extends TestDatabase {
  directory: string;
  /** Runs a command line in this process, as the `backoffice` role. */
  runCommand(...commandArguments: string[]): Promise<CommandResult>;
  /** Writes a file below `directory` and returns its path. */
  saveFile(name: string, content: string | Uint8Array): Promise<string>;
  /** Runs `import-<kind>` on a CSV file with `content`. */
  importCsv(
    kind: string,
    content: string | Uint8Array,
    ...options: string[]
  ): Promise<CommandResult>;
}

/** Runs a command line in this process. */
export async function runBackofficeCommand(
  databaseUrl: string,
  commandArguments: string[],
): Promise<CommandResult> {
  const output = { stdout: '', stderr: '' };
  const terminal = new Terminal(
    { write: text => (output.stdout += text) },
    { write: text => (output.stderr += text) },
  );
  const exitCode = await runCommand(
    commandArguments,
    terminal,
    () => databaseUrl,
  );
  return { exitCode, ...output };
}

export async function createTestBackoffice(): Promise<TestBackoffice> {
  const testDatabase = await createTestDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'avdar-import-'));
  return {
    ...testDatabase,
    directory,
    runCommand: (...commandArguments) =>
      runBackofficeCommand(testDatabase.backofficeUrl, commandArguments),
    async saveFile(name, content) {
      const filePath = path.join(directory, name);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content);
      return filePath;
    },
    async importCsv(this: TestBackoffice, kind, content, ...options) {
      return this.runCommand(
        `import-${kind}`,
        await this.saveFile(`${kind}.csv`, content),
        ...options,
      );
    },
    async drop() {
      await testDatabase.drop();
      await rm(directory, { recursive: true, force: true });
    },
  };
}

export async function issueCartCode(
  { query }: Pick<TestDatabase, 'query'>,
  ownerKey: string,
): Promise<string> {
  const [row] = await query('SELECT code FROM issue_cart_code($1)', [ownerKey]);
  return row!.code;
}

/** Inserts a user who stands at the till with a cart code. */
export async function insertStoreCustomer(
  { query }: Pick<TestDatabase, 'query'>,
  pointsBalance = 0,
): Promise<{ userId: string; phone: string; cartCode: string }> {
  const phone = generatePhone();
  const [user] = await query(
    'INSERT INTO users (phone) VALUES ($1) RETURNING id',
    [phone],
  );
  const userId: string = user!.id;
  if (pointsBalance > 0) {
    await query(
      "INSERT INTO points_entries (user_id, delta, reason) VALUES ($1, $2, 'earn')",
      [userId, pointsBalance],
    );
  }
  return { userId, phone, cartCode: await issueCartCode({ query }, userId) };
}
