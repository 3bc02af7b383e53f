import type { FastifyBaseLogger } from 'fastify';
import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';

import { createDatabase, type Database } from '@avdar/database';

import type { DatabaseConnections } from './databaseConnections';
import { startJobLeases } from './jobLeases';

// Maintenance is what returns a job that exceeded `expireInSeconds` to its queue.
const MAINTENANCE_INTERVAL_SECONDS = 5;
const STOP_TIMEOUT_MS = 5000;

export interface JobDefinition<Data> extends PgBoss.RetryOptions {
  name: string;
  policy?: PgBoss.QueuePolicy;
  /** The longest run; after it, the job is retried as if its worker had crashed. */
  expireInSeconds: number;
  /** Workers per replica; 1 by default. */
  concurrency?: number;
  /** Jobs that one worker runs at once; 1 by default. If one throws, the whole batch is retried. */
  batchSize?: number;
  pollingIntervalSeconds?: number;
  /** Also enqueues the job on this schedule, once across all replicas. */
  cron?: string;
  run(data: Data, job: PgBoss.JobWithMetadata<Data>): Promise<unknown>;
}

export interface Job<Data> {
  /** With `transaction`, the job exists only if that transaction commits. */
  enqueue(
    data: Data,
    options?: PgBoss.JobOptions & { transaction?: Database },
  ): Promise<void>;
  /** Makes this replica's idle workers poll now; call it after committing an `enqueue`. */
  notifyWorkers(): void;
}

export interface JobQueue {
  /** Must be called before `start`. */
  define<Data extends object>(definition: JobDefinition<Data>): Job<Data>;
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

  function define<Data extends object>({
    concurrency = 1,
    batchSize = 1,
    pollingIntervalSeconds = 1,
    cron,
    run,
    ...queue
  }: JobDefinition<Data>): Job<Data> {
    const workerIds: string[] = [];
    const notifyWorkers = (): void =>
      workerIds.forEach(id => boss.notifyWorker(id));

    async function runBatch(
      batch: PgBoss.JobWithMetadata<Data>[],
    ): Promise<void> {
      const results = await Promise.allSettled(
        batch.map(job => leases.runWithLease(job, () => run(job.data, job))),
      );
      // Without this, a backlog would drain at one batch per polling interval.
      notifyWorkers();
      const failure = results.find(result => result.status === 'rejected');
      if (!failure) return;
      logger.warn({ err: failure.reason, queue: queue.name }, 'job failed');
      throw failure.reason;
    }

    queues.push(queue);
    workerStarters.push(async () => {
      if (cron) await boss.schedule(queue.name, cron);
      while (workerIds.length < concurrency) {
        const options = {
          batchSize,
          pollingIntervalSeconds,
          includeMetadata: true,
        } as const;
        workerIds.push(await boss.work(queue.name, options, runBatch));
      }
    });

    return {
      notifyWorkers,
      async enqueue(data, { transaction, ...options } = {}) {
        const db: PgBoss.Db | undefined = transaction && {
          executeSql: (text, values) =>
            transaction.executeQuery(CompiledQuery.raw(text, values)),
        };
        await boss.send(queue.name, data, { ...options, db });
        if (!transaction) notifyWorkers();
      },
    };
  }

  return {
    define,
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
