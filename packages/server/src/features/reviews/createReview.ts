import type { Database } from '@avdar/database';
import type { Review, ReviewInput } from '@avdar/domain';

import { ApiError } from '../../http/errors';
import { runWithUserLock } from '../account/userLock';
import { getReviewEligibility } from './eligibility';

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
