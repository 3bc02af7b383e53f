import {
  type ChildProcess,
  execFile,
  execFileSync,
  spawn,
  spawnSync,
} from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import getPort from 'get-port';
import { sql } from 'kysely';

import { withDatabase } from '@avdar/database';

import { waitUntil } from './waitUntil';

const BINARY_DIRECTORY = [
  spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim(),
  ...(process.env.PATH ?? '').split(path.delimiter),
].find(directory => directory && existsSync(path.join(directory, 'initdb')));

/** A PATH on which the client programs match the server's version. */
export const POSTGRES_PATH = [BINARY_DIRECTORY, process.env.PATH]
  .filter(Boolean)
  .join(path.delimiter);

/** Empty if the tests that start PostgreSQL must run: in CI, they fail without its programs. */
export const POSTGRES_SKIP_REASON =
  BINARY_DIRECTORY || process.env.CI
    ? ''
    : 'initdb is in neither `pg_config --bindir` nor PATH';

export interface PostgresInstance {
  port: number;
  /** The database `postgres`, as the superuser `postgres`. */
  superuserUrl: string;
  /** Stops without a checkpoint, so the next start runs crash recovery. */
  crash(): Promise<void>;
  start(): Promise<void>;
  /** Stops the instance and deletes its data. */
  close(): Promise<void>;
}

/** PostgreSQL refuses to run as root. */
function getUnprivilegedIds(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const getId = (option: string): number =>
    Number(execFileSync('id', [option, 'nobody']));
  return { uid: getId('-u'), gid: getId('-g') };
}

/** Starts a private PostgreSQL server in a temporary directory, on a free loopback port. */
export async function startPostgresInstance(): Promise<PostgresInstance> {
  const directory = await mkdtemp(path.join(tmpdir(), 'avdar-postgres-'));
  const ids = getUnprivilegedIds();
  if (ids) await chown(directory, ids.uid, ids.gid);
  const options = {
    ...ids,
    cwd: directory,
    env: { PATH: POSTGRES_PATH, PGDATA: directory, LC_ALL: 'C' },
  };
  await promisify(execFile)(
    'initdb',
    ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync'],
    options,
  );

  const port = await getPort({ host: '127.0.0.1' });
  const superuserUrl = `postgresql://postgres@127.0.0.1:${port}/postgres`;
  let server: ChildProcess;
  let exit: Promise<unknown>;
  const quitServer = (): boolean => server.kill('SIGQUIT');

  async function start(): Promise<void> {
    server = spawn(
      'postgres',
      // Only a crash of the operating system would need fsync.
      [
        `--port=${port}`,
        '--listen_addresses=127.0.0.1',
        '--unix_socket_directories=',
        '--fsync=off',
      ],
      { ...options, stdio: ['ignore', 'ignore', 'pipe'] },
    );
    exit = once(server, 'close');
    process.once('exit', quitServer);
    let log = '';
    server.stderr?.on('data', chunk => (log += chunk));
    await waitUntil(`PostgreSQL accepts connections on port ${port}`, () => {
      if (server.exitCode !== null) throw new Error(`postgres exited: ${log}`);
      return withDatabase(superuserUrl, database =>
        sql`SELECT 1`.execute(database),
      ).catch(() => null);
    });
  }

  async function crash(): Promise<void> {
    quitServer();
    await exit;
    process.off('exit', quitServer);
  }

  await start();
  return {
    port,
    superuserUrl,
    start,
    crash,
    async close() {
      await crash();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
