import type { FastifyBaseLogger } from 'fastify';
import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';

import { createDatabase, type Database } from '@avdar/database';

import type { DatabaseConnections } from './databaseConnections';
import { startJobLeases } from './jobLeases';

// Maintenance is what returns a job that exceeded `expireInSeconds` to its queue.
const MAINTENANCE_INTERVAL_SECONDS = 5;
const STOP_TIMEOUT_MS = 5000;
const WORKER_OPTIONS = {
  pollingIntervalSeconds: 1,
  includeMetadata: true,
} as const;

export interface JobDefinition<Data> extends PgBoss.RetryOptions {
  name: string;
  /** The longest run; after it, the job is retried as if its worker had crashed. */
  expireInSeconds: number;
  /** Also enqueues the job on this schedule, once across all replicas. */
  cron?: string;
  run(data: Data, job: PgBoss.JobWithMetadata<Data>): Promise<unknown>;
}

export interface Job<Data> {
  /** The job exists only if `transaction` commits. */
  enqueue(transaction: Database, data: Data): Promise<void>;
  /** Makes this replica's worker poll now; call it after committing an `enqueue`. */
  notifyWorker(): void;
}

export interface JobQueue {
  /** Adds one worker per replica. Must be called before `start`. */
  defineJob<Data extends object>(definition: JobDefinition<Data>): Job<Data>;
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function createJobQueue(
  connections: DatabaseConnections,
  logger: FastifyBaseLogger,
): JobQueue {
  const pool = connections.createPool({
    max: 2,
    application_name: 'avdar_jobs',
  });
  const boss = new PgBoss({
    // pg-boss issues a few statements without awaiting them, which can outlive stop().
    db: {
      executeSql: async (text, values) =>
        pool.ending ? { rows: [] } : pool.query(text, values),
    },
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
    archiveCompletedAfterSeconds: 600,
  });
  boss.on('error', error => logger.warn({ err: error }, 'job queue error'));
  const leases = startJobLeases(createDatabase(pool), boss, logger);
  const queues: PgBoss.Queue[] = [];
  const workerStarters: (() => Promise<void>)[] = [];

  function defineJob<Data extends object>({
    cron,
    run,
    ...queue
  }: JobDefinition<Data>): Job<Data> {
    let workerId: string | undefined;

    function notifyWorker(): void {
      if (workerId) boss.notifyWorker(workerId);
    }

    async function runJob(job: PgBoss.JobWithMetadata<Data>): Promise<void> {
      try {
        await leases.runWithLease(job, () => run(job.data, job));
      } catch (error) {
        logger.warn({ err: error, queue: queue.name }, 'job failed');
        throw error;
      } finally {
        // Without this, a backlog would drain at one job per polling interval.
        notifyWorker();
      }
    }

    queues.push(queue);
    workerStarters.push(async () => {
      if (cron) await boss.schedule(queue.name, cron);
      workerId = await boss.work<Data>(queue.name, WORKER_OPTIONS, ([job]) =>
        runJob(job!),
      );
    });

    return {
      notifyWorker,
      async enqueue(transaction, data) {
        await boss.send(queue.name, data, {
          db: {
            executeSql: (text, values) =>
              transaction.executeQuery(CompiledQuery.raw(text, values)),
          },
        });
      },
    };
  }

  return {
    defineJob,
    async start() {
      // Creating a queue attaches a table partition, which deadlocks when replicas do it at once.
      const lockClient = await pool.connect();
      try {
        await lockClient.query(
          "SELECT pg_advisory_lock(hashtext('job_queue_setup'))",
        );
        await boss.start();
        for (const queue of queues) {
          await boss.createQueue(queue.name, { ...queue });
          await boss.updateQueue(queue.name, { ...queue });
        }
      } finally {
        lockClient.release(true);
      }
      for (const startWorkers of workerStarters) await startWorkers();
    },
    async stop() {
      await boss.stop({ timeout: STOP_TIMEOUT_MS });
      leases.stop();
      await pool.end();
    },
  };
}
