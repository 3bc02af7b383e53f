import { useState } from 'react';

import type { CartLine } from '@avdar/domain';

export interface CartReview {
  /** Whether a line, quantity or price has changed since the buyer last reviewed the cart. */
  isRequired: boolean;
  hasChanged(line: CartLine): boolean;
  markReviewed(): void;
}

function getLineKey({ productId, qty, price }: CartLine): string {
  return JSON.stringify([productId, qty, price]);
}

/** Detects what another device, a store or a price update changes while Checkout is open. */
export function useCartReview(lines: CartLine[]): CartReview {
  const lineKeys = lines.map(getLineKey);
  const cartKey = [...lineKeys].sort().join();
  const [initialLineKeys] = useState(() => new Set(lineKeys));
  const [reviewedCartKey, setReviewedCartKey] = useState(cartKey);

  return {
    isRequired: cartKey !== reviewedCartKey,
    hasChanged: line => !initialLineKeys.has(getLineKey(line)),
    markReviewed: () => setReviewedCartKey(cartKey),
  };
}
