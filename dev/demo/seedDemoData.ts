import type { Database } from '@avdar/database';

import { generateCatalog } from './catalog/generateCatalog';
import { insertCatalog } from './catalog/insertCatalog';

export const DEMO_CATALOG_OPTIONS = { productCount: 5200, seed: 1 };

/** Fills an empty database in one transaction, so an interrupted start leaves it empty. */
export async function seedDemoData({
  database,
}: {
  database: Database;
  mediaDirectory: string;
}): Promise<void> {
  await database.transaction().execute(async transaction => {
    await insertCatalog(transaction, generateCatalog(DEMO_CATALOG_OPTIONS));
  });
}
