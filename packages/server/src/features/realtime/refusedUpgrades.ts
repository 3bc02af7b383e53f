import type { Api } from '../../context';

const HANDSHAKE_TIMEOUT_MS = 30_000;

/**
 * Node.js stops managing a connection that sends `Upgrade`, whatever its URL. The WebSocket plugin
 * closes it only on the routes of its own scope, so any other would stay open indefinitely.
 */
export function closeRefusedUpgrades(root: Api): void {
  const upgradeRequests = new WeakSet();
  root.server.prependListener('upgrade', request => {
    upgradeRequests.add(request);
    // For a malformed URL, which runs no hooks. A completed handshake clears the timeout.
    request.socket.setTimeout(HANDSHAKE_TIMEOUT_MS, () =>
      request.socket.destroy(),
    );
  });
  root.addHook('onResponse', ({ raw }, _reply, done) => {
    if (upgradeRequests.has(raw)) raw.socket.destroySoon();
    done();
  });
}
