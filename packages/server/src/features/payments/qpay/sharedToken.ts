import { setTimeout as sleep } from 'node:timers/promises';

import { type RawBuilder, sql } from 'kysely';

import type { Database } from '@avdar/database';

const LEASE_POLL_INTERVAL_MS = 50;

export interface AccessToken {
  accessToken: string;
  /** When to stop using the token, shortly before it expires. */
  renewAt: string;
}

interface SharedTokenOptions {
  database: Database;
  username: string;
  timeoutMs: number;
  logIn(signal: AbortSignal): Promise<AccessToken>;
}

/** Returns a current token other than `rejectedToken`. */
type GetToken = (rejectedToken?: string) => Promise<string>;

/** A login revokes the previous token, so one replica logs in and the others read its token from the database. */
export function createSharedToken({
  database,
  username,
  timeoutMs,
  logIn,
}: SharedTokenOptions): GetToken {
  const updateRow = database
    .updateTable('gatewayTokens')
    .where('username', '=', username);
  const pendingLoads = new Map<string, Promise<string>>();

  const isUsable = (rejectedToken: string): RawBuilder<boolean> =>
    sql`(gateway_tokens.renew_at > now() AND gateway_tokens.access_token <> ${rejectedToken}) IS TRUE`;

  async function acquireLease(rejectedToken: string): Promise<boolean> {
    const { numAffectedRows } = await sql`
      INSERT INTO gateway_tokens (username, leased_until) VALUES (${username}, now() + ${timeoutMs} * interval '1 ms')
      ON CONFLICT (username) DO UPDATE SET leased_until = excluded.leased_until
      WHERE (gateway_tokens.leased_until > now()) IS NOT TRUE AND NOT (${isUsable(rejectedToken)})
    `.execute(database);
    return Boolean(numAffectedRows);
  }

  async function renewToken(signal: AbortSignal): Promise<string> {
    let token: AccessToken | undefined;
    try {
      token = await logIn(signal);
      return token.accessToken;
    } finally {
      await updateRow.set({ ...token, leasedUntil: null }).execute();
    }
  }

  async function loadToken(rejectedToken: string): Promise<string> {
    const signal = AbortSignal.timeout(timeoutMs);
    for (;;) {
      const stored = await database
        .selectFrom('gatewayTokens')
        .select('accessToken')
        .where('username', '=', username)
        .where(isUsable(rejectedToken))
        .executeTakeFirst();
      if (stored?.accessToken) return stored.accessToken;
      if (await acquireLease(rejectedToken)) return renewToken(signal);
      await sleep(LEASE_POLL_INTERVAL_MS, null, { signal });
    }
  }

  return (rejectedToken = '') => {
    const load =
      pendingLoads.get(rejectedToken) ??
      loadToken(rejectedToken).finally(() =>
        pendingLoads.delete(rejectedToken),
      );
    pendingLoads.set(rejectedToken, load);
    return load;
  };
}
