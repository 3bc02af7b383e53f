import fc from 'fast-check';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';

import { migrateDatabase } from '@avdar/database';
import { createTestDatabase } from '@avdar/dev/testing/index';
import { formatProductQuery } from '@avdar/dev/testing/productQuery';
import {
  fetchSuggestions,
  SMALL_CATALOG,
  startSmallCatalogServer,
} from '@avdar/dev/testing/smallCatalog';
import {
  MAX_QUERY_LENGTH,
  MAX_SPEC_FILTERS,
  productPageSchema,
} from '@avdar/domain';

let server;
beforeAll(async () => {
  server = await startSmallCatalogServer(await createTestDatabase());
});
afterAll(() => server.close());

async function searchProducts(query, { api } = server) {
  const { body } = await api.get(`/products?${formatProductQuery(query)}`);
  return productPageSchema.parse(body);
}
const searchIds = async q =>
  (await searchProducts({ q })).items.map(item => item.id);

describe('matching', () => {
  test.each([
    'WV-9496MG',
    'wv9496mg',
    'wv 9496',
    '9496mg',
    'wv-9496m',
    'wv-9496мг',
  ])('the model code "%s" finds its product first', async query =>
    expect((await searchIds(query))[0]).toBe('tv-55'),
  );

  test.each([
    ['HD9252/90', 'fryer'],
    ['hd9252', 'fryer'],
    ['hd925290', 'fryer'],
    ['ecam22110b', 'coffee-maker'],
  ])(
    '"%s" finds a model code with several digit groups',
    async (query, expectedId) =>
      expect(await searchIds(query)).toEqual([expectedId]),
  );

  test.each(['55 inch', '55"', '55 инч', '55inch tv', '55 инчийн зурагт'])(
    '"%s" finds that size only, in stock first',
    async query => {
      const { items, fullMatchCount } = await searchProducts({
        q: query,
        category: 'tv',
      });
      expect([items.map(item => item.id), fullMatchCount]).toEqual([
        ['tv-55', 'tv-55-sold-out'],
        2,
      ]);
    },
  );

  test.each(['256gb', '256 GB', '256гб'])(
    'the unit spelling "%s" is equal to the others',
    async query => {
      expect(await searchIds(query)).toEqual(['phone-256']);
    },
  );

  test('digits are never fuzzy', async () => {
    expect(await searchIds('9498')).toEqual([]);
    expect(await searchIds('25')).toEqual([]);
  });

  test('edit distance counts Cyrillic letters, and an exact match is not corrected', async () => {
    expect(await searchProducts({ q: 'сэмс' })).toMatchObject({
      correctedQuery: 'сэнс',
      items: [{ id: 'fan' }],
    });
    expect(await searchProducts({ q: 'сэнж' })).toMatchObject({
      correctedQuery: null,
      items: [{ id: 'near-fan' }],
    });
  });

  test('an exact match ranks above a folded one', async () => {
    expect(await searchIds('ус')).toEqual(['water', 'hair']);
    expect(await searchIds('үс')).toEqual(['hair']);
  });

  test('a specification is searchable in both languages, and a feature by its name', async () => {
    expect(await searchIds('black')).toEqual(['tv-55', 'tv-55-sold-out']);
    expect(await searchIds('хар')).toEqual(['tv-55', 'tv-55-sold-out']);
    expect(await searchIds('wifi')).toEqual(['tv-55']);
  });

  test('a brand does not match the same letters in a model code', async () => {
    expect(await searchIds('lg')).toEqual(['tv-100']);
  });

  test('the letters of a model code may spell a brand', async () => {
    expect((await searchIds('lg 7310xy'))[0]).toBe('near-fan');
  });

  test('a product id and the name of a department are found', async () => {
    expect(await searchIds('near-fan')).toEqual(['near-fan']);
    expect(await searchIds('Video & audio')).toHaveLength(4);
  });

  test('the response names a converted layout and a dropped word', async () => {
    expect(await searchProducts({ q: 'm-l-.npkj хямдхан' })).toMatchObject({
      correctedQuery: 'телевизор',
      droppedWords: ['хямдхан'],
      totalCount: 5,
    });
  });
});

describe('ranking', () => {
  test.each([
    ['телевизор', 'stand'],
    ['tv', 'stand'],
    ['гар утас', 'case'],
    ['iphone', 'case'],
  ])(
    '"%s" lists the products before the accessory',
    async (query, accessoryId) => {
      const ids = await searchIds(query);
      expect([ids.length > 1, ids.at(-1)]).toEqual([true, accessoryId]);
    },
  );

  test('partial matches also list the products before the accessory', async () => {
    const ids = await searchIds('velvet iphone');
    expect(ids.slice(-3)).toEqual([
      expect.stringMatching(/^phone/),
      expect.stringMatching(/^phone/),
      'case',
    ]);
  });

  test('a digit matches its number word', async () => {
    const { items, fullMatchCount } = await searchProducts({
      q: '3 хаалгатай шкаф',
    });
    expect([items[0].id, fullMatchCount]).toEqual(['wardrobe-3', 1]);
  });

  test('the last noun before a preposition is the product type', async () => {
    expect((await searchIds('desk chair'))[0]).toBe('oak-chair');
    expect((await searchIds('desk with chair'))[0]).toBe('pine-desk');
  });

  test('adjacent words rank first, and partial matches follow the full ones in every order', async () => {
    expect((await searchIds('oak writing desk')).slice(0, 3)).toEqual([
      'oak-desk',
      'scattered-desk',
      'oak-chair',
    ]);
    const { items, fullMatchCount, totalCount } = await searchProducts({
      q: 'oak writing desk',
      sort: 'price_desc',
    });
    expect([fullMatchCount, totalCount]).toEqual([2, 4]);
    expect(
      items
        .slice(0, 2)
        .map(item => item.id)
        .sort(),
    ).toEqual(['oak-desk', 'scattered-desk']);
  });

  test('a rare word outweighs a common one', async () => {
    expect((await searchIds('oak velvet'))[0]).toBe('velvet-chair');
  });
});

