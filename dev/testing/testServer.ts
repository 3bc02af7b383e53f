import { hash } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Website } from '@avdar/server';

import {
  type DevServer,
  type DevServerOptions,
  startDevServer,
} from '../server/devServer';
import { ApiClient } from './apiClient';
import { generatePhone } from './factories';
import { createGuest, signIn } from './signIn';
import { createTestDatabase, type TestDatabase } from './testDatabase';

const BLANK_WEBSITE: Website = {
  register: async () => {},
  getHtml: async () => '<!doctype html><html><head><!--head--></head></html>',
};

export interface TestServerOptions extends Partial<DevServerOptions> {
  /** A database prepared before the server starts; `close` drops it. */
  testDatabase?: TestDatabase;
}

export interface TestServer
  extends DevServer, Omit<TestDatabase, 'disconnect' | 'drop'> {
  mediaDirectory: string;
  /** A client without a token. */
  api: ApiClient;
  createGuest(): Promise<ApiClient>;
  /** Signs in through the API, with a new phone number by default. */
  signIn(phone?: string, guest?: ApiClient): Promise<ApiClient>;
  /** Starts another server on the same database, media directory and stand-ins. */
  startReplica(environment?: NodeJS.ProcessEnv): Promise<DevServer>;
}

/** Starts the real server on a free loopback port, with its own database and media directory. */
export async function startTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  const testDatabase = options.testDatabase ?? (await createTestDatabase());
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'avdar-media-'));
  const environment = {
    PORT: '0',
    DATABASE_URL: testDatabase.databaseUrl,
    DATABASE_POOL_SIZE: '5',
    MEDIA_DIRECTORY: temporaryDirectory,
    RATE_LIMIT_PER_MINUTE: '10000000',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    FFMPEG_PATH: process.env.FFMPEG_PATH,
    FFPROBE_PATH: process.env.FFPROBE_PATH,
    ...options.environment,
  };
  const serverOptions = { website: BLANK_WEBSITE, ...options, environment };
  const server = await startDevServer(serverOptions);
  const { baseUrl, qpay, sms } = server;
  const api = new ApiClient(baseUrl);
  const replicas: DevServer[] = [];

  return {
    ...testDatabase,
    ...server,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    api,
    async createGuest() {
      const { token } = await createGuest(api);
      const { ownerKey } = await testDatabase.database
        .selectFrom('sessions')
        .select('ownerKey')
        .where('tokenHash', '=', hash('sha256', token))
        .executeTakeFirstOrThrow();
      return new ApiClient(baseUrl, token, ownerKey);
    },
    signIn: (phone = generatePhone(), guest = api) => signIn(guest, sms, phone),
    async startReplica(overrides) {
      const replica = await startDevServer({
        ...serverOptions,
        qpay,
        sms,
        environment: { ...environment, PORT: '0', ...overrides },
      });
      replicas.push(replica);
      return replica;
    },
    async close() {
      await Promise.all(replicas.map(replica => replica.close()));
      await server.close();
      await testDatabase.drop();
      await rm(temporaryDirectory, { recursive: true, force: true });
    },
  };
}
