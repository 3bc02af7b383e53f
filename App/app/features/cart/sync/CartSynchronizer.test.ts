import { serverEventReceived } from '@app/features/realtime';

import { createErrorResponse } from '../../../../jest/createFakeServer';
import {
  createFakeServices,
  CUSTOMER,
} from '../../../../jest/createFakeServices';
import { startTestStore } from '../../../../jest/startTestStore';
import { addItem } from '../editThunks';
import { cartFeature } from '../feature';
import { syncCart } from './startCartSync';

const PRODUCT = {
  id: 'tv',
  name: { mn: 'Зурагт', en: '' },
  price: 1,
  images: [],
};
const createCart = version => ({
  ownerKey: CUSTOMER.id,
  version,
  lines: [],
  subtotal: 0,
});

async function startCart(handleOperations) {
  const services = createFakeServices({
    user: CUSTOMER,
    routes: {
      'GET /cart': createCart(1),
      'POST /cart/operations': handleOperations,
    },
  });
  const { store } = await startTestStore(services, [cartFeature]);
  await store.dispatch(syncCart());
  return { store, services };
}

afterEach(() => {
  jest.useRealTimers();
  jest.spyOn(Math, 'random').mockRestore();
});

test('the retry delay doubles up to 10 s, and is at least retryAfterSeconds', async () => {
  const requestTimes = [];
  const { store } = await startCart(() =>
    requestTimes.push(Date.now()) < 7
      ? createErrorResponse('SERVICE_UNAVAILABLE')
      : createErrorResponse('RATE_LIMITED', { retryAfterSeconds: 60 }),
  );
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
  store.dispatch(addItem(PRODUCT));
  await jest.advanceTimersByTimeAsync(100_000);
  expect(requestTimes).toEqual([
    0, 500, 1500, 3500, 7500, 15_500, 25_500, 85_500,
  ]);
});

test("the event of the client's own edit causes no request; a newer version does", async () => {
  const notifyVersion = version =>
    store.dispatch(serverEventReceived({ type: 'cart_changed', version }));
  const { store, services } = await startCart(() => {
    notifyVersion(2);
    return { cart: createCart(2), operationResults: [] };
  });
  jest.useFakeTimers();
  store.dispatch(addItem(PRODUCT));
  await jest.advanceTimersByTimeAsync(100);
  expect(services.server.listRequests('GET /cart')).toHaveLength(1);

  notifyVersion(3);
  await jest.advanceTimersByTimeAsync(100);
  expect(services.server.listRequests('GET /cart')).toHaveLength(2);
});

test('the queue survives a restart with an unreadable response cache', async () => {
  const services = createFakeServices();
  services.server.isReachable = false;
  const firstRun = await startTestStore(services, [cartFeature]);
  firstRun.store.dispatch(addItem(PRODUCT, 2));
  await firstRun.store.dispatch(syncCart());
  await firstRun.stop();

  services.cacheStorage = new Proxy(
    {},
    {
      get: () => () =>
        Promise.reject(new Error('Row too big to fit into CursorWindow')),
    },
  );
  const { store } = await startTestStore(services, [cartFeature]);
  await store.dispatch(syncCart());
  expect(store.getState().cart.pendingOperations).toMatchObject([
    { operation: { productId: 'tv', qty: 2 } },
  ]);
});
