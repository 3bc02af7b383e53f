import type { StockLevel, Store } from '@avdar/domain';

export function getStockQty(stock: StockLevel[], locationId: string): number {
  return stock.find(level => level.locationId === locationId)?.qty ?? 0;
}

/** Puts the stores of `region` first, and within each group those that have stock. */
export function sortStores(
  stores: Store[],
  region: string,
  stock: StockLevel[] = [],
): Store[] {
  const getRank = (store: Store): number =>
    (store.province === region ? 0 : 2) +
    (getStockQty(stock, store.id) > 0 ? 0 : 1);
  return [...stores].sort((first, second) => getRank(first) - getRank(second));
}
