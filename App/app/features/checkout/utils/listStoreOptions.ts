import {
  type CartLine,
  getAvailableQty,
  partitionLinesBySupply,
  type Store,
} from '@avdar/domain';

export interface StoreOption {
  store: Store;
  /** The lines whose whole quantity the store does not have. */
  unsuppliedLines: CartLine[];
}

/** Lists the selected store and those with any of `lines`: the buyer's region first, then by fewest shortages. */
export function listStoreOptions(
  stores: Store[],
  lines: CartLine[],
  { region, selectedId }: { region: string; selectedId: string | null },
): StoreOption[] {
  const getRegionRank = ({ store }: StoreOption): number =>
    store.province === region ? 0 : 1;
  return stores
    .filter(
      ({ id }) =>
        id === selectedId || lines.some(line => getAvailableQty(line, id) > 0),
    )
    .map(store => ({
      store,
      unsuppliedLines: partitionLinesBySupply(lines, store.id).unsuppliedLines,
    }))
    .sort(
      (first, second) =>
        getRegionRank(first) - getRegionRank(second) ||
        first.unsuppliedLines.length - second.unsuppliedLines.length,
    );
}
