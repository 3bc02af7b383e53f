import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import type PgBoss from 'pg-boss';

import type { Database } from '@avdar/database';

const LEASE_EXPIRY = sql<string>`now() + interval '10 s'`;
const RENEWAL_INTERVAL_MS = 2000;

type LeasedJob = Pick<PgBoss.Job, 'id' | 'name'>;

interface JobLeases {
  runWithLease(job: LeasedJob, runJob: () => Promise<unknown>): Promise<void>;
  stop(): void;
}

/** Retries a crashed worker's job within seconds. pg-boss 10 has no heartbeat, and waits for the job's whole time limit. */
export function startJobLeases(
  database: Database,
  boss: PgBoss,
  logger: FastifyBaseLogger,
): JobLeases {
  const runningJobs = new Set<LeasedJob>();

  async function renewLease({ id, name }: LeasedJob): Promise<void> {
    await database
      .insertInto('jobLeases')
      .values({ jobId: id, queueName: name, expiresAt: LEASE_EXPIRY })
      .onConflict(conflict =>
        conflict.column('jobId').doUpdateSet({ expiresAt: LEASE_EXPIRY }),
      )
      .execute();
  }

  async function maintainLeases(): Promise<void> {
    for (const job of runningJobs) await renewLease(job);
    const expiredLeases = await database
      .deleteFrom('jobLeases')
      .where('expiresAt', '<', sql<string>`now()`)
      .returning(['jobId', 'queueName'])
      .execute();
    // A lease outlives its run, in case the result was not stored. `fail` ignores a completed job.
    for (const { jobId, queueName } of expiredLeases)
      await boss.fail(queueName, jobId, { message: 'lease expired' });
  }

  const timer = setInterval(() => {
    maintainLeases().catch((error: unknown) =>
      logger.warn({ err: error }, 'job lease maintenance failed'),
    );
  }, RENEWAL_INTERVAL_MS);

  return {
    async runWithLease(job, runJob) {
      await renewLease(job);
      runningJobs.add(job);
      try {
        await runJob();
      } finally {
        runningJobs.delete(job);
      }
    },
    stop: () => clearInterval(timer),
  };
}
