import type { Database } from '@avdar/database';
import type { Review, ReviewInput } from '@avdar/domain';

import { ApiError } from '../../http/errors';
import { runWithUserLock } from '../account/userLock';

type Eligibility =
  | { status: 'eligible'; orderId: string }
  | { status: 'not_purchased' }
  | { status: 'already_reviewed' };

export async function getReviewEligibility(
  database: Database,
  userId: string,
  productId: string,
): Promise<Eligibility> {
  // A hidden review counts, so that its author cannot publish it again.
  const review = await database
    .selectFrom('reviews')
    .select('id')
    .where(builder => builder.and({ userId, productId }))
    .executeTakeFirst();
  if (review) return { status: 'already_reviewed' };

  const order = await database
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select('orders.id')
    .where(builder => builder.and({ userId, productId }))
    .where('status', 'in', ['delivered', 'picked_up'])
    .limit(1)
    .executeTakeFirst();
  return order
    ? { status: 'eligible', orderId: order.id }
    : { status: 'not_purchased' };
}

export function createReview(
  database: Database,
  userId: string,
  productId: string,
  input: ReviewInput,
): Promise<Review> {
  return runWithUserLock(database, userId, async transaction => {
    const eligibility = await getReviewEligibility(
      transaction,
      userId,
      productId,
    );
    if (eligibility.status === 'already_reviewed') {
      throw new ApiError(
        'REVIEW_ALREADY_EXISTS',
        `the user has already reviewed product ${productId}`,
      );
    }
    if (eligibility.status === 'not_purchased') {
      throw new ApiError(
        'REVIEW_NOT_ALLOWED',
        `the user has no delivered or picked_up order of product ${productId}`,
      );
    }
    return transaction
      .insertInto('reviews')
      .values({ ...input, userId, productId, orderId: eligibility.orderId })
      .returningAll()
      .returning(builder =>
        builder
          .selectFrom('users')
          .select('displayName')
          .where('users.id', '=', userId)
          .$asScalar()
          .$notNull()
          .as('authorName'),
      )
      .executeTakeFirstOrThrow();
  });
}
