import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Database } from '@avdar/database';
import { POST_BACKGROUND_COLORS } from '@avdar/domain';
import { createDirectoryStorage } from '@avdar/server';

import type { DemoUsers } from '../customers/seedUsers';
import type { Random } from '../random';
import {
  FEED_MEDIA_DIRECTORY,
  MANIFEST_PATH,
  type MediaManifest,
} from './manifest';
import { POSTS } from './posts';

const MEDIA_ID_PREFIX = 'de000000-0000-4000-8000-00000000';
const NEWEST_POST_AGE_MS = 40 * 60_000;

export async function seedFeed(
  database: Database,
  mediaDirectory: string,
  { shopUserId, reviewerIds }: DemoUsers,
  random: Random,
): Promise<void> {
  const manifest: MediaManifest = JSON.parse(
    await readFile(MANIFEST_PATH, 'utf8'),
  );
  const storage = createDirectoryStorage(mediaDirectory);

  for (const [index, post] of POSTS.entries()) {
    const authorId = post.isByShop ? shopUserId : reviewerIds[index]!;
    const { id: postId } = await database
      .insertInto('posts')
      .values({
        authorId,
        caption: post.caption,
        bgColor: post.background && POST_BACKGROUND_COLORS[post.background],
        createdAt: new Date(
          Date.now() - NEWEST_POST_AGE_MS * (index + 1) ** 2,
        ).toISOString(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();

    for (const [itemIndex, name] of (post.media ?? []).entries()) {
      // A fixed id makes repeated seeding reuse one directory.
      const id = `${MEDIA_ID_PREFIX}${String(index * 10 + itemIndex).padStart(4, '0')}`;
      await database
        .insertInto('media')
        .values({
          ...manifest[name]!,
          id,
          uploaderId: authorId,
          postId,
          itemIndex,
        })
        .execute();
      await cp(
        path.join(FEED_MEDIA_DIRECTORY, name),
        storage.getOutputDirectory(id),
        { recursive: true },
      );
    }

    const likeCount = post.isByShop
      ? random.nextInteger(90, 240)
      : random.nextInteger(3, 70);
    await database
      .insertInto('postLikes')
      .values(
        reviewerIds.slice(0, likeCount).map(userId => ({ postId, userId })),
      )
      .execute();
  }
}
