import { WAREHOUSE_ID } from '../catalog/store';
import type { CartLine } from './cart';

type StockedLine = Pick<CartLine, 'qty' | 'stock'>;

/** `locationId` is `WAREHOUSE_ID` for delivery, or the pickup store's id. */
export function getAvailableQty(line: StockedLine, locationId: string): number {
  const qty = line.stock[locationId];
  // A store id such as "constructor" would otherwise read from the prototype.
  return typeof qty === 'number' ? qty : 0;
}

/** The largest quantity that one order can take, since an order has one location. */
export function getMaxAvailableQty(line: StockedLine): number {
  return Math.max(0, ...Object.values(line.stock));
}

export function canSupplyLine(line: StockedLine, locationId: string): boolean {
  return getAvailableQty(line, locationId) >= line.qty;
}

/** Splits `lines` by whether `locationId` holds their whole quantity. */
export function partitionLinesBySupply<Line extends StockedLine>(
  lines: Line[],
  locationId: string,
): { suppliedLines: Line[]; unsuppliedLines: Line[] } {
  return {
    suppliedLines: lines.filter(line => canSupplyLine(line, locationId)),
    unsuppliedLines: lines.filter(line => !canSupplyLine(line, locationId)),
  };
}

/** The stores that can each supply all of `lines`. */
export function findPickupStoreIds(lines: StockedLine[]): string[] {
  return Object.keys(lines[0]?.stock ?? {}).filter(
    locationId =>
      locationId !== WAREHOUSE_ID &&
      lines.every(line => canSupplyLine(line, locationId)),
  );
}
