import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';

import { POSTGRES_PATH } from '@avdar/dev/testing/postgresInstance';

export const DEPLOYMENT_MANUAL = await readFile('docs/deployment.md', 'utf8');

/** Returns the first shell block under `heading`. */
export function getManualScript(heading: string): string {
  const section = DEPLOYMENT_MANUAL.split(`\n## ${heading}\n`)[1];
  const script = section?.match(/```sh\n(.*?)```/s)?.[1];
  if (!script) throw new Error(`no shell block follows heading "${heading}"`);
  return script;
}

/** Runs `script`, answers its password prompts and returns its output. */
export async function runScript(
  script: string,
  environment: NodeJS.ProcessEnv,
): Promise<string> {
  const shell = spawn('sh', ['-euc', script], {
    env: { PATH: POSTGRES_PATH, ...environment },
    // Without a controlling terminal, a prompt reads standard input.
    detached: true,
  });
  shell.stdin.on('error', () => {}).end('password\npassword\n');
  const [output, errorOutput, [exitCode]] = await Promise.all([
    text(shell.stdout),
    text(shell.stderr),
    once(shell, 'close'),
  ]);
  if (exitCode !== 0)
    throw new Error(`${script}\nexited with code ${exitCode}: ${errorOutput}`);
  return output;
}
