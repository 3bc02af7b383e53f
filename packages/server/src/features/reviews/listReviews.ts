import { sql } from 'kysely';
import * as z from 'zod';

import type { Database } from '@avdar/database';
import {
  type PageQuery,
  type ReviewPage,
  timestampSchema,
  uuidSchema,
} from '@avdar/domain';

import { createPage, decodeCursor } from '../../http/cursor';
import { ApiError } from '../../http/errors';

const cursorSchema = z.tuple([timestampSchema, uuidSchema]);

/** Lists a product's visible reviews, newest first. */
export async function listReviews(
  database: Database,
  productId: string,
  { limit, cursor }: PageQuery,
): Promise<ReviewPage> {
  const lastSortKey = cursor ? decodeCursor(cursor, cursorSchema) : [];
  const rating = await database
    .selectFrom('products')
    .select(['ratingAvg', 'ratingCount'])
    .where('id', '=', productId)
    .executeTakeFirstOrThrow(
      () => new ApiError('NOT_FOUND', `product ${productId} does not exist`),
    );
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
    .$if(lastSortKey.length > 0, query =>
      query.where(
        sql<boolean>`(reviews.created_at, reviews.id) < (${sql.join(lastSortKey)})`,
      ),
    )
    .orderBy('reviews.createdAt', 'desc')
    .orderBy('reviews.id', 'desc')
    .limit(limit + 1)
    .execute();
  return {
    ...rating,
    ...createPage(rows, limit, row => [row.createdAt, row.id]),
  };
}
