import type { FastifyBaseLogger } from 'fastify';

const SHUTDOWN_TIMEOUT_MS = 20_000;

export function closeOnSignal(
  close: () => Promise<unknown>,
  logger: FastifyBaseLogger,
): void {
  // pg-boss 10 does not await the statement that completes a job, so a database outage rejects unhandled.
  process.on('unhandledRejection', error =>
    logger.error({ err: error }, 'unhandled rejection'),
  );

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
