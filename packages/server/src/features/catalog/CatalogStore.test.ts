import { afterEach, beforeEach, expect, test } from 'vitest';

import {
  createTestDatabase,
  insertProduct,
  setStock,
} from '@avdar/dev/testing/index';

import { searchProducts } from '../search/results/searchProducts';
import { CatalogStore, STEP_SIZE } from './CatalogStore';

const PRODUCT_COUNT = STEP_SIZE + 500;

let testDatabase;
let store;
beforeEach(async () => {
  testDatabase = await createTestDatabase();
  await insertProduct(testDatabase.database, { id: 'p1', nameMn: 'quasar' });
  await testDatabase.query(
    `INSERT INTO products (id, name_mn, brand_id, category_id, price)
     SELECT 'p' || number, 'quasar', 'test-brand', 'test-category', 500 FROM generate_series(2, $1) AS number`,
    [PRODUCT_COUNT],
  );
  store = await CatalogStore.load(
    testDatabase.database,
    new AbortController().signal,
  );
});
afterEach(() => testDatabase.drop());

const countResults = query =>
  JSON.parse(searchProducts(store.index, query).toString()).totalCount;

async function applyBulkChange(statement) {
  await testDatabase.query(statement);
  await store.markStaleProducts();
  while (store.hasStaleProducts()) await store.reloadStaleProducts();
}

test('a bulk reload reads only the products whose row or stock changed', async () => {
  const unchangedProduct = store.products.get('p5');
  await setStock(testDatabase.database, 'p2', { warehouse: 1 });
  await applyBulkChange(
    `UPDATE products SET price = 7 WHERE id = 'p3'; DELETE FROM products WHERE id = 'p4'`,
  );

  expect([{}, { inStock: true }, { maxPrice: 7 }].map(countResults)).toEqual([
    PRODUCT_COUNT - 1,
    2,
    1,
  ]);
  expect(store.products.get('p5')).toBe(unchangedProduct);
});

test('the revision increases only when a stock change alters availability', async () => {
  const increments = [];
  for (const qty of [5, 4, 0]) {
    const { revision } = store;
    await setStock(testDatabase.database, 'p2', { warehouse: qty });
    await store.reloadProducts(['p2']);
    increments.push(store.revision - revision);
  }

  expect(increments).toEqual([1, 0, 1]);
});

test('changes between compaction steps are searchable at once, and after the swap', async () => {
  for (const name of ['pulsar', 'nebula'])
    await applyBulkChange(`UPDATE products SET name_mn = '${name}'`);
  const fragmentedIndex = store.index;
  await store.compactIndex();
  await testDatabase.query(
    `UPDATE products SET name_mn = 'comet' WHERE id IN ('p2', 'p1200'); DELETE FROM products WHERE id IN ('p3', 'p1300')`,
  );
  await store.reloadProducts(['p2', 'p3', 'p1200', 'p1300']);

  const queries = [{ q: 'comet' }, { q: 'nebula' }];
  const expectedCounts = [2, PRODUCT_COUNT - 4];
  expect(store.index).toBe(fragmentedIndex);
  expect(queries.map(countResults)).toEqual(expectedCounts);
  while (store.needsCompaction()) await store.compactIndex();
  expect(store.index.vocabulary.wordsByText.has('pulsar')).toBe(false);
  expect(queries.map(countResults)).toEqual(expectedCounts);
});
