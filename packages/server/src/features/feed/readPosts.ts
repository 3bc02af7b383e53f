import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import type { Database, DB } from '@avdar/database';
import {
  type Page,
  type PageQuery,
  type Post,
  uuidSchema,
} from '@avdar/domain';

import { ApiError } from '../../http/errors';
import { createTimeOrderedPage, isBeforeCursor } from '../../http/timeCursor';
import { createMediaItem } from '../media';

type PostRow = Omit<Post, 'media'>;

/** `viewerId` is null for a guest. */
function selectVisiblePosts(
  database: Database,
  viewerId: string | null,
): SelectQueryBuilder<DB, 'posts', PostRow> {
  return database
    .selectFrom('posts')
    .select([
      'id',
      'authorId',
      'caption',
      'bgColor',
      'likeCount',
      'status',
      'createdAt',
      sql<string>`(SELECT display_name FROM users WHERE id = posts.author_id)`.as(
        'authorName',
      ),
      // With EXISTS, the planner may hash all of the viewer's likes instead of probing once per post.
      sql<boolean>`(
        SELECT count(*) > 0 FROM post_likes WHERE post_id = posts.id AND user_id = ${viewerId}
      )`.as('isLiked'),
    ])
    .where(
      sql<SqlBool>`NOT hidden AND (status = 'ready' OR author_id = ${viewerId})`,
    );
}

async function attachMedia(
  database: Database,
  rows: PostRow[],
): Promise<Post[]> {
  if (rows.length === 0) return [];
  const posts = new Map<string | null, Post>(
    rows.map(row => [row.id, { ...row, media: [] }]),
  );
  const mediaRows = await database
    .selectFrom('media')
    .selectAll()
    .where('postId', 'in', [...posts.keys()])
    .orderBy('itemIndex')
    .execute();
  for (const media of mediaRows)
    posts.get(media.postId)?.media.push(createMediaItem(media));
  return [...posts.values()];
}

export async function listPosts(
  database: Database,
  viewerId: string | null,
  { limit, cursor }: PageQuery,
): Promise<Page<Post>> {
  const rows = await selectVisiblePosts(database, viewerId)
    .where(isBeforeCursor(sql`(created_at, id)`, uuidSchema, cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const page = createTimeOrderedPage(rows, limit, post => [
    post.createdAt,
    post.id,
  ]);
  return { ...page, items: await attachMedia(database, page.items) };
}

export async function findPost(
  database: Database,
  viewerId: string | null,
  postId: string,
): Promise<Post | undefined> {
  const rows = await selectVisiblePosts(database, viewerId)
    .where('id', '=', postId)
    .execute();
  return (await attachMedia(database, rows))[0];
}

export function throwPostNotFound(postId: string): never {
  throw new ApiError('NOT_FOUND', `post ${postId} not found`);
}

export async function getPost(
  database: Database,
  viewerId: string | null,
  postId: string,
): Promise<Post> {
  return (
    (await findPost(database, viewerId, postId)) ?? throwPostNotFound(postId)
  );
}

/** Runs `operation` in a transaction during which the post, if the viewer can see it, cannot be deleted. */
export function withVisiblePost<Result>(
  database: Database,
  viewerId: string,
  postId: string,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    const post = await selectVisiblePosts(transaction, viewerId)
      .where('id', '=', postId)
      .forKeyShare()
      .executeTakeFirst();
    return post ? operation(transaction) : throwPostNotFound(postId);
  });
}
