import assert from 'node:assert/strict';

import { sql } from 'kysely';

import { waitUntil } from '@avdar/dev/testing/waitUntil';

import type { Scenario } from '../support/runScenario';

export const DATABASE_SCENARIOS: Scenario[] = [
  {
    name: 'every database connection is terminated',
    async injectFault({ database, waitForFailures }) {
      let hasEnded = false;
      async function terminateConnections(): Promise<boolean> {
        await sql`
          SELECT pg_terminate_backend(pid) FROM pg_stat_activity
          WHERE backend_type = 'client backend' AND application_name <> current_setting('application_name')
        `.execute(database);
        return hasEnded;
      }
      await Promise.all([
        waitForFailures('SERVICE_UNAVAILABLE').then(() => (hasEnded = true)),
        waitUntil('the fault ends', terminateConnections, { intervalMs: 300 }),
      ]);
    },
  },
  {
    name: 'PostgreSQL crashes and restarts',
    async injectFault({ postgres, waitForFailures }) {
      await postgres.crash();
      await waitForFailures('SERVICE_UNAVAILABLE');
      await postgres.start();
    },
  },
  {
    name: 'a replica restarts while PostgreSQL is down',
    async injectFault({ postgres, replicas, restartReplica, waitForFailures }) {
      await postgres.crash();
      await replicas[0]!.stop('SIGTERM');
      await assert.rejects(
        restartReplica(0),
        /code 1: Cannot connect to PostgreSQL .*$/,
      );
      await waitForFailures('SERVICE_UNAVAILABLE', 'NETWORK_ERROR');
      await postgres.start();
      await restartReplica(0);
    },
  },
  {
    name: 'the database host stops answering',
    async injectFault({ databaseProxy, waitForFailures }) {
      databaseProxy.startPartition();
      await waitForFailures('SERVICE_UNAVAILABLE');
      databaseProxy.endPartition();
    },
  },
];
