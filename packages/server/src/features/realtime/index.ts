import websocket from '@fastify/websocket';

import { HEARTBEAT_INTERVAL_MS } from '@avdar/domain';

import type { Feature } from '../../context';
import { getClientKey } from '../../http/clientRateLimit';
import { ApiError, createRateLimitError } from '../../http/errors';
import { handleClientMessage } from './clientMessages';
import { closeRefusedUpgrades } from './refusedUpgrades';
import { closeRevokedSockets } from './revokedSockets';
import { SocketRegistry } from './SocketRegistry';

export const MAX_SOCKETS_PER_REPLICA = 20_000;
export const MAX_MESSAGE_BYTES = 128 * 1024;

/** Relays database notifications to clients over the WebSocket at `/api/events`. */
export const registerRealtimeFeature: Feature = async (
  api,
  { catalog, changes, database, logger, root, sessions, settings },
) => {
  const registry = new SocketRegistry();

  catalog.onChange(productIds => registry.sendProductChanges(productIds));
  changes.subscribe('owner_events', notification => {
    if (notification)
      registry.sendToOwner(notification.ownerKey, notification.event);
    else registry.sendToAll({ type: 'resync' });
  });
  changes.subscribe('sessions', tokenHashes => {
    closeRevokedSockets(database, registry, tokenHashes).catch(
      (error: unknown) =>
        logger.warn({ err: error }, 'socket revocation check failed'),
    );
  });

  const heartbeatTimer = setInterval(
    () => registry.sendHeartbeats(),
    HEARTBEAT_INTERVAL_MS,
  );
  closeRefusedUpgrades(root);
  await api.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    // Protocol errors are the client's; the default handler would log each as a server error.
    errorHandler: (_error, socket) => socket.terminate(),
    // The default waits up to 30 s for each client's closing handshake.
    async preClose() {
      clearInterval(heartbeatTimer);
      for (const { socket } of registry.connections) socket.terminate();
    },
  });

  api.get(
    '/events',
    {
      websocket: true,
      // An anonymous socket can only watch products; owner events need the `authenticate` message.
      config: { access: 'public' },
      schema: { summary: 'Open the WebSocket for live events' },
      async preValidation(request) {
        if (!request.ws)
          throw new ApiError(
            'INVALID_REQUEST',
            'this route requires a WebSocket upgrade',
          );
        const clientSocketCount = registry.connectionsByClient.get(
          getClientKey(request),
        ).size;
        if (
          registry.connections.size >= MAX_SOCKETS_PER_REPLICA ||
          clientSocketCount >= settings.rateLimitPerMinute
        ) {
          throw createRateLimitError('sockets', HEARTBEAT_INTERVAL_MS);
        }
      },
    },
    (socket, request) => {
      const connection = registry.addSocket(socket, getClientKey(request));
      socket.on('message', data => {
        handleClientMessage(String(data), connection, registry, sessions).catch(
          (error: unknown) => {
            logger.warn({ err: error }, 'socket message failed');
            socket.terminate();
          },
        );
      });
    },
  );
};
