import {
  createDatabase,
  createPool,
  type Database,
  migrateDatabase,
} from '@avdar/database';
import { type FakeQpay, startFakeQpay } from '@avdar/dev/fakes/qpay/index';
import {
  type FakeSmsGateway,
  startFakeSmsGateway,
} from '@avdar/dev/fakes/smsGateway';
import { insertProduct, setDeliveryZone } from '@avdar/dev/testing/factories';
import {
  type PostgresInstance,
  startPostgresInstance,
} from '@avdar/dev/testing/postgresInstance';
import {
  type ServerProcess,
  startServerProcess,
} from '@avdar/dev/testing/serverProcess';

import { createMediaVolume, type MediaVolume } from './mediaVolume';
import { startTcpProxy, type TcpProxy } from './tcpProxy';

/** Every buyer orders both, so that their transactions contend for the same stock rows. */
export const PRODUCT_IDS = ['kettle', 'sofa'] as const;
export const REPRICED_PRODUCT_ID = 'lamp';

/** Two production replicas, and everything that they depend on. */
export interface Deployment {
  replicas: ServerProcess[];
  postgres: PostgresInstance;
  /** The replicas' route to PostgreSQL. */
  databaseProxy: TcpProxy;
  /** Bypasses `databaseProxy`. */
  database: Database;
  qpay: FakeQpay;
  smsGateway: FakeSmsGateway;
  media: MediaVolume;
  /** Starts a stopped replica on its former port, as a supervisor would. */
  restartReplica(replicaIndex: number): Promise<void>;
  close(): Promise<void>;
}

export async function startDeployment(): Promise<Deployment> {
  const postgres = await startPostgresInstance();
  const databaseProxy = await startTcpProxy(postgres.port);
  const qpay = await startFakeQpay();
  const smsGateway = await startFakeSmsGateway();
  const media = await createMediaVolume();

  const database = createDatabase(
    createPool(postgres.superuserUrl, { application_name: 'fault_test' }),
  );
  await migrateDatabase(database);
  await setDeliveryZone(database);
  for (const id of [...PRODUCT_IDS, REPRICED_PRODUCT_ID])
    await insertProduct(database, { id, stock: { warehouse: 1_000_000 } });

  const proxyUrl = new URL(postgres.superuserUrl);
  proxyUrl.port = String(databaseProxy.port);
  const startReplica = (
    overrides?: NodeJS.ProcessEnv,
  ): Promise<ServerProcess> =>
    startServerProcess({
      databaseUrl: proxyUrl.href,
      qpay,
      environment: {
        ...media.environment,
        SMS_GATEWAY_URL: smsGateway.url,
        ...overrides,
      },
    });
  const replicas: ServerProcess[] = await Promise.all([
    startReplica(),
    startReplica(),
  ]);

  return {
    replicas,
    postgres,
    databaseProxy,
    database,
    qpay,
    smsGateway,
    media,
    async restartReplica(replicaIndex) {
      const { port } = new URL(replicas[replicaIndex]!.baseUrl);
      replicas[replicaIndex] = await startReplica({ PORT: port });
    },
    async close() {
      await Promise.all(replicas.map(replica => replica.stop('SIGKILL')));
      await database.destroy();
      await Promise.all(
        [postgres, databaseProxy, qpay, smsGateway, media].map(dependency =>
          dependency.close(),
        ),
      );
    },
  };
}
