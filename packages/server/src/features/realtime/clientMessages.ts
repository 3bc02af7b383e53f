import {
  type ClientMessage,
  clientMessageSchema,
  SOCKET_CLOSE_CODES,
} from '@avdar/domain';

import type { SessionStore } from '../auth';
import type { Connection, SocketRegistry } from './SocketRegistry';

export const MAX_MESSAGES_PER_HEARTBEAT = 300;

function parseMessage(text: string): ClientMessage | null {
  try {
    return clientMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export async function handleClientMessage(
  text: string,
  connection: Connection,
  registry: SocketRegistry,
  sessions: SessionStore,
): Promise<void> {
  const { socket } = connection;
  if (++connection.messageCount > MAX_MESSAGES_PER_HEARTBEAT) {
    return socket.close(
      SOCKET_CLOSE_CODES.limitExceeded,
      `at most ${MAX_MESSAGES_PER_HEARTBEAT} messages between heartbeats`,
    );
  }
  const message = parseMessage(text);
  if (!message)
    return socket.close(SOCKET_CLOSE_CODES.invalidMessage, 'invalid message');
  if (message.type === 'watch_products')
    return registry.watchProducts(connection, message.productIds);

  const shopper = await sessions.findShopper(message.token);
  if (shopper) registry.setShopper(connection, shopper);
  // A revocation during the first lookup found no socket to close; it evicted the cached session.
  if (!shopper || !(await sessions.findShopper(message.token)))
    socket.close(
      SOCKET_CLOSE_CODES.unauthenticated,
      'token is expired or revoked',
    );
}
