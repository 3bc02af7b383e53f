import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import type { ShopperTokens, ShopSnapshot } from './shopSnapshot';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../fixtures');
const DATA_FILE_NAME = 'shop.json.gz';

export interface ReleaseFixture {
  databaseDump: string;
  tokens: ShopperTokens;
  /** What the release itself returned. */
  snapshot: ShopSnapshot;
  mediaDirectory: string;
}

export async function listFixtureVersions(): Promise<string[]> {
  const names = await readdir(FIXTURE_DIRECTORY);
  return names.filter(name => /^\d/.test(name));
}

/** Replaces the fixture of `version`, and returns its directory. */
export async function writeFixture(
  version: string,
  { mediaDirectory, ...data }: ReleaseFixture,
): Promise<string> {
  const directory = path.join(FIXTURE_DIRECTORY, version);
  await rm(directory, { recursive: true, force: true });
  await cp(mediaDirectory, path.join(directory, 'media'), { recursive: true });
  await writeFile(
    path.join(directory, DATA_FILE_NAME),
    gzipSync(JSON.stringify(data)),
  );
  return directory;
}

export async function readFixture(version: string): Promise<ReleaseFixture> {
  const directory = path.join(FIXTURE_DIRECTORY, version);
  const json = gunzipSync(await readFile(path.join(directory, DATA_FILE_NAME)));
  return {
    ...JSON.parse(String(json)),
    mediaDirectory: path.join(directory, 'media'),
  };
}
