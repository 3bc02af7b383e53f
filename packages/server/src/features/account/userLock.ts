import type { Database } from '@avdar/database';

import { createAccountDeletedError } from '../../http/errors';

/** Runs `task` in a transaction that excludes the user's other writes and the account's deletion. */
export function runWithUserLock<Result>(
  database: Database,
  userId: string,
  task: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createAccountDeletedError);
    return task(transaction);
  });
}
