import { sql } from 'kysely';

import type { Database } from '@avdar/database';
import type { NewPost, Post } from '@avdar/domain';

import { ApiError } from '../../http/errors';
import { runWithUserLock } from '../account/userLock';
import { parseMediaId } from '../media';

interface Upload {
  id: string;
  postId: string | null;
  status: Post['status'];
}

/** Locks the author's uploads against the transcode job and the cleanup job, and returns them in the order of `urls`. */
async function lockUploads(
  transaction: Database,
  authorId: string,
  urls: string[],
): Promise<Upload[]> {
  if (urls.length === 0) return [];
  const rows = await transaction
    .selectFrom('media')
    .select(['id', 'postId', 'status'])
    .where('id', '=', sql<string>`ANY(${urls.map(parseMediaId)})`)
    .where('uploaderId', '=', authorId)
    .forUpdate()
    .execute();
  const findUpload = (url: string): Upload | undefined =>
    rows.find(row => row.id === parseMediaId(url));

  const missingUrls = urls.filter(url => !findUpload(url));
  if (missingUrls.length > 0) {
    throw new ApiError(
      'MEDIA_NOT_FOUND',
      'media must be urls that POST /media returned to this user, and that have not expired',
      { urls: missingUrls },
    );
  }
  const failedUrls = urls.filter(url => {
    const upload = findUpload(url);
    return upload?.status === 'failed' && !upload.postId;
  });
  if (failedUrls.length > 0) {
    throw new ApiError('MEDIA_UNREADABLE', 'a video could not be transcoded', {
      urls: failedUrls,
    });
  }
  return urls.flatMap(url => findUpload(url) ?? []);
}

/** Returns the post that already holds all of `uploads`, or null if none is published. */
function findPublishedPostId(uploads: Upload[]): string | null {
  const [postId = null, ...otherIds] = new Set(uploads.map(row => row.postId));
  if (otherIds.length === 0) return postId;
  throw new ApiError(
    'MEDIA_ALREADY_PUBLISHED',
    'some of the media belong to another post',
  );
}

async function insertPost(
  transaction: Database,
  authorId: string,
  { caption, bgColor, idempotencyKey }: NewPost,
  uploads: Upload[],
): Promise<string> {
  const isReady = uploads.every(upload => upload.status === 'ready');
  const { id } = await transaction
    .insertInto('posts')
    .values({
      authorId,
      caption,
      idempotencyKey,
      bgColor: uploads.length === 0 ? bgColor : null,
      status: isReady ? 'ready' : 'processing',
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const mediaIds = uploads.map(upload => upload.id);
  await sql`
    UPDATE media SET post_id = ${id}, item_index = array_position(${mediaIds}::uuid[], id) - 1
    WHERE id = ANY(${mediaIds})
  `.execute(transaction);
  return id;
}

/** Returns the post's id. A repeated key or repeated media return the first post. */
export function publishPost(
  database: Database,
  authorId: string,
  newPost: NewPost,
): Promise<string> {
  return runWithUserLock(database, authorId, async transaction => {
    const repeatedPost = await transaction
      .selectFrom('posts')
      .select('id')
      .where('authorId', '=', authorId)
      .where('idempotencyKey', '=', newPost.idempotencyKey ?? null)
      .executeTakeFirst();
    if (repeatedPost) return repeatedPost.id;

    const urls = newPost.media.map(item => item.url);
    const uploads = await lockUploads(transaction, authorId, urls);
    return (
      findPublishedPostId(uploads) ??
      insertPost(transaction, authorId, newPost, uploads)
    );
  });
}
