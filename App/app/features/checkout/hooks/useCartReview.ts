import { useState } from 'react';

import type { CartLine } from '@avdar/domain';

import type { DisplayedCart } from '@app/features/cart';

export interface CartReview {
  /** Whether a line, quantity or price has changed since the buyer last reviewed the cart. */
  isRequired: boolean;
  removedLines: CartLine[];
  hasChanged(line: CartLine): boolean;
  markReviewed(): void;
}

function getLineKey({ productId, qty, price }: CartLine): string {
  return JSON.stringify([productId, qty, price]);
}

function getCartKey(lines: CartLine[]): string {
  return lines.map(getLineKey).sort().join();
}

/** Detects what a sign-in, another device, a store or a price update changes while Checkout is open. */
export function useCartReview({
  lines,
  isLoading,
  error,
}: DisplayedCart): CartReview {
  const [initialLines, setInitialLines] = useState(lines);
  const [reviewedLines, setReviewedLines] = useState<CartLine[]>();
  // The comparison starts when the cart gets its first lines, and again after it was emptied.
  const isRestarting =
    initialLines.length === 0
      ? lines.length > 0
      : lines.length === 0 && !isLoading && !error;
  if (isRestarting) {
    setInitialLines(lines);
    setReviewedLines(undefined);
  }
  const initialLineKeys = new Set(initialLines.map(getLineKey));
  const productIds = new Set(lines.map(line => line.productId));

  return {
    isRequired: getCartKey(lines) !== getCartKey(reviewedLines ?? initialLines),
    removedLines: initialLines.filter(line => !productIds.has(line.productId)),
    hasChanged: line => !initialLineKeys.has(getLineKey(line)),
    markReviewed: () => setReviewedLines(lines),
  };
}
