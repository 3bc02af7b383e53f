import {
  mkdtemp,
  readFile,
  realpath,
  rm,
  symlink,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import {
  buildPhoneBundle,
  buildServer,
  buildWebsite,
  listBundledModules,
} from './support/builds';
import { REPOSITORY_DIRECTORY, runCommand } from './support/commands';

// With an empty Metro cache, Babel transforms about 2,500 modules.
vi.setConfig({ testTimeout: 600_000, hookTimeout: 600_000 });

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
// hermes-compiler has no binary for Linux on Arm.
const HERMES_BINARY = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
}[`${process.platform}-${process.arch}`];

let temporaryDirectory: string;
beforeAll(async () => {
  temporaryDirectory = await realpath(
    await mkdtemp(path.join(tmpdir(), 'avdar-bundles-')),
  );
});
afterAll(() => rm(temporaryDirectory, { recursive: true, force: true }));

async function inspectBuild(
  runBuild: (outputDirectory: string) => Promise<void>,
) {
  const outputDirectory = await mkdtemp(
    path.join(temporaryDirectory, 'build-'),
  );
  await runBuild(outputDirectory);
  const modules = await listBundledModules(outputDirectory);
  return {
    outputDirectory,
    modules,
    devModules: modules.filter(name => name.startsWith('dev/')),
  };
}

function inspectPhoneBuild(platform: string, entryPath: string) {
  return inspectBuild(outputDirectory =>
    buildPhoneBundle({
      platform,
      entryPath,
      configPath: path.join(path.dirname(entryPath), 'metro.config.js'),
      outputDirectory,
      cacheDirectory: temporaryDirectory,
    }),
  );
}

test('the server bundle has no module from dev/', async () => {
  const build = await inspectBuild(directory =>
    buildServer('packages/server/src', directory),
  );
  expect(build.modules).toContain('packages/server/src/main.ts');
  expect(build.devModules).toEqual([]);
});

test('the website has no module from dev/', async () => {
  const build = await inspectBuild(buildWebsite);
  expect(build.modules).toContain('App/web/main.tsx');
  expect(build.devModules).toEqual([]);
});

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
      ['-emit-binary', '-O0', '-w', '-out', 'bundle.hbc', 'bundle.js'],
      { cwd: build.outputDirectory },
    );
    const bytecode = await readFile(
      path.join(build.outputDirectory, 'bundle.hbc'),
    );
    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });
});

describe('the check detects a module from dev/', () => {
  test('in a server that imports one by its workspace name', async () => {
    const sourceDirectory = await mkdtemp(
      path.join(temporaryDirectory, 'source-'),
    );
    await symlink(
      path.join(REPOSITORY_DIRECTORY, 'node_modules'),
      path.join(temporaryDirectory, 'node_modules'),
    );
    await writeFile(
      path.join(sourceDirectory, 'main.ts'),
      "export * from '@avdar/dev/fakes/smsInbox';",
    );
    const build = await inspectBuild(directory =>
      buildServer(sourceDirectory, directory),
    );
    expect(build.devModules).toContain('dev/fakes/smsInbox.ts');
  });

  test('in the dev phone app', async () => {
    const build = await inspectPhoneBuild('android', 'dev/app/phone/index.tsx');
    expect(build.devModules).toContain('dev/app/createSimulatedNetwork.ts');
  });
});
