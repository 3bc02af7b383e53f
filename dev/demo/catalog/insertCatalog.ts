import { chunk } from 'es-toolkit/array';
import type { InsertObject } from 'kysely';

import type { Database, DB } from '@avdar/database';

import type { DemoCatalog } from './generateCatalog';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 4000;

/** A row that already exists, such as a default specification, is left as it is. */
export async function insertCatalog(
  database: Database,
  catalog: DemoCatalog,
): Promise<void> {
  async function insertRows<Table extends keyof DB>(
    table: Table,
    rows: InsertObject<DB, Table>[],
  ): Promise<void> {
    for (const batch of chunk(rows, BATCH_SIZE)) {
      await database
        .insertInto(table)
        .values(batch)
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
  }

  await insertRows('brands', catalog.brands);
  await insertRows('categories', catalog.categories);
  await insertRows('specDefinitions', catalog.specDefinitions);
  await insertRows('specValues', catalog.specValues);
  await insertRows('stores', catalog.stores);
  await insertRows('deliveryZones', catalog.deliveryZones);
  await insertRows('products', catalog.products);
  await insertRows('stock', catalog.stock);
}