describe('facets', () => {
  const getCounts = values =>
    values.map(({ value, count }) => `${value}: ${count}`);

  test('other brands keep their counts, and a selected value stays listed at count 0', async () => {
    const { facets, totalCount } = await searchProducts({
      category: 'media',
      brands: ['sony,Apple'],
      specs: { color: { values: ['Black', 'White', 'Red'] } },
    });
    expect(totalCount).toBe(1);
    expect(getCounts(facets.brands)).toEqual([
      'Samsung: 2',
      'Sony: 1',
      'Apple: 0',
    ]);
    expect(
      getCounts(facets.specs.find(({ key }) => key === 'color').values),
    ).toEqual(['Хар: 1', 'Улаан: 0', 'Цагаан: 0']);
  });

  test('spellings of a size merge, and sizes sort numerically', async () => {
    const [facet] = (await searchProducts({ category: 'Televisions' })).facets
      .specs;
    expect(facet).toMatchObject({
      label: { en: 'Screen size' },
      unit: { mn: 'инч' },
      range: { min: 55, max: 100 },
    });
    expect(getCounts(facet.values)).toEqual([
      '55 inch: 2',
      '65 inch: 1',
      '100 inch: 1',
    ]);
  });

  test('the category that the query names is listed first', async () => {
    const { facets } = await searchProducts({ q: 'desk chair' });
    expect(getCounts(facets.categories)).toEqual(['chairs: 2', 'desks: 3']);
  });

  test('a range converts units', async () => {
    const { items } = await searchProducts({
      specs: { storage: { min: 512 } },
    });
    expect(items).toMatchObject([{ id: 'phone-1024' }]);
  });

  test('an undefined key displays and filters', async () => {
    const { items, facets } = await searchProducts({
      specs: { hdr_format: { values: ['hdr10'] } },
    });
    expect(items).toMatchObject([{ id: 'tv-100' }]);
    expect(facets.specs.at(-1)).toMatchObject({
      label: { mn: 'Hdr format' },
      values: [{ value: 'HDR10', count: 1 }],
    });
  });
});

test('a database with the C locale gives the same results', async () => {
  const templateName = `${server.databaseName}_c`;
  await server.query(
    `CREATE DATABASE ${templateName} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
  );
  const testDatabase = await createTestDatabase(templateName);
  await server.query(`DROP DATABASE ${templateName}`);
  await migrateDatabase(testDatabase.database);
  const otherServer = await startSmallCatalogServer(testDatabase);
  onTestFinished(() => otherServer.close());

  for (const query of [
    { q: 'ТЕЛЕВИЗОР' },
    { q: 'ҮС' },
    { category: 'ГАР УТАС' },
    { specs: { color: { values: ['ХАР'] } } },
  ]) {
    const page = await searchProducts(query, otherServer);
    expect(page.totalCount).toBeGreaterThan(0);
    expect(page).toEqual(await searchProducts(query));
  }
});

describe('input', () => {
  test.each([
    'limit=0',
    'minPrice=-1',
    'maxPrice=abc',
    'sort=name',
    'inStock=maybe',
    'cursor=abc',
    'minSpec.width=wide',
    'q=a&q=b',
    `q=${'a'.repeat(MAX_QUERY_LENGTH + 1)}`,
    Array.from(
      { length: MAX_SPEC_FILTERS + 1 },
      (_, index) => `spec.k${index}=v`,
    ).join('&'),
  ])('invalid parameters %# are refused', async queryString => {
    expect(await server.api.get(`/products?${queryString}`)).toMatchObject({
      status: 400,
      body: { error: { code: 'INVALID_REQUEST' } },
    });
  });

  test('an empty parameter is no filter', async () => {
    const { body } = await server.api.get(
      '/products?q=&brand=&category=&maxPrice=&spec.color=&storeId=&cursor=',
    );
    expect(body.totalCount).toBe(SMALL_CATALOG.length);
  });

  test.each([
    'brand=x',
    'category=x',
    'storeId=x',
    'spec.x=y',
    'spec.__proto__=y',
    'spec.constructor=y',
  ])('the unknown value in %s matches nothing', async queryString => {
    expect(
      (await server.api.get(`/products?${queryString}`)).body.totalCount,
    ).toBe(0);
  });

  test('sort=price means ascending price', async () => {
    expect(await searchProducts({ sort: 'price', limit: 1 })).toEqual(
      await searchProducts({ sort: 'price_asc', limit: 1 }),
    );
  });

  test('a cursor of another sort order is refused', async () => {
    const { nextCursor } = await searchProducts({ limit: 1, sort: 'rating' });
    expect(
      (await server.api.get(`/products?cursor=${nextCursor}`)).status,
    ).toBe(400);
  });

  test('any text gets a valid response', async () => {
    const fragment = fc.oneof(
      fc
        .string({ unit: 'grapheme', maxLength: 3 })
        .filter(text => !text.includes('\0')),
      fc.constantFrom(
        ' ',
        ' ',
        'tv',
        'x',
        '55',
        '"',
        '-',
        'ийн',
        'with',
        'сэмс',
        '1.5',
        'm-l-',
        'desk',
      ),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(fragment, { maxLength: 60, size: 'medium' }),
        async fragments => {
          const q = fragments.join('');
          await expect(
            Promise.all([searchProducts({ q }), fetchSuggestions(server, q)]),
          ).resolves.toBeDefined();
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });
});
