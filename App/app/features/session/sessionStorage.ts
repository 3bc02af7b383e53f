import * as z from 'zod';

import { userSchema } from '@avdar/domain';

import type { TokenStorage } from '@app/services';

import type { Session } from './slice';

const storedSessionSchema = z.union([
  z.object({ token: z.string(), user: userSchema.nullable().default(null) }),
  z.literal('expired'),
]);

/** `expired` lets other tabs tell a revoked token, which keeps the cart queue, from a sign-out. */
export type StoredSession = Session | 'expired' | null;

/** The keychain can throw after a device restore; the app is then signed out. */
export async function readSession(
  storage: TokenStorage,
): Promise<StoredSession> {
  try {
    return storedSessionSchema.parse(JSON.parse((await storage.read()) ?? ''));
  } catch {
    return null;
  }
}

export async function writeSession(
  storage: TokenStorage,
  session: StoredSession,
): Promise<void> {
  try {
    await (session ? storage.write(JSON.stringify(session)) : storage.clear());
  } catch {
    // The session in the store remains valid until the app closes.
  }
}
