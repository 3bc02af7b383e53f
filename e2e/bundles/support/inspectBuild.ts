import { mkdtemp, readdir, readFile, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll } from 'vitest';

import { REPOSITORY_DIRECTORY } from './commands';

/** Belongs to the importing test file, and is deleted after it. */
export const TEMPORARY_DIRECTORY = await realpath(
  await mkdtemp(path.join(tmpdir(), 'avdar-bundles-')),
);
afterAll(() => rm(TEMPORARY_DIRECTORY, { recursive: true, force: true }));

/** Runs a build in a new directory, and lists the modules of its source maps relative to the repository. */
export async function inspectBuild(
  runBuild: (outputDirectory: string) => Promise<unknown>,
) {
  const outputDirectory = await mkdtemp(
    path.join(TEMPORARY_DIRECTORY, 'build-'),
  );
  await runBuild(outputDirectory);

  const modules: string[] = [];
  for (const name of await readdir(outputDirectory, { recursive: true })) {
    if (!name.endsWith('.map')) continue;
    const mapPath = path.join(outputDirectory, name);
    for (const source of JSON.parse(await readFile(mapPath, 'utf8')).sources) {
      modules.push(
        path.relative(
          REPOSITORY_DIRECTORY,
          path.resolve(path.dirname(mapPath), source),
        ),
      );
    }
  }
  return {
    outputDirectory,
    modules,
    devModules: modules.filter(name => name.startsWith('dev/')),
  };
}
