import { useState } from 'react';

import { type CartLine, partitionLinesBySupply } from '@avdar/domain';

export interface LineSelection {
  orderedLines: CartLine[];
  /** The lines left in the cart for a later order. */
  keptLines: CartLine[];
  /** The ordered lines that the location cannot supply. */
  unsuppliedLines: CartLine[];
  keepUnsuppliedLines(): void;
  orderAllLines(): void;
}

export function useLineSelection(
  lines: CartLine[],
  locationId: string | null,
): LineSelection {
  // Another location has other shortages, so the choice applies only to the one it was made for.
  const [exclusion, setExclusion] = useState<{
    locationId: string | null;
    productIds: Set<string>;
  } | null>(null);
  const isExcluded = (line: CartLine): boolean =>
    exclusion?.locationId === locationId &&
    exclusion.productIds.has(line.productId);

  const hasRemainder = !lines.every(isExcluded);
  const keptLines = hasRemainder ? lines.filter(isExcluded) : [];
  const orderedLines = hasRemainder
    ? lines.filter(line => !isExcluded(line))
    : lines;
  const unsuppliedLines = locationId
    ? partitionLinesBySupply(orderedLines, locationId).unsuppliedLines
    : [];

  return {
    orderedLines,
    keptLines,
    unsuppliedLines,
    keepUnsuppliedLines: () =>
      setExclusion({
        locationId,
        productIds: new Set(
          [...keptLines, ...unsuppliedLines].map(line => line.productId),
        ),
      }),
    orderAllLines: () => setExclusion(null),
  };
}
