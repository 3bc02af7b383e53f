import {
  CAPITAL_PROVINCE_CODE,
  type StockLevel,
  WAREHOUSE_ID,
} from '@avdar/domain';

import type { Random } from '../random';
import type { DemoProduct } from './generateProduct';
import { STORES } from './locations';

export interface DemoStock extends StockLevel {
  productId: string;
}

const SOLD_OUT_FRACTION = 0.04;
const STORES_ONLY_FRACTION = 0.08;
const LOW_STOCK_FRACTION = 0.1;

/** A promoted product is in stock at every location. */
export function generateStock(
  { id: productId, promoted }: DemoProduct,
  random: Random,
): DemoStock[] {
  const isSampled = (fraction: number): boolean =>
    !promoted && random.nextFloat() < fraction;
  const createRow = (
    locationId: string,
    minQty: number,
    maxQty: number,
  ): DemoStock => ({
    productId,
    locationId,
    qty: random.nextInteger(minQty, maxQty),
  });

  if (isSampled(SOLD_OUT_FRACTION)) return [createRow(WAREHOUSE_ID, 0, 0)];
  const storeRows = STORES.filter(
    ({ province }) =>
      !isSampled(province === CAPITAL_PROVINCE_CODE ? 0.55 : 0.85),
  ).map(({ id }) => createRow(id, promoted ? 6 : 1, 12));
  if (isSampled(STORES_ONLY_FRACTION))
    return [createRow(WAREHOUSE_ID, 0, 0), ...storeRows];
  if (isSampled(LOW_STOCK_FRACTION))
    return [createRow(WAREHOUSE_ID, 1, 3), ...storeRows];
  return [createRow(WAREHOUSE_ID, promoted ? 60 : 10, 120), ...storeRows];
}
