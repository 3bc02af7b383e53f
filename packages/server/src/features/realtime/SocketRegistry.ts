import type { WebSocket } from '@fastify/websocket';

import { type ServerEvent, SOCKET_CLOSE_CODES } from '@avdar/domain';

import type { Shopper } from '../auth';
import { SubscriberIndex } from './SubscriberIndex';

export const MAX_SOCKETS_PER_OWNER = 50;
const MAX_BUFFERED_BYTES = 256 * 1024;

export interface Connection {
  socket: WebSocket;
  clientKey: string;
  shopper: Shopper | null;
  watchedProductIds: string[];
  hasAnsweredPing: boolean;
  /** Since the last heartbeat. */
  messageCount: number;
}

function sendEvent({ socket }: Connection, event: ServerEvent): void {
  // A client that stops reading refetches when it reconnects, so nothing needs buffering for it.
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(event));
}

/** This replica's sockets, indexed by what each subscribes to. */
export class SocketRegistry {
  readonly connections = new Set<Connection>();
  readonly connectionsByClient = new SubscriberIndex<Connection>();
  readonly connectionsByTokenHash = new SubscriberIndex<Connection>();
  private readonly connectionsByOwner = new SubscriberIndex<Connection>();
  private readonly connectionsByProduct = new SubscriberIndex<Connection>();

  addSocket(socket: WebSocket, clientKey: string): Connection {
    const connection: Connection = {
      socket,
      clientKey,
      shopper: null,
      watchedProductIds: [],
      hasAnsweredPing: true,
      messageCount: 0,
    };
    this.connections.add(connection);
    this.connectionsByClient.add(clientKey, connection);
    socket.on('pong', () => (connection.hasAnsweredPing = true));
    socket.on('close', () => {
      this.connections.delete(connection);
      this.connectionsByClient.delete(clientKey, connection);
      this.watchProducts(connection, []);
      this.removeShopper(connection);
    });
    return connection;
  }

  setShopper(connection: Connection, shopper: Shopper): void {
    if (!this.connections.has(connection)) return;
    this.removeShopper(connection);
    if (
      this.connectionsByOwner.get(shopper.ownerKey).size >=
      MAX_SOCKETS_PER_OWNER
    ) {
      return connection.socket.close(
        SOCKET_CLOSE_CODES.limitExceeded,
        `at most ${MAX_SOCKETS_PER_OWNER} sockets per owner`,
      );
    }
    connection.shopper = shopper;
    this.connectionsByOwner.add(shopper.ownerKey, connection);
    this.connectionsByTokenHash.add(shopper.tokenHash, connection);
    sendEvent(connection, { type: 'resync' });
  }

  watchProducts(connection: Connection, productIds: string[]): void {
    for (const id of connection.watchedProductIds)
      this.connectionsByProduct.delete(id, connection);
    for (const id of productIds) this.connectionsByProduct.add(id, connection);
    connection.watchedProductIds = productIds;
  }

  sendToOwner(ownerKey: string, event: ServerEvent): void {
    for (const connection of this.connectionsByOwner.get(ownerKey))
      sendEvent(connection, event);
  }

  sendToAll(event: ServerEvent): void {
    for (const connection of this.connections) sendEvent(connection, event);
  }

  /** A null `productIds` means every product. */
  sendProductChanges(productIds: string[] | null): void {
    const changedIdsByConnection = new Map<Connection, string[]>();
    for (const productId of productIds ?? this.connectionsByProduct.getKeys()) {
      for (const connection of this.connectionsByProduct.get(productId)) {
        const changedIds = changedIdsByConnection.get(connection) ?? [];
        changedIds.push(productId);
        changedIdsByConnection.set(connection, changedIds);
      }
    }
    for (const [connection, changedIds] of changedIdsByConnection) {
      sendEvent(connection, {
        type: 'products_changed',
        productIds: changedIds,
      });
    }
  }

  /** Pings detect a dead client; the event lets a browser, which cannot see pings, detect a dead server. */
  sendHeartbeats(): void {
    for (const connection of this.connections) {
      if (!connection.hasAnsweredPing) {
        connection.socket.terminate();
        continue;
      }
      connection.hasAnsweredPing = false;
      connection.messageCount = 0;
      connection.socket.ping();
      sendEvent(connection, { type: 'heartbeat' });
    }
  }

  private removeShopper(connection: Connection): void {
    if (!connection.shopper) return;
    this.connectionsByOwner.delete(connection.shopper.ownerKey, connection);
    this.connectionsByTokenHash.delete(
      connection.shopper.tokenHash,
      connection,
    );
    connection.shopper = null;
  }
}
