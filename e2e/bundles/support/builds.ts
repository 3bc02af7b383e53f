import { readdir, readFile, realpath, symlink } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { REPOSITORY_DIRECTORY, runPackageCommand } from './commands';

const resolvePath = (relativePath: string) =>
  path.resolve(REPOSITORY_DIRECTORY, relativePath);

/** Lists the modules in the source maps under `directory`, relative to the repository. */
export async function listBundledModules(directory: string) {
  const modules: string[] = [];
  for (const name of await readdir(directory, { recursive: true })) {
    if (!name.endsWith('.map')) continue;
    const mapPath = await realpath(path.join(directory, name));
    for (const source of JSON.parse(await readFile(mapPath, 'utf8')).sources) {
      modules.push(
        path.relative(
          REPOSITORY_DIRECTORY,
          path.resolve(path.dirname(mapPath), source),
        ),
      );
    }
  }
  return modules;
}

/** The build script reads `src/main.ts` and writes `dist`, both in its working directory. */
export async function buildServer(
  sourceDirectory: string,
  outputDirectory: string,
) {
  await symlink(
    resolvePath(sourceDirectory),
    path.join(outputDirectory, 'src'),
  );
  await runPackageCommand('tsx', [resolvePath('packages/server/build.ts')], {
    cwd: outputDirectory,
  });
}

export async function buildWebsite(outputDirectory: string) {
  await runPackageCommand('vite', [
    'build',
    '--config=web/vite.config.mts',
    `--outDir=${outputDirectory}`,
    '--sourcemap',
  ]);
}

interface PhoneBuild {
  platform: string;
  entryPath: string;
  configPath: string;
  outputDirectory: string;
  cacheDirectory: string;
}

/** Passes the options that Gradle and Xcode pass for a release. */
export async function buildPhoneBundle(build: PhoneBuild) {
  const bundlePath = path.join(build.outputDirectory, 'bundle.js');
  await runPackageCommand(
    'react-native',
    [
      'bundle',
      `--config=${path.join(import.meta.dirname, 'metro.config.js')}`,
      `--platform=${build.platform}`,
      `--entry-file=${resolvePath(build.entryPath)}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--max-workers=${Math.min(availableParallelism(), 4)}`,
    ],
    {
      environment: {
        BASE_METRO_CONFIG_URL: pathToFileURL(resolvePath(build.configPath))
          .href,
        TRANSFORM_CACHE_DIRECTORY: build.cacheDirectory,
      },
    },
  );
}
