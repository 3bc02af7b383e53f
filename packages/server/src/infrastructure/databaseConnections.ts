import { Socket } from 'node:net';

import type { Pool, PoolConfig } from 'pg';

import { createPool } from '@avdar/database';

const PROBE_TIMEOUT_MS = 4000;
// PostgreSQL would otherwise keep the row locks of a replica whose host is unreachable.
const IDLE_TRANSACTION_TIMEOUT_MS = 8000;

/** Every connection of one replica. */
export interface DatabaseConnections {
  createPool(options: PoolConfig): Pool;
  /**
   * Destroys every connection if `probe`, a trivial query, gets no answer. A host that fails
   * without closing its connections would otherwise block them until TCP times out, minutes later.
   */
  monitorProbe(probe: Promise<unknown>): Promise<void>;
}

export function createDatabaseConnections(
  databaseUrl: string,
): DatabaseConnections {
  const sockets = new Set<Socket>();

  function createSocket(): Socket {
    const socket = new Socket();
    sockets.add(socket);
    return socket.once('close', () => sockets.delete(socket));
  }

  return {
    createPool: options =>
      createPool(databaseUrl, {
        stream: createSocket,
        idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
        ...options,
      }),
    async monitorProbe(probe) {
      let destroyImmediate: NodeJS.Immediate | undefined;
      const timer = setTimeout(() => {
        // Timers run before I/O, so after a blocked event loop the answer may be waiting unread.
        destroyImmediate = setImmediate(() =>
          sockets.forEach(socket => socket.destroy()),
        );
      }, PROBE_TIMEOUT_MS);
      try {
        await probe;
      } finally {
        clearTimeout(timer);
        clearImmediate(destroyImmediate);
      }
    },
  };
}
