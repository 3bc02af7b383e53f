import { afterAll, expect, test } from 'vitest';

import { createTestDatabase } from '@avdar/dev/testing/index';
import {
  fetchSuggestions,
  startSmallCatalogServer,
} from '@avdar/dev/testing/smallCatalog';

const server = await startSmallCatalogServer(await createTestDatabase());
afterAll(() => server.close());

const getSuggestions = (q, language) => fetchSuggestions(server, q, language);

test.each([
  ['mn', 'Телевизор'],
  ['en', 'Televisions'],
])(
  '"tel" suggests the category in %s, with the typed part highlighted',
  async (language, text) => {
    expect((await getSuggestions('tel', language))[0]).toEqual({
      type: 'category',
      text,
      highlights: [{ start: 0, end: 3 }],
      categoryId: 'tv',
      productCount: 4,
    });
  },
);

test('a brand prefix suggests the brand, its product types and its products', async () => {
  expect(await getSuggestions('son')).toMatchObject([
    { type: 'brand', text: 'Sony', productCount: 1 },
    { type: 'term', text: 'Sony телевизор' },
    { type: 'product', product: { id: 'tv-55-sold-out', price: 100_000 } },
  ]);
});

test('a suggested product type has no capitalized word', async () => {
  expect(await getSuggestions('spig', 'en')).toContainEqual(
    expect.objectContaining({ text: 'Spigen phone cases' }),
  );
});

test.each(['телви', 'telvi', 'm-l-', 'зура', 'зур'])(
  'the unfinished "%s" suggests televisions',
  async query => {
    expect((await getSuggestions(query))[0]).toMatchObject({
      categoryId: 'tv',
    });
  },
);

test.each([
  ['wv-949', ['WV', '949']],
  ['samsung wv 9496m', ['Samsung', 'WV', '9496']],
  ['самс telev', ['Sams', 'телев']],
])(
  '"%s" is highlighted in the name of a product',
  async (query, expectedParts) => {
    const { text, highlights } = (await getSuggestions(query)).find(
      ({ type }) => type === 'product',
    );
    expect(highlights.map(({ start, end }) => text.slice(start, end))).toEqual(
      expectedParts,
    );
  },
);

test('the last word is completed from the matching products', async () => {
  expect((await getSuggestions('apple iph'))[0]).toMatchObject({
    type: 'term',
    text: 'apple iphone',
  });
});

test.each(['', 't', ' t ', 'qzxqzx', '..'])(
  '"%s" suggests nothing',
  async query => {
    expect(await getSuggestions(query)).toEqual([]);
  },
);
