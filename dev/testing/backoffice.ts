import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runCommand, Terminal } from '@avdar/backoffice';

import { insertUser } from './factories';
import { creditPoints } from './orders';
import { createTestDatabase, type TestDatabase } from './testDatabase';

interface CommandResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

interface TestBackoffice extends TestDatabase {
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

/** Inserts a user with `pointsBalance` points and a cart code. */
export async function insertStoreCustomer(
  { database, query }: Pick<TestDatabase, 'database' | 'query'>,
  pointsBalance = 0,
): Promise<{ userId: string; phone: string; cartCode: string }> {
  const { id: userId, phone } = await insertUser(database);
  if (pointsBalance > 0) await creditPoints(database, userId, pointsBalance);
  return { userId, phone, cartCode: await issueCartCode({ query }, userId) };
}
