import type { Database } from '@avdar/database';

import { generateCatalog } from './catalog/generateCatalog';
import { insertCatalog } from './catalog/insertCatalog';
import { seedDemoCustomer } from './customers/seedDemoCustomer';
import { seedUsers } from './customers/seedUsers';
import { seedFeed } from './feed/seedFeed';
import { backdateOrders } from './orders/backdateOrders';
import { seedReviewerOrders } from './orders/seedReviewerOrders';
import { createRandom } from './random';

export const DEMO_CATALOG_OPTIONS = { productCount: 5200, seed: 1 };

/** Fills an empty database in one transaction, so an interrupted start leaves it empty. */
export async function seedDemoData({
  database,
  mediaDirectory,
}: {
  database: Database;
  mediaDirectory: string;
}): Promise<void> {
  const catalog = generateCatalog(DEMO_CATALOG_OPTIONS);
  const random = createRandom(DEMO_CATALOG_OPTIONS.seed);
  await database.transaction().execute(async transaction => {
    await insertCatalog(transaction, catalog);
    const users = await seedUsers(transaction);
    await seedReviewerOrders(transaction, users.reviewerIds);
    await seedDemoCustomer(transaction, users.demoCustomerId, catalog);
    await backdateOrders(transaction);
    await seedFeed(transaction, mediaDirectory, users, random);
  });
}
