import type { Insertable } from 'kysely';

import type {
  Database,
  DeliveryZones,
  Products,
  Stores,
} from '@avdar/database';
import { CAPITAL_PROVINCE_CODE } from '@avdar/domain';

let sequenceNumber = 0;

/** Returns an E.164 number that this process has not returned before. */
export function generatePhone(): string {
  return `+976${55_000_000 + ++sequenceNumber}`;
}

/** Sets physical counts, given by location id. */
export async function setStock(
  database: Database,
  productId: string,
  qtyByLocation: Record<string, number>,
): Promise<void> {
  for (const [locationId, qty] of Object.entries(qtyByLocation)) {
    await database
      .insertInto('stock')
      .values({ productId, locationId, qty })
      .onConflict(conflict =>
        conflict.columns(['productId', 'locationId']).doUpdateSet({ qty }),
      )
      .execute();
  }
}

/** Inserts a product, creating its brand and category if needed, and returns its id. */
export async function insertProduct(
  database: Database,
  {
    stock = { warehouse: 100 },
    ...overrides
  }: Partial<Insertable<Products>> & { stock?: Record<string, number> } = {},
): Promise<string> {
  const id = overrides.id ?? `test-product-${++sequenceNumber}`;
  const { brandId = 'test-brand', categoryId = 'test-category' } = overrides;
  await database.transaction().execute(async transaction => {
    // Any write to these tables reloads the search index, so existing rows are left alone.
    if (
      !(await transaction
        .selectFrom('brands')
        .select('id')
        .where('id', '=', brandId)
        .executeTakeFirst())
    ) {
      await transaction
        .insertInto('brands')
        .values({ id: brandId, name: brandId })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
    if (
      !(await transaction
        .selectFrom('categories')
        .select('id')
        .where('id', '=', categoryId)
        .executeTakeFirst())
    ) {
      await transaction
        .insertInto('categories')
        .values({ id: categoryId, nameMn: categoryId })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
    await transaction
      .insertInto('products')
      .values({
        nameMn: `Бараа ${id}`,
        nameEn: `Product ${id}`,
        price: 100_000,
        warrantyMonths: 12,
        ...overrides,
        id,
        brandId,
        categoryId,
      })
      .execute();
    await setStock(transaction, id, stock);
  });
  return id;
}

/** Inserts a store in Ulaanbaatar and returns its id. */
export async function insertStore(
  database: Database,
  overrides: Partial<Insertable<Stores>> = {},
): Promise<string> {
  const id = overrides.id ?? `test-store-${++sequenceNumber}`;
  await database
    .insertInto('stores')
    .values({
      nameMn: `Салбар ${id}`,
      nameEn: `Store ${id}`,
      province: CAPITAL_PROVINCE_CODE,
      hours: '10:00–20:00',
      ...overrides,
      id,
    })
    .execute();
  return id;
}

/** Sets a delivery zone; by default Ulaanbaatar, at 10,000 and free from 500,000. */
export async function setDeliveryZone(
  database: Database,
  overrides: Partial<Insertable<DeliveryZones>> = {},
): Promise<void> {
  const zone = {
    province: CAPITAL_PROVINCE_CODE,
    fee: 10_000,
    freeOver: 500_000,
    etaDays: 1,
    ...overrides,
  };
  await database
    .insertInto('deliveryZones')
    .values(zone)
    .onConflict(conflict => conflict.column('province').doUpdateSet(zone))
    .execute();
}
