import { findFocusedRoute } from '@react-navigation/native';

import { formatPath, parsePath } from '@app/navigation/linking';

import {
  clearFilters,
  formatQueryString,
  parseMeasure,
  parseRouteParams,
  toggleParam,
} from './listingParams';

test('unknown and invalid parameters of a link are dropped', () => {
  expect(
    parseRouteParams({
      q: ' tv ',
      fbclid: 'x',
      constructor: 'x',
      sort: 'newest',
      minPrice: 'abc',
      maxPrice: ['2 000 000₮', '5'],
      brand: ['lg', 'lg', ''],
      inStock: 'false',
      'maxSpec.width': '1e9',
    }),
  ).toEqual({ q: ['tv'], maxPrice: ['2000000'], brand: ['lg'] });
});

test('parameters survive a round trip through the URL', () => {
  const params = {
    q: ['55" a+b & 100%'],
    brand: ['lg', 'b&o'],
    'spec.өнгө.1': ['хар, цагаан', 'A++'],
    'maxSpec.width_cm': ['120.5'],
  };
  const route = findFocusedRoute(
    parsePath(formatPath({ routes: [{ name: 'Search', params }] })),
  );
  expect(parseRouteParams({ ...route?.params })).toEqual(params);
});

test('the query string repeats and escapes values', () => {
  expect(
    formatQueryString({ brand: ['lg', 'b&o'], 'spec.energy': ['A++'] }),
  ).toBe('brand=lg&brand=b%26o&spec.energy=A%2B%2B');
});

test.each([
  ['120', '120'],
  ['1,5', '1.5'],
  ['1,200', '1200'],
  ['1 200.5', '1200.5'],
  ['-18', '-18'],
  ['', undefined],
  ['wide', undefined],
])('the measure "%s" parses as %s', (text, expected) => {
  expect(parseMeasure(text)).toBe(expected);
});

test('brands accumulate, while a store replaces the previous one', () => {
  expect(toggleParam({ brand: ['lg'] }, 'brand', 'sony')).toEqual({
    brand: ['lg', 'sony'],
  });
  expect(toggleParam({ brand: ['lg'] }, 'brand', 'lg')).toEqual({});
  expect(toggleParam({ storeId: ['a'] }, 'storeId', 'b')).toEqual({
    storeId: ['b'],
  });
});

test('clearing the filters keeps the text and the order', () => {
  expect(clearFilters({ q: ['tv'], sort: ['rating'], brand: ['lg'] })).toEqual({
    q: ['tv'],
    sort: ['rating'],
  });
});
