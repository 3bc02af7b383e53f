import type { Database } from '@avdar/database';
import { type Address, MAX_ADDRESS_COUNT } from '@avdar/domain';

import { ApiError } from '../../http/errors';
import { runWithUserLock } from '../account/userLock';

/** Lists the default address first, then the newest. */
export function listAddresses(
  database: Database,
  userId: string,
): Promise<Address[]> {
  return database
    .selectFrom('addresses')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('isDefault', 'desc')
    .orderBy('createdAt', 'desc')
    .execute();
}

/** Inserts or replaces `input`, keeping exactly one of the user's addresses the default. */
export function saveAddress(
  database: Database,
  input: Address,
  { mustExist }: { mustExist: boolean },
): Promise<Address> {
  return runWithUserLock(database, input.userId, async transaction => {
    const addresses = await listAddresses(transaction, input.userId);
    const otherAddresses = addresses.filter(({ id }) => id !== input.id);
    if (mustExist && otherAddresses.length === addresses.length)
      throw createNotFoundError(input.id);
    if (otherAddresses.length >= MAX_ADDRESS_COUNT) {
      throw new ApiError(
        'ADDRESS_LIMIT_REACHED',
        `a user can save at most ${MAX_ADDRESS_COUNT} addresses`,
        {
          maxCount: MAX_ADDRESS_COUNT,
        },
      );
    }

    const address = {
      ...input,
      isDefault: input.isDefault || !otherAddresses[0]?.isDefault,
    };
    if (address.isDefault && otherAddresses[0])
      await setIsDefault(transaction, otherAddresses[0], false);
    await transaction
      .insertInto('addresses')
      .values(address)
      .onConflict(conflict =>
        conflict.columns(['userId', 'id']).doUpdateSet(address),
      )
      .execute();
    return address;
  });
}

/** Deletes an address. If it was the default, the newest remaining one succeeds it. */
export function deleteAddress(
  database: Database,
  userId: string,
  id: string,
): Promise<void> {
  return runWithUserLock(database, userId, async transaction => {
    await transaction
      .deleteFrom('addresses')
      .where(builder => builder.and({ userId, id }))
      .returning('id')
      .executeTakeFirstOrThrow(() => createNotFoundError(id));
    const [firstAddress] = await listAddresses(transaction, userId);
    if (firstAddress) await setIsDefault(transaction, firstAddress, true);
  });
}

async function setIsDefault(
  database: Database,
  { userId, id }: Address,
  isDefault: boolean,
): Promise<void> {
  await database
    .updateTable('addresses')
    .set({ isDefault })
    .where(builder => builder.and({ userId, id }))
    .execute();
}

function createNotFoundError(id: string): ApiError {
  return new ApiError('NOT_FOUND', `the user has no address ${id}`);
}
