import { sql } from 'kysely';

import type { Database } from '@avdar/database';
import { type PageQuery, type ReviewPage, uuidSchema } from '@avdar/domain';

import { createProductNotFoundError } from '../../http/errors';
import { createTimeOrderedPage, isBeforeCursor } from '../../http/timeCursor';

/** Lists a product's visible reviews, newest first. */
export async function listReviews(
  database: Database,
  productId: string,
  { limit, cursor }: PageQuery,
): Promise<ReviewPage> {
  const cursorCondition = isBeforeCursor(
    sql`(reviews.created_at, reviews.id)`,
    uuidSchema,
    cursor,
  );
  const rating = await database
    .selectFrom('products')
    .select(['ratingAvg', 'ratingCount'])
    .where('id', '=', productId)
    .executeTakeFirstOrThrow(() => createProductNotFoundError(productId));
  if (rating.ratingCount === 0)
    return { ...rating, items: [], nextCursor: null };

  const rows = await database
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.userId')
    .select([
      'reviews.id',
      'productId',
      'displayName as authorName',
      'stars',
      'text',
      'reviews.createdAt',
    ])
    .where('productId', '=', productId)
    .where('hidden', '=', false)
    .where(cursorCondition)
    .orderBy('reviews.createdAt', 'desc')
    .orderBy('reviews.id', 'desc')
    .limit(limit + 1)
    .execute();
  return {
    ...rating,
    ...createTimeOrderedPage(rows, limit, row => [row.createdAt, row.id]),
  };
}
