import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  createTestDatabase,
  insertStore,
  startTestServer,
} from '@avdar/dev/testing/index';
import { formatProductQuery } from '@avdar/dev/testing/productQuery';

let server;
beforeAll(async () => {
  const testDatabase = await createTestDatabase();
  await insertStore(testDatabase.database, { id: 'open' });
  await insertStore(testDatabase.database, { id: 'closed', active: false });
  await testDatabase.query(`
    SELECT setseed(0.5);
    CREATE FUNCTION pg_temp.pick_item(VARIADIC items anyarray) RETURNS anyelement
      LANGUAGE sql AS 'SELECT items[1 + floor(random() * cardinality(items))]';
    INSERT INTO brands VALUES ('b1', 'Altai'), ('b2', 'Orkhon'), ('b3', 'Selenge'), ('b4', 'Unused');
    INSERT INTO categories (id, parent_id, name_mn) VALUES
      ('root', NULL, 'Root'), ('child', 'root', 'Branch'), ('leaf', 'child', 'Leaf'), ('other', NULL, 'Other');
    INSERT INTO products (id, name_mn, brand_id, category_id, price, specs, rating_avg, rating_count, active)
    SELECT 'p' || number,
      pg_temp.pick_item('alpha'::text, 'omega') || pg_temp.pick_item(' quartz'::text, ' zircon', ''),
      pg_temp.pick_item('b1'::text, 'b2', 'b3'), pg_temp.pick_item('root'::text, 'child', 'leaf', 'other'),
      pg_temp.pick_item(100, 200, 300, 400, 500),
      jsonb_strip_nulls(jsonb_build_object(
        'color', pg_temp.pick_item('Хар'::text, 'Бор', 'Улаан', NULL),
        'width', pg_temp.pick_item(90, 120, 160, 1000, NULL) || ' cm')),
      pg_temp.pick_item(0.0, 3.5, 4.33, 4.34, 5.0), pg_temp.pick_item(1, 2, 30), random() < 0.9
    FROM generate_series(1, 240) AS number;
    INSERT INTO stock (product_id, location_id, qty, reserved_qty)
    SELECT id, location_id, pg_temp.pick_item(0, 1, 2), pg_temp.pick_item(0, 1)
    FROM products, unnest('{warehouse,open,closed}'::text[]) AS location_id`);
  server = await startTestServer({ testDatabase });
});
afterAll(() => server.close());

const SORT_COLUMNS = {
  price_asc: 'price',
  price_desc: 'price DESC',
  rating: 'rating_avg DESC, rating_count DESC',
};

function selectProducts({
  q,
  category,
  brands,
  minPrice,
  maxPrice,
  specs,
  inStock,
  storeId,
  sort,
}) {
  return server.query(
    `WITH RECURSIVE subtree AS (
       SELECT id FROM categories WHERE id = $2::text
       UNION SELECT categories.id FROM categories JOIN subtree ON parent_id = subtree.id
     )
     SELECT id, brand_id, category_id, price, rating_avg AS "ratingAvg", rating_count AS "ratingCount",
       specs->>'color' AS color, specs->>'width' AS width, locations <> '{}' AS is_in_stock
     FROM products,
       LATERAL (SELECT ARRAY(SELECT location_id::text FROM available_stock WHERE product_id = id AND qty > 0) AS locations) AS stocked,
       LATERAL (SELECT split_part(specs->>'width', ' ', 1)::int AS width_cm) AS parsed
     WHERE active
       AND ($1::text IS NULL OR string_to_array(name_mn, ' ') @> string_to_array($1, ' '))
       AND ($2 IS NULL OR category_id IN (SELECT id FROM subtree))
       AND ($3::text[] IS NULL OR brand_id = ANY($3))
       AND ($4::int IS NULL OR price >= $4) AND ($5::int IS NULL OR price <= $5)
       AND ($6::text[] IS NULL OR specs->>'color' = ANY($6))
       AND ($7::int IS NULL OR width_cm >= $7) AND ($8::int IS NULL OR width_cm <= $8)
       AND ($9::boolean IS NOT TRUE OR locations <> '{}')
       AND ($10::text IS NULL OR $10 = ANY(locations))
     ORDER BY ${SORT_COLUMNS[sort] ?? 'id'}`,
    [
      q,
      category,
      brands,
      minPrice,
      maxPrice,
      specs.color?.values,
      specs.width?.min,
      specs.width?.max,
      inStock,
      storeId,
    ],
  );
}

