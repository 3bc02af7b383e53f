import path from 'node:path';

import type { Insertable } from 'kysely';

import type { DB } from '@avdar/database';

/** Holds one directory for each photo or clip, with the files that the server would store for it. */
export const FEED_MEDIA_DIRECTORY = path.join(import.meta.dirname, 'media');
export const MANIFEST_PATH = path.join(FEED_MEDIA_DIRECTORY, 'manifest.json');

/** The `media` columns of each directory, by its name. */
export type MediaManifest = Record<
  string,
  Omit<Insertable<DB['media']>, 'uploaderId'>
>;
