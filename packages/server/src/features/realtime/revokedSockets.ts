import { sql } from 'kysely';

import type { Database } from '@avdar/database';
import { SOCKET_CLOSE_CODES } from '@avdar/domain';

import type { SocketRegistry } from './SocketRegistry';

/** A null `tokenHashes` checks every socket. */
export async function closeRevokedSockets(
  database: Database,
  registry: SocketRegistry,
  tokenHashes: string[] | null,
): Promise<void> {
  const { connectionsByTokenHash } = registry;
  const connectedHashes =
    tokenHashes?.filter(
      tokenHash => connectionsByTokenHash.get(tokenHash).size > 0,
    ) ?? connectionsByTokenHash.getKeys();
  if (connectedHashes.length === 0) return;

  const { rows } = await sql<{ tokenHash: string }>`
    SELECT token_hash FROM unnest(${connectedHashes}::text[]) AS connected (token_hash)
    WHERE NOT EXISTS (SELECT FROM sessions WHERE token_hash = connected.token_hash AND expires_at > now())
  `.execute(database);
  for (const { tokenHash } of rows) {
    for (const { socket } of connectionsByTokenHash.get(tokenHash)) {
      socket.close(SOCKET_CLOSE_CODES.unauthenticated, 'token was revoked');
    }
  }
}
