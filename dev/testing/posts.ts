import { randomUUID } from 'node:crypto';
import { mkdir, symlink } from 'node:fs/promises';
import path from 'node:path';

import { createDirectoryStorage } from '@avdar/server';

import type { TestServer } from './testServer';

/**
 * Prepends to the feed `count` copies of its newest video, captioned "Video 0" onwards. Each has
 * its own URLs, so no browser cache connects them. Returns the directory of their shared files.
 */
export async function copyNewestVideoPost(
  { database, mediaDirectory }: TestServer,
  count: number,
): Promise<string> {
  const storage = createDirectoryStorage(mediaDirectory);
  const video = await database
    .selectFrom('media')
    .innerJoin('posts', 'posts.id', 'media.postId')
    .selectAll('media')
    .where('type', '=', 'video')
    .orderBy('posts.createdAt', 'desc')
    .executeTakeFirstOrThrow();
  const sourceDirectory = storage.getOutputDirectory(video.id);
  const newestTime = Date.now();

  for (let index = 0; index < count; index++) {
    const [postId, mediaId] = [randomUUID(), randomUUID()];
    const directory = storage.getOutputDirectory(mediaId);
    await mkdir(path.dirname(directory), { recursive: true });
    await symlink(sourceDirectory, directory);
    await database
      .insertInto('posts')
      .values({
        id: postId,
        authorId: video.uploaderId,
        caption: `Video ${index}`,
        createdAt: new Date(newestTime - index).toISOString(),
      })
      .execute();
    await database
      .insertInto('media')
      .values({ ...video, id: mediaId, postId })
      .execute();
  }
  return sourceDirectory;
}
