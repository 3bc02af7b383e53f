import type { Database } from '@avdar/database';
import { MAX_WISHLIST_SIZE, type WishlistItem } from '@avdar/domain';

import { ApiError, createProductNotFoundError } from '../../http/errors';
import { runWithUserLock } from '../account/userLock';

export function listWishlistItems(
  database: Database,
  userId: string,
): Promise<Omit<WishlistItem, 'product'>[]> {
  return database
    .selectFrom('wishlistItems')
    .select(['productId', 'addedAt'])
    .where('userId', '=', userId)
    .orderBy('addedAt', 'desc')
    .orderBy('productId')
    .execute();
}

export function addWishlistItem(
  database: Database,
  userId: string,
  productId: string,
): Promise<void> {
  return runWithUserLock(database, userId, async transaction => {
    const items = await listWishlistItems(transaction, userId);
    if (items.some(item => item.productId === productId)) return;
    if (items.length >= MAX_WISHLIST_SIZE) {
      throw new ApiError(
        'WISHLIST_LIMIT_REACHED',
        `a wishlist holds at most ${MAX_WISHLIST_SIZE} products`,
        {
          maxCount: MAX_WISHLIST_SIZE,
        },
      );
    }
    await transaction
      .insertInto('wishlistItems')
      .columns(['userId', 'productId'])
      .expression(builder =>
        builder
          .selectFrom('products')
          .select([builder.val(userId).as('userId'), 'id'])
          .where('id', '=', productId),
      )
      .returning('productId')
      .executeTakeFirstOrThrow(() => createProductNotFoundError(productId));
  });
}

export async function removeWishlistItem(
  database: Database,
  userId: string,
  productId: string,
): Promise<void> {
  await database
    .deleteFrom('wishlistItems')
    .where(builder => builder.and({ userId, productId }))
    .execute();
}
