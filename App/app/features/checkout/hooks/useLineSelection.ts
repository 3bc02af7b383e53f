import { useEffect, useEffectEvent } from 'react';

import { type CartLine, partitionLinesBySupply } from '@avdar/domain';

import { useAppDispatch, useAppSelector } from '@app/redux';

import { selectionChanged, selectSelection } from '../slice';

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
  const dispatch = useAppDispatch();
  const { exclusion } = useAppSelector(selectSelection);
  const isExcluded = (line: CartLine): boolean =>
    exclusion?.locationId === locationId &&
    exclusion.productIds.includes(line.productId);

  // The choice is stored for a retry of the payment, but must not outlast the shortage.
  const pruneExclusion = useEffectEvent(() => {
    if (!exclusion?.locationId) return;
    const productIds = partitionLinesBySupply(lines, exclusion.locationId)
      .unsuppliedLines.map(line => line.productId)
      .filter(productId => exclusion.productIds.includes(productId));
    dispatch(selectionChanged({ exclusion: { ...exclusion, productIds } }));
  });
  useEffect(() => pruneExclusion(), []);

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
    keepUnsuppliedLines() {
      const productIds = [...keptLines, ...unsuppliedLines].map(
        line => line.productId,
      );
      dispatch(selectionChanged({ exclusion: { locationId, productIds } }));
    },
    orderAllLines: () => dispatch(selectionChanged({ exclusion: undefined })),
  };
}
