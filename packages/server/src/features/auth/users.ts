import type { SelectQueryBuilder } from 'kysely';

import type { Database, DB } from '@avdar/database';
import type { User } from '@avdar/domain';

import { createAccountDeletedError } from '../../http/errors';

function selectUsers(
  database: Database,
): SelectQueryBuilder<DB, 'users', User> {
  return database
    .selectFrom('users')
    .select([
      'id',
      'phone',
      'displayName',
      'language',
      'pointsBalance',
      'createdAt',
    ])
    .$castTo<User>();
}

export function getUser(database: Database, userId: string): Promise<User> {
  return selectUsers(database)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createAccountDeletedError);
}

export async function findOrCreateUser(
  database: Database,
  phone: string,
): Promise<User> {
  // DO NOTHING takes no lock on an existing user, whose row must be locked after the carts.
  await database
    .insertInto('users')
    .values({ phone })
    .onConflict(conflict => conflict.column('phone').doNothing())
    .execute();
  return selectUsers(database)
    .where('phone', '=', phone)
    .executeTakeFirstOrThrow();
}
