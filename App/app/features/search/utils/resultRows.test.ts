import type { ProductSummary } from '@avdar/domain';

import { buildResultRows } from './resultRows';

/** Each letter of a page is a product id; the divider is rendered as a dash. */
function formatRows(pages: string[], fullMatchCount: number) {
  return buildResultRows(
    pages.map(ids => ({
      fullMatchCount,
      items: [...ids].map(id => ({ id }) as ProductSummary),
    })),
    2,
  ).map(row =>
    typeof row === 'string' ? '-' : row.map(({ id }) => id).join(''),
  );
}

test('partial matches start a new row below the divider, across pages', () => {
  expect(formatRows(['ab', 'cd', 'ef'], 3)).toEqual([
    'ab',
    'c',
    '-',
    'de',
    'f',
  ]);
  expect(formatRows(['ab'], 0)).toEqual(['-', 'ab']);
});

test('the divider is absent until a partial match has loaded', () => {
  expect(formatRows(['abc'], 3)).toEqual(['ab', 'c']);
});

test('a product that two pages contain is shown once', () => {
  expect(formatRows(['ab', 'ac'], 10)).toEqual(['ab', 'c']);
});
