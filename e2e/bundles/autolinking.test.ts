import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { REPOSITORY_DIRECTORY, runPackageCommand } from './support/commands';

test('autolinking lists every installed package with native code, for both platforms', async () => {
  const { packages } = JSON.parse(
    readFileSync(path.join(REPOSITORY_DIRECTORY, 'package-lock.json'), 'utf8'),
  );
  // Includes indirect dependencies, which autolinking ignores unless App/package.json names them.
  const nativeNames = Object.keys(packages)
    .filter(
      directory =>
        directory.includes('node_modules/') &&
        !packages[directory].link &&
        ['build.gradle', 'build.gradle.kts'].some(name =>
          existsSync(
            path.join(REPOSITORY_DIRECTORY, directory, 'android', name),
          ),
        ),
    )
    .map(directory => directory.split('node_modules/').at(-1));

  const { project, dependencies } = JSON.parse(
    (await runPackageCommand('react-native', ['config'])).stdout,
  );

  expect(nativeNames).toContain('react-native-video');
  for (const platform of ['ios', 'android']) {
    const linkedNames = Object.keys(dependencies).filter(
      name => dependencies[name].platforms[platform],
    );
    expect(linkedNames.sort()).toEqual(nativeNames.sort());
  }
  expect(project.android).toMatchObject({
    applicationId: 'mn.avdar.app',
    mainActivity: '.MainActivity',
  });
  expect(project.ios.xcodeProject.name).toMatch(/^Avdar\./);
});
