import type { Database } from '@avdar/database';

import type { Terminal } from '../terminal/Terminal';

export interface CommandContext {
  terminal: Terminal;
  /** Connects only when a command runs, so that `--help` needs no settings. */
  withDatabase<Result>(
    operation: (database: Database) => Promise<Result>,
  ): Promise<Result>;
}

/** A refusal that is printed without a stack trace. */
export class CommandError extends Error {}

/** Returns a commander action that connects, runs `handler` and prints the lines that it returns. */
export function createAction<Arguments extends unknown[]>(
  { terminal, withDatabase }: CommandContext,
  handler: (
    database: Database,
    ...commandArguments: Arguments
  ) => Promise<string[]>,
): (...commandArguments: Arguments) => Promise<void> {
  return async (...commandArguments) =>
    terminal.printLines(
      await withDatabase(database => handler(database, ...commandArguments)),
    );
}

export function createNotFoundError(
  entityName: string,
  id: string | number,
): CommandError {
  return new CommandError(`${entityName} ${id} does not exist.`);
}
