import { waitFor } from '@testing-library/react-native';

import { api, cursorPageOptions } from '@app/api';
import { saveSession } from '@app/features/session';

import { createFakeServices, CUSTOMER } from '../../../jest/createFakeServices';
import { startTestStore } from '../../../jest/startTestStore';

const extraOptions = { persist: true };
const { getItem, getPrivateItem, listItems } = api.injectEndpoints({
  endpoints: build => ({
    getItem: build.query({
      query: () => ({ url: '/item', access: 'public' }),
      extraOptions,
    }),
    getPrivateItem: build.query({
      query: () => ({ url: '/private', access: 'shopper' }),
      extraOptions,
    }),
    listItems: build.infiniteQuery({
      infiniteQueryOptions: cursorPageOptions,
      query: ({ pageParam }) => ({
        url: '/items',
        params: { cursor: pageParam },
        access: 'public',
      }),
      extraOptions,
    }),
  }),
}).endpoints;

let services;
let store;
const getData = endpoint => endpoint.select()(store.getState()).data;

beforeEach(async () => {
  services = createFakeServices({
    user: CUSTOMER,
    routes: {
      'GET /item': { price: 1 },
      'GET /private': { secret: true },
      'GET /items': ({ params }) => ({
        items: [params.cursor ?? 'first'],
        nextCursor: 'second',
      }),
    },
  });
  const firstRun = await startTestStore(services);
  for (const endpoint of [getItem, getPrivateItem, listItems])
    await firstRun.store.dispatch(endpoint.initiate());
  await firstRun.store.dispatch(
    listItems.initiate(undefined, { direction: 'forward' }),
  );
  await waitFor(() =>
    expect([...services.cacheStorage.rows.values()].join()).toContain(
      '["second"]',
    ),
  );
  await firstRun.stop();
  ({ store } = await startTestStore(services));
});

test('browsed results are readable after a restart without a network', async () => {
  services.server.isReachable = false;
  for (const endpoint of [getItem, getPrivateItem, listItems])
    store.dispatch(endpoint.initiate());
  await waitFor(() => expect(getData(listItems)?.pages).toHaveLength(2));
  expect([getData(getItem), getData(getPrivateItem)]).toEqual([
    { price: 1 },
    { secret: true },
  ]);
});

test('pages after the fifth cause no write to storage', async () => {
  const setItem = jest.spyOn(services.cacheStorage, 'setItem');
  const getWrittenPageCounts = () =>
    setItem.mock.calls.map(([, json]) => JSON.parse(json).pages?.length);
  await store.dispatch(listItems.initiate());
  while (getData(listItems).pages.length < 5)
    await store.dispatch(
      listItems.initiate(undefined, { direction: 'forward' }),
    );
  await waitFor(() => expect(getWrittenPageCounts()).toContain(5));

  setItem.mockClear();
  await store.dispatch(listItems.initiate(undefined, { direction: 'forward' }));
  expect(getData(listItems).pages).toHaveLength(6);
  // Writes run in order, so this one follows any write of the list.
  await store.dispatch(getItem.initiate());
  await waitFor(() =>
    expect(setItem.mock.calls).toEqual([[expect.any(String), '{"price":1}']]),
  );
});

test('the stored result shows while a slow request runs, and the response replaces it', async () => {
  let respond;
  services.server.routes['GET /item'] = () =>
    new Promise(resolve => (respond = resolve));
  const request = store.dispatch(getItem.initiate());
  await waitFor(() => expect(getData(getItem)).toEqual({ price: 1 }));
  respond({ price: 2 });
  expect((await request).data).toEqual({ price: 2 });
});

test('a result that the server no longer has leaves the cache', async () => {
  delete services.server.routes['GET /item'];
  await store.dispatch(getItem.initiate());
  await waitFor(() =>
    expect([...services.cacheStorage.rows.values()].join()).not.toContain(
      'price',
    ),
  );
});

test('an owner change drops private results from memory and storage, and keeps public ones', async () => {
  await Promise.all([
    store.dispatch(getItem.initiate()),
    store.dispatch(getPrivateItem.initiate()),
  ]);
  await store.dispatch(saveSession(null));
  expect([getData(getItem), getData(getPrivateItem)]).toEqual([
    { price: 1 },
    undefined,
  ]);
  await waitFor(() =>
    expect([...services.cacheStorage.rows.values()].join()).not.toContain(
      'secret',
    ),
  );
  expect(services.cacheStorage.rows.size).toBe(2);
});
