import { mkdtemp, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { sql, type Updateable } from 'kysely';

import type { Database, Media } from '@avdar/database';
import { MEDIA_FILE_NAMES } from '@avdar/domain';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/errors';
import type { Job } from '../../infrastructure/jobQueue';
import {
  inspectVideo,
  TRANSCODE_TIMEOUT_SECONDS,
  writeRenditions,
} from './processing';

export type TranscodeJob = Job<{ mediaId: string }>;

/** The original is deleted next, so the rendition must be on the disk first. */
async function commitFile(
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  const file = await open(sourcePath, 'r+');
  await file.sync().finally(() => file.close());
  await rename(sourcePath, targetPath);
}

async function saveResult(
  database: Database,
  mediaId: string,
  result: Updateable<Media>,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    // A deletion locks the post before its media, and the status trigger would lock them in reverse.
    await sql`SELECT FROM posts WHERE id = (SELECT post_id FROM media WHERE id = ${mediaId}) FOR NO KEY UPDATE`.execute(
      transaction,
    );
    await transaction
      .updateTable('media')
      .set(result)
      .where('id', '=', mediaId)
      .where('status', '=', 'processing')
      .execute();
  });
}

/** Each replica transcodes one video at a time. `shutdownSignal` returns the running job to the queue. */
export function defineTranscodeJob(
  { database, jobs, logger, mediaStorage, settings }: ServerContext,
  shutdownSignal: AbortSignal,
): TranscodeJob {
  async function transcodeMedia(mediaId: string): Promise<Updateable<Media>> {
    // The FFmpeg of a killed server may still be writing to its own directory.
    const attemptDirectory = await mkdtemp(
      path.join(mediaStorage.getWorkDirectory(mediaId), 'attempt-'),
    );
    try {
      const sizes = await writeRenditions(
        settings,
        await inspectVideo(settings, mediaStorage.getOriginalPath(mediaId)),
        attemptDirectory,
        shutdownSignal,
      );
      for (const name of [
        MEDIA_FILE_NAMES.smallVideo,
        MEDIA_FILE_NAMES.video,
      ]) {
        await commitFile(
          path.join(attemptDirectory, name),
          path.join(mediaStorage.getOutputDirectory(mediaId), name),
        );
      }
      return { ...sizes, status: 'ready' };
    } finally {
      await rm(attemptDirectory, { recursive: true, force: true });
    }
  }

  return jobs.defineJob({
    name: 'transcode-video',
    expireInSeconds: TRANSCODE_TIMEOUT_SECONDS + 10,
    retryLimit: 120,
    retryDelay: 5,
    async run({ mediaId }, { retryCount, retryLimit }) {
      const media = await database
        .selectFrom('media')
        .select('status')
        .where('id', '=', mediaId)
        .executeTakeFirst();
      if (media?.status === 'processing') {
        const result = await transcodeMedia(mediaId).catch((error: unknown) => {
          const isPermanent =
            error instanceof ApiError && error.code === 'MEDIA_UNREADABLE';
          if (!isPermanent && retryCount < retryLimit) throw error;
          logger.warn({ err: error, mediaId }, 'transcode failed');
          return { status: 'failed' } as const;
        });
        await saveResult(database, mediaId, result);
      }
      await mediaStorage.removeWorkDirectory(mediaId);
    },
  });
}
