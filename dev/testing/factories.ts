import type { Insertable } from 'kysely';

import type {
  Brands,
  Categories,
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

/** Inserts a user with a new phone number and no session. */
export function insertUser(
  database: Database,
): Promise<{ id: string; phone: string }> {
  return database
    .insertInto('users')
    .values({ phone: generatePhone() })
    .returning(['id', 'phone'])
    .executeTakeFirstOrThrow();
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

/** Reads first, because even an INSERT that adds no row to these tables makes the server reread them. */
async function insertIfAbsent(
  database: Database,
  table: 'brands' | 'categories',
  row: Insertable<Brands> | Insertable<Categories>,
): Promise<void> {
  const existingRow = await database
    .selectFrom(table)
    .select('id')
    .where('id', '=', row.id)
    .executeTakeFirst();
  if (existingRow) return;
  await database
    .insertInto(table)
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .execute();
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
    await insertIfAbsent(transaction, 'brands', { id: brandId, name: brandId });
    await insertIfAbsent(transaction, 'categories', {
      id: categoryId,
      nameMn: categoryId,
    });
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
