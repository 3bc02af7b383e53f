import { randomUUID } from 'node:crypto';

import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import pLimit from 'p-limit';

import type { MediaType, PostMedia } from '@avdar/domain';

import type { ServerContext } from '../../context';
import { createMediaItem } from './mediaItem';
import { inspectVideo, writeImage, writePoster } from './processing';
import { receiveFile } from './receiveFile';
import { createStorageError } from './storage';
import type { TranscodeJob } from './transcodeJob';

const MAX_CONCURRENT_DECODES = 2;

interface MediaProperties {
  type: MediaType;
  width: number;
  height: number;
  durationMs?: number;
}

type StoreUpload = (
  request: FastifyRequest,
  uploaderId: string,
) => Promise<PostMedia>;

export function createUploader(
  { database, mediaStorage, settings }: ServerContext,
  transcodeJob: TranscodeJob,
): StoreUpload {
  const limitDecoding = pLimit(MAX_CONCURRENT_DECODES);

  async function decodeOriginal(
    mediaId: string,
    type: MediaType,
  ): Promise<MediaProperties> {
    const originalPath = mediaStorage.getOriginalPath(mediaId);
    const outputDirectory = mediaStorage.getOutputDirectory(mediaId);
    if (type === 'image') {
      const dimensions = await writeImage(originalPath, outputDirectory);
      await mediaStorage.removeWorkDirectory(mediaId);
      return { type, ...dimensions };
    }
    const source = await inspectVideo(settings, originalPath);
    const dimensions = await writePoster(settings, source, outputDirectory);
    return { type, ...dimensions, durationMs: source.durationMs };
  }

  async function writeFiles(
    request: FastifyRequest,
    mediaId: string,
  ): Promise<MediaProperties> {
    try {
      await mediaStorage.createDirectories(mediaId);
      const originalPath = mediaStorage.getOriginalPath(mediaId);
      const type = await receiveFile(request, originalPath);
      return await limitDecoding(decodeOriginal, mediaId, type);
    } catch (error) {
      // A failed removal shows that the storage is at fault, whatever the decoder reported.
      const removalError = await mediaStorage
        .removeMedia(mediaId)
        .catch((cause: unknown) => cause);
      const { syscall, code } = (removalError ??
        error) as NodeJS.ErrnoException;
      if (!syscall) throw error;
      request.log.error({ err: error }, 'media storage failed');
      throw createStorageError(String(code));
    }
  }

  return async (request, uploaderId) => {
    const mediaId = randomUUID();
    // Recorded before the first write, so that a crash leaves no orphaned file.
    await database
      .insertInto('mediaDeletions')
      .values({ mediaId, dueAt: sql`now() + interval '2 hours'` })
      .execute();
    const properties = await writeFiles(request, mediaId);
    const isVideo = properties.type === 'video';

    const row = await database.transaction().execute(async transaction => {
      await transaction
        .deleteFrom('mediaDeletions')
        .where('mediaId', '=', mediaId)
        .execute();
      if (isVideo) await transcodeJob.enqueue(transaction, { mediaId });
      return transaction
        .insertInto('media')
        .values({
          ...properties,
          id: mediaId,
          uploaderId,
          status: isVideo ? 'processing' : 'ready',
        })
        .returningAll()
        .executeTakeFirstOrThrow();
    });
    if (isVideo) transcodeJob.notifyWorker();
    return createMediaItem(row);
  };
}
