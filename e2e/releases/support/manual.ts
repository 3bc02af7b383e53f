import { readFile } from 'node:fs/promises';

import { execa } from 'execa';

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
  const { stdout } = await execa('sh', ['-euc', script], {
    env: { PATH: POSTGRES_PATH, ...environment },
    extendEnv: false,
    // Without a controlling terminal, a prompt reads standard input.
    detached: true,
    input: 'password\npassword\n',
    stripFinalNewline: false,
  });
  return stdout;
}
