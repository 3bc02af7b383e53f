import type { FastifyBaseLogger } from 'fastify';

import type { Api } from '../context';

// A checkout that replaces an order makes two gateway calls of up to 8 s.
const DRAIN_TIMEOUT_MS = 18_000;
const DRAIN_POLL_INTERVAL_MS = 50;
const SHUTDOWN_TIMEOUT_MS = 28_000;

/** Makes `close()` end each connection once its request is answered. Fastify ends only those that are already idle. */
export function registerConnectionDraining(root: Api): void {
  root.addHook('preClose', async () => {
    const { server } = root;
    if (!server.listening) return;
    const deadline = performance.now() + DRAIN_TIMEOUT_MS;
    const timer = setInterval(() => {
      if (performance.now() < deadline) server.closeIdleConnections();
      else server.closeAllConnections();
    }, DRAIN_POLL_INTERVAL_MS);
    server.once('close', () => clearInterval(timer));
  });
}

export function closeOnSignal(
  close: () => Promise<unknown>,
  logger: FastifyBaseLogger,
): void {
  let isClosing = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, async () => {
      // npm forwards the terminal's signal, so it arrives twice.
      if (isClosing) return;
      isClosing = true;
      logger.info({ signal }, 'shutting down');
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
      await close();
      process.exit(0);
    });
  }
}
