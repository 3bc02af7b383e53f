import { sql } from 'kysely';

import type { Database } from '@avdar/database';

import type { MediaStorage } from './storage';

const UNPUBLISHED_RETENTION = '2 days';
const FAILED_POST_RETENTION = '7 days';
// Reached only when every attempt of the transcode job ended in a crash.
const PROCESSING_DEADLINE = '1 day';
const MAX_DELETIONS_PER_RUN = 5000;

/** Expires unused uploads and failed posts, then removes the files of all deleted media. */
export async function deleteUnusedMedia(
  database: Database,
  mediaStorage: MediaStorage,
): Promise<void> {
  await sql`
    DELETE FROM media
    WHERE post_id IS NULL AND created_at < now() - ${UNPUBLISHED_RETENTION}::interval
  `.execute(database);
  await sql`
    DELETE FROM posts
    WHERE status = 'failed' AND created_at < now() - ${FAILED_POST_RETENTION}::interval
  `.execute(database);
  await sql`
    UPDATE media SET status = 'failed'
    WHERE status = 'processing' AND created_at < now() - ${PROCESSING_DEADLINE}::interval
  `.execute(database);

  const deletions = await database
    .selectFrom('mediaDeletions')
    .select('mediaId')
    .where('dueAt', '<=', sql<string>`now()`)
    .limit(MAX_DELETIONS_PER_RUN)
    .execute();
  for (const { mediaId } of deletions) {
    await mediaStorage.removeMedia(mediaId);
    await database
      .deleteFrom('mediaDeletions')
      .where('mediaId', '=', mediaId)
      .execute();
  }
}
