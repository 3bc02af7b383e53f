import { sql } from 'kysely';

import type { Database } from '@avdar/database';

import type { ServerContext } from '../../context';

export async function deleteExpiredCredentials(
  database: Database,
): Promise<void> {
  await sql`DELETE FROM sessions WHERE expires_at < now()`.execute(database);
  await sql`DELETE FROM sign_in_codes WHERE expires_at < now()`.execute(
    database,
  );
  await sql`DELETE FROM rate_limits WHERE expire < ${Date.now()}`.execute(
    database,
  );
}

export function defineCredentialCleanupJob({
  database,
  jobs,
}: ServerContext): void {
  jobs.defineJob({
    name: 'delete-expired-credentials',
    cron: '10 * * * *',
    expireInSeconds: 300,
    run: () => deleteExpiredCredentials(database),
  });
}
