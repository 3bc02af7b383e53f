import type { Database } from '@avdar/database';

import type { Terminal } from '../terminal/Terminal';

export interface CommandContext {
  terminal: Terminal;
  /** Connects only when a command runs, so that `--help` needs no settings. */
  withDatabase<Result>(
    operation: (database: Database) => Promise<Result>,
  ): Promise<Result>;
}
