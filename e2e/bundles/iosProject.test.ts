import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { parse as parseProject } from '@bacons/xcode/json';
import plist from 'plist';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { APP_DIRECTORY, runCommand } from './support/commands';
import {
  fetchAppLinkDetails,
  listAppFiles,
  parseXmlFile,
  readAppFile,
} from './support/projectFiles';

const IOS_DIRECTORY = path.join(APP_DIRECTORY, 'ios');

const info = plist.parse(readAppFile('ios/Avdar/Info.plist'));
const objectsById = parseProject(
  readAppFile('ios/Avdar.xcodeproj/project.pbxproj'),
).objects;
const listObjects = (type: string) =>
  Object.values(objectsById).filter(({ isa }) => isa === type);

test('every object and file that the Xcode project references exists', () => {
  const referencedIds = JSON.stringify(objectsById).match(/\b[0-9A-F]{24}\b/g);
  expect(referencedIds.filter(id => !objectsById[id])).toEqual([]);

  const filePaths = listObjects('PBXFileReference')
    .filter(
      file => file.sourceTree === '<group>' && !file.path.includes('Pods'),
    )
    .map(file => file.path);
  expect(filePaths).toContain('Avdar/Info.plist');
  expect(
    filePaths.filter(name => !existsSync(path.join(IOS_DIRECTORY, name))),
  ).toEqual([]);
});

test.each([
  ['PBXSourcesBuildPhase', /\.swift$/],
  ['PBXResourcesBuildPhase', /\.(storyboard|xcassets|xcprivacy|xcstrings)$/],
])('%s has every file that matches %s', (type, pattern) => {
  const builtPaths = listObjects(type)[0].files.map(
    id => `ios/${objectsById[objectsById[id].fileRef].path}`,
  );
  expect(builtPaths.sort()).toEqual(listAppFiles('ios/Avdar', pattern).sort());
});

test("a release has the server's app id, the package's version and only HTTPS", async () => {
  const settings = listObjects('XCBuildConfiguration').find(
    ({ name, buildSettings }) =>
      name === 'Release' && buildSettings.PRODUCT_NAME,
  ).buildSettings;
  const { appIDs } = await fetchAppLinkDetails();

  expect(appIDs).toEqual([`TEAM.${settings.PRODUCT_BUNDLE_IDENTIFIER}`]);
  expect(settings.MARKETING_VERSION).toBe(
    JSON.parse(readAppFile('package.json')).version,
  );
  expect(settings.AVDAR_SERVER_URL).toBe('https://$(AVDAR_HOST)');
  expect(info).not.toHaveProperty('NSAppTransportSecurity');
  expect(
    plist.parse(readAppFile(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`)),
  ).toEqual({
    'com.apple.developer.associated-domains': ['applinks:$(AVDAR_HOST)'],
  });
});

test.each([
  ['Avdar/PrivacyInfo.xcprivacy', 'plist'],
  ['Avdar/LaunchScreen.storyboard', 'document'],
  ['Avdar.xcodeproj/xcshareddata/xcschemes/Avdar.xcscheme', 'Scheme'],
])('%s parses', (filePath, rootName) => {
  expect(parseXmlFile(`ios/${filePath}`).documentElement.tagName).toBe(
    rootName,
  );
});

test('Info.plist declares avdar:// and a font that the icon package has', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['avdar']);
  const fontPath = `@react-native-vector-icons/material-design-icons/fonts/${info.UIAppFonts[0]}`;
  expect(() => createRequire(import.meta.url).resolve(fontPath)).not.toThrow();
});

test.each(['Camera', 'Microphone', 'PhotoLibrary'])(
  'the %s permission has a text in both languages',
  name => {
    const key = `NS${name}UsageDescription`;
    const { mn, en } = JSON.parse(readAppFile('ios/Avdar/InfoPlist.xcstrings'))
      .strings[key].localizations;
    expect(info[key]).toMatch(/\p{Script=Cyrillic}/u);
    expect(mn.stringUnit.value).toBe(info[key]);
    expect(en.stringUnit.value).toMatch(/^[ -~]+$/);
  },
);

test('the asset catalog has its images, and the icon is opaque', async () => {
  const imagePaths = listAppFiles('ios/Avdar', /Contents\.json$/).flatMap(
    filePath =>
      (JSON.parse(readAppFile(filePath)).images ?? []).map(
        image => `${path.dirname(filePath)}/${image.filename}`,
      ),
  );
  expect(imagePaths.sort()).toEqual(listAppFiles('ios/Avdar', /\.png$/).sort());

  const icon = sharp(
    path.join(
      IOS_DIRECTORY,
      'Avdar/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    ),
  );
  expect(await icon.metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test.each([
  ['Debug', '', undefined, /^$/],
  ['Release', 'shop.example.mn', undefined, /^$/],
  ['Release', '', 1, /^error: A release build requires AVDAR_HOST/],
  [
    'Release',
    'https://shop.example.mn',
    1,
    /^error: AVDAR_HOST must be a host name/,
  ],
])(
  'a %s build checks AVDAR_HOST=%j',
  async (CONFIGURATION, AVDAR_HOST, errorCode, messagePattern) => {
    const result = await runCommand(
      path.join(IOS_DIRECTORY, 'check-release-settings.sh'),
      {
        env: { CONFIGURATION, AVDAR_HOST },
      },
    ).catch(error => error);
    expect(result.code).toBe(errorCode);
    expect(result.stderr).toMatch(messagePattern);
  },
);
