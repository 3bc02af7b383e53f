import { existsSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { APP_DIRECTORY } from './support/commands';
import {
  fetchAppLinkDetails,
  listAppFiles,
  parseXmlFile,
  readAppFile,
} from './support/projectFiles';

const SOURCE_DIRECTORY = 'android/app/src';

const listElements = (filePath: string, tagName = '*') => [
  ...parseXmlFile(filePath).getElementsByTagName(tagName),
];

const listLinkValues = (sourceSet: string, attributeName: string) =>
  listElements(
    `${SOURCE_DIRECTORY}/${sourceSet}/AndroidManifest.xml`,
    'data',
  ).flatMap(element => element.getAttribute(`android:${attributeName}`) ?? []);

test('every XML file parses, and every resource that it references exists', () => {
  const definedNames = listAppFiles(
    `${SOURCE_DIRECTORY}/main/res`,
    /\.(xml|png)$/,
  ).flatMap(filePath => {
    const [resourceType] = path.basename(path.dirname(filePath)).split('-');
    return resourceType === 'values'
      ? listElements(filePath).map(
          element => `@${element.tagName}/${element.getAttribute('name')}`,
        )
      : `@${resourceType}/${path.parse(filePath).name}`;
  });
  const referencedNames = listAppFiles(SOURCE_DIRECTORY, /\.xml$/).flatMap(
    // AppCompat defines the names that start with abc_.
    filePath =>
      String(parseXmlFile(filePath)).match(/@\w+\/(?!abc_)\w+/g) ?? [],
  );

  expect(referencedNames).toContain('@mipmap/ic_launcher_monochrome');
  expect(referencedNames.filter(name => !definedNames.includes(name))).toEqual(
    [],
  );
});

test('the manifests claim avdar:// and the paths that the server publishes', async () => {
  const { components } = await fetchAppLinkDetails();
  expect(listLinkValues('main', 'scheme')).toEqual(['avdar']);
  expect(
    listLinkValues('release', 'pathPrefix').map(prefix => ({
      '/': `${prefix}*`,
    })),
  ).toEqual(components);
});

test.each(['android/settings.gradle', 'android/app/build.gradle'])(
  'every relative path in %s exists',
  filePath => {
    const relativePaths = readAppFile(filePath).match(/(?<=")\.\.\/[^"]+/g);
    const directory = path.join(APP_DIRECTORY, path.dirname(filePath));
    expect(
      relativePaths.filter(name => !existsSync(path.join(directory, name))),
    ).toEqual([]);
  },
);
