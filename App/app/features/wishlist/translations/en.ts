import type mn from './mn';

export default {
  add: 'Add to wishlist',
  remove: 'Remove from wishlist',
  moveToCart: 'Move to cart',
  added: 'Added to your cart',
  moved: 'Moved to your cart',
  viewCart: 'View cart',
  removed: 'Removed from your wishlist',
  emptyTitle: 'Your wishlist is empty',
  emptyMessage: 'Tap the heart on a product to keep it here.',
  browse: 'Browse products',
  errors: {
    WISHLIST_LIMIT_REACHED:
      'Your wishlist holds up to {{maxCount}} products. Remove one first.',
  },
} satisfies typeof mn;
