import type { Command } from 'commander';

import { CommandError } from './context';

/** Without `--`, `npm run` turns an option such as `--dry-run` into an environment variable and runs the command without it. */
export function refuseConsumedOptions(command: Command): void {
  const option = command.options.find(
    candidate =>
      `npm_config_${candidate.name().replaceAll('-', '_')}` in process.env,
  );
  if (option) {
    throw new CommandError(
      `npm consumed ${option.long}. Put "--" before the command: npm run backoffice -- ${command.name()} …`,
    );
  }
}
