import type { FastifyBaseLogger } from 'fastify';
import { destination, type DestinationStream, type Logger, pino } from 'pino';

// Unbuffered, every request line is a write of its own. pino flushes the buffer on exit.
const LOG_BUFFER_BYTES = 8192;
const LOG_FLUSH_INTERVAL_MS = 100;

function maskPhoneNumbers(line: string): string {
  return line.replace(/(\+976\d{2})\d{6}/g, '$1******');
}

/** Keeps only fields that hold no request data: a database error's `detail` quotes the failing row. */
function serializeError(error: unknown): unknown {
  if (typeof error !== 'object' || error === null) return error;
  const { name, message, code, stack, cause } = error as NodeJS.ErrnoException;
  return { name, code, message, stack, cause: serializeError(cause) };
}

export function createLogger(
  level: string,
  stream: DestinationStream = destination({
    sync: false,
    minLength: LOG_BUFFER_BYTES,
    periodicFlush: LOG_FLUSH_INTERVAL_MS,
  }),
): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError },
      hooks: { streamWrite: maskPhoneNumbers },
    },
    stream,
  );
}

/** pg-boss 10 does not await the statement that completes a job, so a database outage would end the process. */
export function logUnhandledRejections(logger: FastifyBaseLogger): void {
  process.on('unhandledRejection', error =>
    logger.error({ err: error }, 'unhandled rejection'),
  );
}
