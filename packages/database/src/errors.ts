import pg from 'pg';

const RAISED_ERROR_SQLSTATE = 'AV000';
// Connection exception, authorization, unknown database, too many connections, shutdown, idle transaction timeout.
const CONNECTION_SQLSTATE_PATTERN = /^(08|28|3D000|53300|57P|25P03)/;
const SOCKET_ERROR_CODE_PATTERN =
  /^(ECONN|ENOTFOUND|EAI_AGAIN|EPIPE|ETIMEDOUT|E\w+UNREACH)/;
// pg gives these errors no code.
const CLIENT_ERROR_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable|SASL|connect )/;

export interface RaisedError {
  code: string;
  message: string;
  details: Record<string, unknown>;
}

/** Returns the arguments of the SQL function `raise_error`, if it threw `error`. */
export function parseRaisedError(error: unknown): RaisedError | null {
  if (
    !(error instanceof pg.DatabaseError) ||
    error.code !== RAISED_ERROR_SQLSTATE
  )
    return null;
  const separatorIndex = error.message.indexOf(': ');
  return {
    code: error.message.slice(0, separatorIndex),
    message: error.message.slice(separatorIndex + 2),
    details: JSON.parse(error.detail ?? '{}'),
  };
}

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = String((error as NodeJS.ErrnoException).code);
  return error instanceof pg.DatabaseError
    ? CONNECTION_SQLSTATE_PATTERN.test(code)
    : SOCKET_ERROR_CODE_PATTERN.test(code) ||
        CLIENT_ERROR_MESSAGE_PATTERN.test(error.message);
}
