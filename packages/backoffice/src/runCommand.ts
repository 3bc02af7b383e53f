import { Command, CommanderError } from 'commander';

import { isConnectionError, withDatabase } from '@avdar/database';

import { registerCartCommands } from './commands/carts';
import { refuseConsumedOptions } from './commands/consumedOptions';
import { type CommandContext, CommandError } from './commands/context';
import { registerImportCommands } from './commands/imports';
import { registerOrderCommands } from './commands/orders';
import { registerPostCommands } from './commands/posts';
import { registerRefundCommands } from './commands/refunds';
import { registerReviewCommands } from './commands/reviews';
import { registerSaleCommands } from './commands/sales';
import { ImportError } from './import/diagnostics';
import type { Terminal } from './terminal/Terminal';

const MESSAGES_BY_SQL_STATE: Record<string, string> = {
  '42P01':
    'The database lacks a table. Correct DATABASE_URL or run "npm run migrate".',
  '55P03':
    'An open transaction of another session holds these rows. Nothing was changed; try again.',
};

function createProgram(context: CommandContext): Command {
  const { stdout, stderr } = context.terminal;
  const program = new Command('backoffice')
    .description('Staff operations on the database at DATABASE_URL.')
    .configureOutput({
      writeOut: text => stdout.write(text),
      writeErr: text => stderr.write(text),
    })
    .hook('preSubcommand', (_program, command) =>
      refuseConsumedOptions(command),
    )
    .exitOverride();
  registerImportCommands(program, context);
  registerOrderCommands(program, context);
  registerRefundCommands(program, context);
  registerCartCommands(program, context);
  registerSaleCommands(program, context);
  registerReviewCommands(program, context);
  registerPostCommands(program, context);
  return program;
}

/** Returns the lines that explain a refusal; rethrows any other error. */
function describeRefusal(error: unknown): string[] {
  if (error instanceof ImportError) {
    return [
      ...error.issues.map(
        ({ rowNumber, column, cause }) =>
          `Row ${rowNumber}${column ? `, column ${column}` : ''}: ${cause}`,
      ),
      `${error.message} Nothing was changed.`,
    ];
  }
  if (error instanceof CommandError) return [error.message];
  if (
    error instanceof Error &&
    'severity' in error &&
    'code' in error &&
    !isConnectionError(error)
  )
    return [MESSAGES_BY_SQL_STATE[String(error.code)] ?? error.message];
  throw error;
}

/** Runs one command line and returns its exit code. */
export async function runCommand(
  commandArguments: string[],
  terminal: Terminal,
  getDatabaseUrl: () => string,
): Promise<number> {
  const program = createProgram({
    terminal,
    withDatabase: operation => withDatabase(getDatabaseUrl(), operation),
  });
  try {
    await program.parseAsync(commandArguments, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    for (const line of describeRefusal(error)) terminal.printMessage(line);
    return 1;
  }
}
