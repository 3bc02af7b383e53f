import { sql } from 'kysely';

import type { Database } from '@avdar/database';
import {
  type DeliveryZone,
  type StockLevel,
  type Store,
  WAREHOUSE_ID,
} from '@avdar/domain';

export async function listStores(database: Database): Promise<Store[]> {
  const rows = await database
    .selectFrom('stores')
    .selectAll()
    .where('active', '=', true)
    .orderBy('id')
    .execute();
  return rows.map(row => ({
    id: row.id,
    name: { mn: row.nameMn, en: row.nameEn },
    province: row.province,
    address: { mn: row.addressMn, en: row.addressEn },
    lat: row.lat,
    lng: row.lng,
    hours: row.hours,
  }));
}

export function listDeliveryZones(database: Database): Promise<DeliveryZone[]> {
  return database
    .selectFrom('deliveryZones')
    .selectAll()
    .orderBy('province')
    .execute();
}

/** Lists the warehouse and then every active store, or nothing if the product does not exist. */
export async function listStockLevels(
  database: Database,
  productId: string,
): Promise<StockLevel[]> {
  const { rows } = await sql<StockLevel>`
    SELECT locations.id AS location_id, coalesce(available_stock.qty, 0) AS qty
    FROM products
    CROSS JOIN (SELECT id FROM stores WHERE active UNION ALL SELECT ${WAREHOUSE_ID}::catalog_key) AS locations
    LEFT JOIN available_stock ON product_id = products.id AND location_id = locations.id
    WHERE products.id = ${productId}
    ORDER BY locations.id <> ${WAREHOUSE_ID}, locations.id
  `.execute(database);
  return rows;
}
