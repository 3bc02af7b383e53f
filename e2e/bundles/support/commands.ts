import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../..',
);
export const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'App');

export const runCommand = promisify(execFile);

/** Runs an installed package's command as a release build would, without Vitest's NODE_ENV. */
export function runPackageCommand(
  name: string,
  commandArguments: string[],
  { cwd = APP_DIRECTORY, environment = {} } = {},
) {
  return runCommand(
    path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', name),
    commandArguments,
    {
      cwd,
      env: { ...process.env, NODE_ENV: 'production', ...environment },
    },
  );
}
