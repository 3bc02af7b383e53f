import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import {
  REPOSITORY_DIRECTORY,
  runCommand,
  runPackageCommand,
} from '../support/commands';
import { inspectBuild, TEMPORARY_DIRECTORY } from '../support/inspectBuild';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
// hermes-compiler has no binary for Linux on Arm.
const HERMES_BINARY = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
}[`${process.platform}-${process.arch}`];

/** Bundles with the Metro configuration beside the entry point, and the options of a release. */
function inspectPhoneBuild(platform: string, relativeEntryPath: string) {
  const entryPath = path.join(REPOSITORY_DIRECTORY, relativeEntryPath);
  const environment = {
    BASE_METRO_CONFIG_PATH: path.join(entryPath, '../metro.config.js'),
    TRANSFORM_CACHE_DIRECTORY: TEMPORARY_DIRECTORY,
  };
  return inspectBuild(outputDirectory =>
    runPackageCommand(
      'react-native',
      [
        'bundle',
        `--config=${import.meta.dirname}/metro.config.js`,
        `--platform=${platform}`,
        `--entry-file=${entryPath}`,
        '--dev=false',
        '--minify=false',
        `--bundle-output=${outputDirectory}/bundle.js`,
        `--sourcemap-output=${outputDirectory}/bundle.js.map`,
        `--max-workers=${Math.min(availableParallelism(), 4)}`,
      ],
      { environment },
    ),
  );
}

describe.each(['ios', 'android'])('the %s release bundle', platform => {
  let build: Awaited<ReturnType<typeof inspectBuild>>;
  beforeAll(async () => {
    build = await inspectPhoneBuild(platform, 'App/index.js');
  });

  test('has the native services and the lazy screens, and no module from dev/ or the website', () => {
    expect(build.modules).toContain('App/native/services/index.ts');
    expect(build.modules).toContain(
      'App/app/features/feed/screens/FeedScreen.tsx',
    );
    expect(build.devModules).toEqual([]);
    expect(
      build.modules.filter(name =>
        /^App\/web\/|\/react-(dom|native-web)\//.test(name),
      ),
    ).toEqual([]);
  });

  test.runIf(HERMES_BINARY)('compiles to Hermes bytecode', async () => {
    await runCommand(
      path.join(
        REPOSITORY_DIRECTORY,
        'node_modules/hermes-compiler/hermesc',
        HERMES_BINARY,
      ),
      // Optimization would take several times longer, and rejects no further syntax.
      ['-emit-binary', '-O0', '-w', '-out', 'bundle.hbc', 'bundle.js'],
      { cwd: build.outputDirectory },
    );
    const bytecode = await readFile(
      path.join(build.outputDirectory, 'bundle.hbc'),
    );
    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });
});

test('the check detects the stand-ins in the dev entry point', async () => {
  const build = await inspectPhoneBuild('android', 'dev/app/phone/index.tsx');
  expect(build.devModules).toContain('dev/app/createSimulatedNetwork.ts');
});
