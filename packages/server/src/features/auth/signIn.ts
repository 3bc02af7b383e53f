import { sql } from 'kysely';

import type { Database } from '@avdar/database';
import type {
  CartAdjustment,
  CodeVerification,
  SignInResult,
} from '@avdar/domain';

import { ApiError } from '../../http/errors';
import { createSession, type Shopper } from './sessions';
import { CODE_EXPIRY, redeemCode } from './signInCodes';
import { findOrCreateUser } from './users';

async function transferGuestData(
  transaction: Database,
  guestKey: string,
  userId: string,
): Promise<CartAdjustment[]> {
  const { adjustments } = await transaction
    .selectNoFrom(
      sql<CartAdjustment[]>`merge_carts(${guestKey}, ${userId})`.as(
        'adjustments',
      ),
    )
    .executeTakeFirstOrThrow();
  await sql`SELECT transfer_guest_orders(${guestKey}, ${userId})`.execute(
    transaction,
  );
  return adjustments;
}

/** Verifies the code, creates the session and merges the guest's cart and orders, in one transaction. */
export async function signIn(
  database: Database,
  verification: CodeVerification,
  guest: Shopper | null,
): Promise<SignInResult> {
  const result = await database.transaction().execute(async transaction => {
    const refusal = await redeemCode(
      transaction,
      verification,
      guest?.ownerKey ?? null,
    );
    if (refusal) return refusal;

    const user = await findOrCreateUser(transaction, verification.phone);
    const cartAdjustments = guest
      ? await transferGuestData(transaction, guest.ownerKey, user.id)
      : [];
    const { token, tokenHash } = await createSession(transaction, user.id);
    if (guest) {
      await transaction
        .updateTable('sessions')
        .set({
          successorHash: tokenHash,
          expiresAt: sql`least(expires_at, ${CODE_EXPIRY})`,
        })
        .where('tokenHash', '=', guest.tokenHash)
        .execute();
    }
    return { token, user, cartAdjustments };
  });
  if (result instanceof ApiError) throw result;
  return result;
}
