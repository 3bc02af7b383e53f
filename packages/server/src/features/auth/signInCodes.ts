import { hash, randomInt, randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { Database } from '@avdar/database';
import {
  type CodeVerification,
  MAX_SIGN_IN_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_SECONDS,
} from '@avdar/domain';

import { ApiError } from '../../http/errors';

export const CODE_EXPIRY = sql<string>`now() + make_interval(secs => ${SIGN_IN_CODE_LIFETIME_SECONDS})`;

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

/** Replaces the phone number's previous code. */
export async function storeCode(
  database: Database,
  phone: string,
  code: string,
): Promise<void> {
  const salt = randomUUID();
  const values = {
    salt,
    codeHash: hash('sha256', salt + code),
    attemptCount: 0,
    redeemedBy: null,
    expiresAt: CODE_EXPIRY,
  };
  await database
    .insertInto('signInCodes')
    .values({ phone, ...values })
    .onConflict(conflict => conflict.column('phone').doUpdateSet(values))
    .execute();
}

/**
 * Checks and consumes a code under a row lock, which serializes parallel guesses.
 * A refusal is returned, not thrown, so that `transaction` commits the failed attempt.
 */
export async function redeemCode(
  transaction: Database,
  { phone, code }: CodeVerification,
  guestKey: string | null,
): Promise<ApiError | null> {
  const storedCode = await transaction
    .selectFrom('signInCodes')
    .selectAll()
    .where('phone', '=', phone)
    .where('expiresAt', '>', sql<string>`now()`)
    .forUpdate()
    .executeTakeFirst();
  if (
    !storedCode ||
    (storedCode.redeemedBy && storedCode.redeemedBy !== guestKey)
  ) {
    return new ApiError(
      'CODE_EXPIRED',
      'phone has no valid code; request a new one',
    );
  }
  if (storedCode.attemptCount >= MAX_SIGN_IN_ATTEMPTS) {
    return new ApiError(
      'CODE_EXHAUSTED',
      `code has had ${MAX_SIGN_IN_ATTEMPTS} attempts; request a new one`,
    );
  }

  const updateQuery = transaction
    .updateTable('signInCodes')
    .where('phone', '=', phone);
  if (hash('sha256', storedCode.salt + code) !== storedCode.codeHash) {
    const attemptCount = storedCode.attemptCount + 1;
    await updateQuery.set({ attemptCount }).execute();
    return new ApiError('CODE_INCORRECT', 'code is incorrect', {
      remainingAttempts: MAX_SIGN_IN_ATTEMPTS - attemptCount,
    });
  }

  if (guestKey) await updateQuery.set({ redeemedBy: guestKey }).execute();
  else
    await transaction
      .deleteFrom('signInCodes')
      .where('phone', '=', phone)
      .execute();
  return null;
}
