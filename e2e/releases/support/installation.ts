import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabase, createPool, type Database } from '@avdar/database';
import { type FakeQpay, startFakeQpay } from '@avdar/dev/fakes/qpay/index';
import { startFakeSmsGateway } from '@avdar/dev/fakes/smsGateway';
import type { SmsInbox } from '@avdar/dev/fakes/smsInbox';
import { FFMPEG_PATHS } from '@avdar/dev/testing/media';
import { startPostgresInstance } from '@avdar/dev/testing/postgresInstance';
import {
  type ServerProcess,
  startServerProcess,
} from '@avdar/dev/testing/serverProcess';

import { getManualScript, runScript } from './manual';

export interface Installation {
  database: Database;
  mediaDirectory: string;
  qpay: FakeQpay;
  sms: SmsInbox;
  getDatabaseUrl(userName: string): string;
  /** Runs in an operator's shell, whose PostgreSQL user is not a superuser. */
  runScript(script: string, environment?: NodeJS.ProcessEnv): Promise<string>;
  startServer(): Promise<ServerProcess>;
  close(): Promise<void>;
}

/** Creates the roles and the empty database as the manual says, on a private PostgreSQL instance. */
export async function createInstallation(): Promise<Installation> {
  const postgres = await startPostgresInstance();
  const qpay = await startFakeQpay();
  const smsGateway = await startFakeSmsGateway();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'avdar-media-'));
  const getDatabaseUrl = (userName: string): string =>
    `postgresql://${userName}@127.0.0.1:${postgres.port}/avdar`;
  const databaseUrl = getDatabaseUrl('avdar');
  const environment = {
    PGHOST: '127.0.0.1',
    PGPORT: String(postgres.port),
    PGUSER: 'administrator',
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    SMS_GATEWAY_URL: smsGateway.url,
    FFMPEG_PATH: FFMPEG_PATHS.ffmpegPath,
    FFPROBE_PATH: FFMPEG_PATHS.ffprobePath,
  };
  await runScript(
    'createuser --username=postgres --createrole --createdb administrator',
    environment,
  );
  await runScript(getManualScript('Creating the database'), environment);

  const database = createDatabase(createPool(databaseUrl));
  let server: ServerProcess | undefined;
  return {
    database,
    mediaDirectory,
    qpay,
    sms: smsGateway.inbox,
    getDatabaseUrl,
    runScript: (script, overrides) =>
      runScript(script, { ...environment, ...overrides }),
    async startServer() {
      server = await startServerProcess({ databaseUrl, qpay, environment });
      return server;
    },
    async close() {
      await server?.stop('SIGKILL');
      await database.destroy();
      await Promise.all([postgres.close(), qpay.close(), smsGateway.close()]);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

/** Returns the schema, privileges and rows as SQL that any owner can run without psql. */
export async function dumpDatabase(
  installation: Installation,
): Promise<string> {
  const dump = await installation.runScript(
    'pg_dump --no-owner --inserts "$DATABASE_URL"',
  );
  return dump
    .replace(/^(\\(un)?restrict|SET \w+_timeout|-- Dumped) .*\n/gm, '')
    .replaceAll('DEFAULT PRIVILEGES FOR ROLE avdar', 'DEFAULT PRIVILEGES');
}
