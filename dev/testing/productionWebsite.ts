import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { createBuiltWebsite, type Website } from '@avdar/server';

/** Builds the website as `npm run build` does, with no stand-ins, into a directory of its own. */
export async function buildProductionWebsite(
  name: string,
): Promise<Website & { directory: string }> {
  const directory = path.resolve('.data/websites', name);
  const buildArguments = ['run', 'build:web', '-w', '@avdar/app', '--'];
  await promisify(execFile)(
    'npm',
    [...buildArguments, '--outDir', directory, '--emptyOutDir'],
    { env: { ...process.env, NODE_ENV: 'production' } },
  );
  return { ...createBuiltWebsite(directory), directory };
}