async function fetchPages(query) {
  const pages = [];
  do {
    const cursor = pages.at(-1)?.nextCursor;
    pages.push(
      (
        await server.api.get(
          `/products?${formatProductQuery({ ...query, cursor })}`,
        )
      ).body,
    );
  } while (pages.at(-1).nextCursor);
  return pages;
}

function countByColumn(rows, column) {
  const counts = {};
  for (const { [column]: value } of rows)
    if (value) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

const getFacetCounts = (values = []) =>
  Object.fromEntries(
    values
      .filter(({ count }) => count > 0)
      .map(({ value, count }) => [value, count]),
  );

/** Absent two times in three, so that most queries keep some results. */
const makeOptional = arbitrary =>
  fc.oneof(fc.constant(undefined), fc.constant(undefined), arbitrary);
const widthBound = makeOptional(fc.constantFrom(90, 100, 160));

const queryArbitrary = fc.record({
  q: makeOptional(fc.constantFrom('alpha', 'zircon', 'omega quartz')),
  category: makeOptional(fc.constantFrom('root', 'child', 'leaf', 'other')),
  brands: makeOptional(fc.subarray(['b1', 'b2', 'b3', 'b4'], { minLength: 1 })),
  minPrice: makeOptional(fc.constantFrom(0, 200, 250)),
  maxPrice: makeOptional(fc.constantFrom(200, 400, 450)),
  specs: fc.record({
    color: fc.record({
      values: makeOptional(
        fc.subarray(['Хар', 'Бор', 'Шар'], { minLength: 1 }),
      ),
    }),
    width: fc.record({ min: widthBound, max: widthBound }),
  }),
  inStock: makeOptional(fc.boolean()),
  storeId: makeOptional(fc.constantFrom('open', 'open', 'warehouse', 'closed')),
  sort: fc.constantFrom('relevance', ...Object.keys(SORT_COLUMNS)),
  limit: fc.integer({ min: 5, max: 60 }),
});

test('filters, facet counts, sorting and paging agree with plain SQL', async () => {
  await fc.assert(
    fc.asyncProperty(queryArbitrary, async query => {
      const rows = await selectProducts(query);
      const pages = await fetchPages(query);
      const items = pages.flatMap(page => page.items);
      const { facets, totalCount } = pages.at(-1);

      expect(totalCount).toBe(rows.length);
      expect(items.map(item => item.id).sort()).toEqual(
        rows.map(row => row.id).sort(),
      );
      if (query.sort !== 'relevance') {
        const getSortKey = item =>
          query.sort === 'rating'
            ? [item.ratingAvg, item.ratingCount]
            : item.price;
        expect(items.map(getSortKey)).toEqual(rows.map(getSortKey));
      }

      expect(facets.inStockCount).toBe(
        rows.filter(row => row.is_in_stock).length,
      );
      expect(getFacetCounts(facets.categories)).toEqual(
        countByColumn(rows, 'category_id'),
      );
      expect(getFacetCounts(facets.brands)).toEqual(
        countByColumn(
          await selectProducts({ ...query, brands: null }),
          'brand_id',
        ),
      );
      const prices = (
        await selectProducts({ ...query, minPrice: null, maxPrice: null })
      ).map(row => row.price);
      expect(facets.price).toEqual(
        prices.length > 0
          ? { min: Math.min(...prices), max: Math.max(...prices) }
          : null,
      );
      for (const key of ['color', 'width']) {
        const facetRows = await selectProducts({
          ...query,
          specs: { ...query.specs, [key]: undefined },
        });
        expect(
          getFacetCounts(facets.specs.find(facet => facet.key === key)?.values),
        ).toEqual(countByColumn(facetRows, key));
      }
    }),
    { seed: 7, numRuns: 150 },
  );
});
