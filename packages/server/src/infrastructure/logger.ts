import { destination, type DestinationStream, type Logger, pino } from 'pino';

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
  stream: DestinationStream = destination({ sync: false }),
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
