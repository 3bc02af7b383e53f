import { PAGE_PATHS } from '@avdar/domain';

import { formatPath, parsePath } from './linking';

function listRouteNames(state) {
  return state.routes.flatMap(route => [
    route.name,
    ...(route.state ? listRouteNames(route.state) : []),
  ]);
}

test.each(Object.entries(PAGE_PATHS))(
  'the URL of %s opens it and is rebuilt unchanged',
  (name, pattern) => {
    const path = pattern.replace(/:\w+/g, encodeURIComponent('TV/55 №1%'));
    const state = parsePath(path);
    expect(listRouteNames(state).at(-1)).toBe(name);
    expect(formatPath(state)).toBe(path);
  },
);

test.each([
  ['/cart', 'Tabs CartTab Cart'],
  ['/orders/1', 'Tabs AccountTab Account Orders Order'],
  ['/products/1/reviews/new', 'Tabs HomeTab Home Product WriteReview'],
  ['/no/such/page', 'Tabs HomeTab Home NotFound'],
  ['/products/%E0%A4%A', 'Tabs HomeTab Home NotFound'],
])('%s opens as %s', (path, expectedNames) => {
  expect(listRouteNames(parsePath(path)).join(' ')).toBe(expectedNames);
});

test('search filters survive in the query string', () => {
  const path = '/search?brand=lg%2Csony&q=55%22%20%26%20%2B&spec.size=55';
  expect(formatPath(parsePath(path))).toBe(path);
});

test('a tab that has not rendered yet has the URL of its target screen', () => {
  expect(formatPath({ routes: [{ name: 'FeedTab' }] })).toBe('/feed');
  expect(
    formatPath({
      routes: [
        {
          name: 'SearchTab',
          params: { screen: 'Search', params: { q: 'tv' } },
        },
      ],
    }),
  ).toBe('/search?q=tv');
});
