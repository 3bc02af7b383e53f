import { destination, type DestinationStream, type Logger, pino } from 'pino';

const PHONE_PATTERN = /(\+976\d{2})\d{6}/g;

/** Keeps only fields that hold no request data: a database error's `detail` quotes the failing row. */
function serializeError(error: unknown): unknown {
  if (typeof error !== 'object' || error === null) return error;
  const { name, message, code, stack, cause } = error as NodeJS.ErrnoException;
  const maskPhones = (text?: string): string | undefined =>
    text?.replace(PHONE_PATTERN, '$1******');
  return {
    name,
    code,
    message: maskPhones(message),
    stack: maskPhones(stack),
    cause: serializeError(cause),
  };
}

export function createLogger(
  level: string,
  stream: DestinationStream = destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, stream);
}
