import path from 'node:path';

import { runnerImport } from 'vite';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../app');

/** Evaluates one of the app's data-only TypeScript modules at build time. */
export async function importAppModule<Module>(
  relativePath: string,
): Promise<Module> {
  const { module } = await runnerImport<Module>(
    path.join(APP_DIRECTORY, relativePath),
    {
      resolve: { alias: { '@app': APP_DIRECTORY } },
    },
  );
  return module;
}
