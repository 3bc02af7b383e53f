import { existsSync } from 'node:fs';

import { isConnectionError } from './errors';

/** A fault that the operator fixes by changing a setting; it is printed without a stack trace. */
export class ConfigurationError extends Error {}

export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new ConfigurationError('DATABASE_URL is missing.');
  return databaseUrl;
}

function describeFailure(error: unknown): unknown {
  if (error instanceof ConfigurationError) return error.message;
  const { code, message, port, syscall } = error as NodeJS.ErrnoException & {
    port?: number;
  };
  if (code === 'EADDRINUSE') {
    return `Port ${port} is already in use. Stop that program or set PORT.`;
  }
  if (syscall === 'listen') return `${message}. Correct HOST or PORT.`;
  if (syscall === 'mkdir')
    return `${message}. MEDIA_DIRECTORY must be a writable directory.`;
  if (code === 'ERR_INVALID_URL') {
    return 'DATABASE_URL is not a valid URL. Percent-encode special characters in its password.';
  }
  if (isConnectionError(error)) {
    return `Cannot connect to PostgreSQL (${message || code}). Start it or correct DATABASE_URL.`;
  }
  return error;
}

/** Runs a program's entry point with `.env` loaded, and exits with one short message on a setup fault. */
export async function runProgram<Result>(
  main: () => Promise<Result>,
): Promise<Result> {
  if (existsSync('.env')) process.loadEnvFile();
  try {
    return await main();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}
