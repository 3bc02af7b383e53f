import { useState } from 'react';

import type { CartLine } from '@avdar/domain';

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
export function useCartReview(lines: CartLine[]): CartReview {
  const [initialLines, setInitialLines] = useState(lines);
  // Checkout may open before the cart has loaded.
  if (initialLines.length === 0 && lines.length > 0) setInitialLines(lines);
  const [reviewedLines, setReviewedLines] = useState<CartLine[]>();
  const initialLineKeys = new Set(initialLines.map(getLineKey));
  const productIds = new Set(lines.map(line => line.productId));

  return {
    isRequired: getCartKey(lines) !== getCartKey(reviewedLines ?? initialLines),
    removedLines: initialLines.filter(line => !productIds.has(line.productId)),
    hasChanged: line => !initialLineKeys.has(getLineKey(line)),
    markReviewed: () => setReviewedLines(lines),
  };
}
