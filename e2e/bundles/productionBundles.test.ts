import { mkdtemp, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import { REPOSITORY_DIRECTORY, runPackageCommand } from './support/commands';
import { inspectBuild, TEMPORARY_DIRECTORY } from './support/inspectBuild';

const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'packages/server');

/** The build script reads `src/main.ts` and writes `dist`, both in its working directory. */
function inspectServerBuild(sourceDirectory: string) {
  return inspectBuild(async outputDirectory => {
    await symlink(sourceDirectory, path.join(outputDirectory, 'src'));
    await runPackageCommand('tsx', [path.join(SERVER_DIRECTORY, 'build.ts')], {
      cwd: outputDirectory,
    });
  });
}

test('the server bundle has no module from dev/', async () => {
  const build = await inspectServerBuild(path.join(SERVER_DIRECTORY, 'src'));
  expect(build.modules).toContain('packages/server/src/main.ts');
  expect(build.devModules).toEqual([]);
});

test('the website has no module from dev/', { timeout: 180_000 }, async () => {
  const build = await inspectBuild(outputDirectory =>
    runPackageCommand('vite', [
      'build',
      '--config=web/vite.config.mts',
      `--outDir=${outputDirectory}`,
      '--sourcemap',
    ]),
  );
  expect(build.modules).toContain('App/web/main.tsx');
  expect(build.devModules).toEqual([]);
});

test('the check detects a module imported by its workspace name', async () => {
  const sourceDirectory = await mkdtemp(
    path.join(TEMPORARY_DIRECTORY, 'source-'),
  );
  await symlink(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(TEMPORARY_DIRECTORY, 'node_modules'),
  );
  await writeFile(
    path.join(sourceDirectory, 'main.ts'),
    "export * from '@avdar/dev/fakes/smsInbox';",
  );
  const build = await inspectServerBuild(sourceDirectory);
  expect(build.devModules).toContain('dev/fakes/smsInbox.ts');
});
