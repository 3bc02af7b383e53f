import { hash, randomBytes, randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Database } from '@avdar/database';

import type { ChangeListener } from '../../infrastructure/changeListener';

const SESSION_EXPIRY = sql<string>`now() + interval '365 days'`;
// Renewing at most monthly keeps reads free of writes.
const RENEWAL_THRESHOLD = sql<string>`now() + interval '335 days'`;
const CACHED_SESSION_COUNT = 50_000;
const CACHE_LIFETIME_MS = 60_000;

export interface Shopper {
  /** The user's id, or a guest's id. */
  ownerKey: string;
  userId: string | null;
  tokenHash: string;
}

export interface SessionStore {
  findShopper(token: string): Promise<Shopper | null>;
  /** Also revokes the guest token with which this session signed in. */
  revokeSession(tokenHash: string): Promise<void>;
  /** Makes a deletion of sessions take effect on this replica before its notification arrives. */
  clearCache(): void;
}

/** Creates a session for `userId`, or for a new guest if it is null. */
export async function createSession(
  database: Database,
  userId: string | null,
): Promise<{ token: string; tokenHash: string }> {
  const token = randomBytes(32).toString('base64url');
  const tokenHash = hash('sha256', token);
  await database
    .insertInto('sessions')
    .values({
      tokenHash,
      userId,
      ownerKey: userId ?? randomUUID(),
      expiresAt: SESSION_EXPIRY,
    })
    .execute();
  return { token, tokenHash };
}

async function loadShopper(
  database: Database,
  tokenHash: string,
): Promise<Shopper | null> {
  const session = await database
    .selectFrom('sessions')
    .select([
      'ownerKey',
      'userId',
      sql<boolean>`successor_hash IS NULL AND expires_at < ${RENEWAL_THRESHOLD}`.as(
        'needsRenewal',
      ),
    ])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', sql<string>`now()`)
    .executeTakeFirst();
  if (!session) return null;
  if (session.needsRenewal) {
    await database
      .updateTable('sessions')
      .set({ expiresAt: SESSION_EXPIRY })
      .where('tokenHash', '=', tokenHash)
      .where('successorHash', 'is', null)
      .execute();
  }
  return { ownerKey: session.ownerKey, userId: session.userId, tokenHash };
}

export function createSessionStore(
  database: Database,
  changes: ChangeListener,
): SessionStore {
  // Caching the promise lets a revocation evict a lookup that is still in flight.
  const cache = new LRUCache<string, Promise<Shopper | null>>({
    max: CACHED_SESSION_COUNT,
    ttl: CACHE_LIFETIME_MS,
  });
  changes.subscribe('sessions', tokenHashes => {
    if (tokenHashes) tokenHashes.forEach(tokenHash => cache.delete(tokenHash));
    else cache.clear();
  });

  return {
    findShopper(token) {
      const tokenHash = hash('sha256', token);
      const cachedLookup = cache.get(tokenHash);
      if (cachedLookup) return cachedLookup;

      const lookup = loadShopper(database, tokenHash);
      const evictLookup = (): boolean => cache.delete(tokenHash);
      cache.set(tokenHash, lookup);
      lookup.then(shopper => shopper ?? evictLookup(), evictLookup);
      return lookup;
    },
    async revokeSession(tokenHash) {
      const revokedSessions = await database
        .deleteFrom('sessions')
        .where(({ or }) => or({ tokenHash, successorHash: tokenHash }))
        .returning('tokenHash')
        .execute();
      revokedSessions.forEach(session => cache.delete(session.tokenHash));
    },
    clearCache: () => cache.clear(),
  };
}
