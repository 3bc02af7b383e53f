import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  test,
  vi,
} from 'vitest';

import { createRandom } from '@avdar/dev/demo/random';
import {
  applyStoreOperations,
  createAddOperation,
  fetchCart,
  getQuantities,
  sendCartOperations,
} from '@avdar/dev/testing/cart';
import {
  ApiClient,
  generatePhone,
  insertProduct,
  startTestServer,
} from '@avdar/dev/testing/index';

import {
  removeLine,
  repeatRejectedEdit,
  setQuantity,
} from '@app/features/cart/editThunks';
import { OPERATIONS_PER_REQUEST } from '@app/features/cart/sync/CartSynchronizer';
import { connectionChanged } from '@app/features/connectivity/slice';

import { createNetworkError, FaultyNetwork } from './support/FaultyNetwork';
import { SimulatedDevice } from './support/SimulatedDevice';

let shop, network, device;

beforeAll(async () => {
  shop = await startTestServer();
  network = new FaultyNetwork([shop], createRandom(1));
  for (const id of ['tv', 'stand', 'cable'])
    await insertProduct(shop.database, { id });
});
beforeEach(async () => {
  device = await new SimulatedDevice(network).startApp();
});
afterEach(() => {
  device.killApp();
  vi.useRealTimers();
});
afterAll(() => shop.close());

const fetchServerQuantities = async () =>
  getQuantities(
    await fetchCart(new ApiClient(shop.baseUrl, device.state.session.token)),
  );
const editInStore = (...operations) =>
  applyStoreOperations(
    shop,
    device.state.cart.serverCart.ownerKey,
    ...operations,
  );

const listRejectionCodes = () =>
  device.state.cart.rejections.map(rejection => rejection.code);

async function addProductAndSync(productId, qty) {
  device.addProduct(productId, qty);
  return device.syncCart();
}

function stubResponse(status, data) {
  device.interceptRequest = () => ({ status, data, headers: {} });
}

function dropResponses() {
  device.interceptRequest = request => network.faults.dropResponse(request);
}

function dropCartRequests() {
  device.interceptRequest = ({ url }) =>
    url.startsWith('/cart') ? Promise.reject(createNetworkError()) : undefined;
}

async function restoreNetwork() {
  device.isConnected = true;
  device.interceptRequest = undefined;
  await expect.poll(() => device.syncCart()).toBeNull();
}

test('a first launch without a network has an empty cart and keeps edits across restarts', async () => {
  device.isConnected = false;
  expect(await device.syncCart()).toBeNull();
  expect(device.cart).toMatchObject({
    lines: [],
    isLoading: false,
    error: null,
  });

  device.addProduct('tv', 2);
  expect(device.cart).toMatchObject({
    itemCount: 2,
    subtotal: 200_000,
    pendingCount: 1,
  });
  expect(await device.syncCart()).toMatchObject({ code: 'NETWORK_ERROR' });
  await device.restartApp();
  await device.syncCart();
  // A clock that was set back must not reorder the queue.
  vi.setSystemTime(Date.now() - 86_400_000);
  device.dispatch(setQuantity(device.findLine('tv'), 5));
  await addProductAndSync('tv');
  vi.useRealTimers();
  await device.restartApp();

  await restoreNetwork();
  expect(await fetchServerQuantities()).toEqual({ tv: 6 });
  await expect.poll(() => device.listStorageKeys('cart/queue/')).toEqual([]);
});

test('an edit whose response is lost is applied once and never displayed twice', async () => {
  await addProductAndSync('tv');
  dropResponses();
  await addProductAndSync('tv');
  await device.syncCart();
  expect(device.cart).toMatchObject({ itemCount: 2, pendingCount: 1 });

  await restoreNetwork();
  expect(device.cart).toMatchObject({ itemCount: 2, pendingCount: 0 });
  expect(await fetchServerQuantities()).toEqual({ tv: 2 });
});

test('a kill between saving the cart and dequeuing an edit does not double it', async () => {
  await device.syncCart();
  const removeMany = vi
    .spyOn(device.storage, 'removeMany')
    .mockImplementation(keys => keys.length > 0 && new Promise(() => {}));
  device.addProduct('tv');
  await expect
    .poll(() => removeMany)
    .toHaveBeenCalledWith([expect.any(String)]);
  removeMany.mockRestore();

  device.isConnected = false;
  await device.restartApp();
  await device.syncCart();
  expect(device.cart).toMatchObject({ itemCount: 1, pendingCount: 0 });
});

test('a queue longer than one batch is sent in order', async () => {
  device.isConnected = false;
  for (let index = 0; index < 2 * OPERATIONS_PER_REQUEST; index++)
    device.addProduct('tv');
  device.dispatch(setQuantity(device.findLine('tv'), 7));
  await addProductAndSync('tv');
  await device.restartApp();
  await restoreNetwork();
  expect(await fetchServerQuantities()).toEqual({ tv: 8 });
});

test("a store's edit wins over an offline set; the notice survives a restart and can repeat the edit", async () => {
  await addProductAndSync('tv');
  device.isConnected = false;
  device.dispatch(setQuantity(device.findLine('tv'), 5));
  await addProductAndSync('stand');
  await editInStore(createAddOperation('tv'));

  await restoreNetwork();
  expect(device.quantities).toEqual({ tv: 2, stand: 1 });
  await device.syncCart();
  await device.restartApp();
  await device.syncCart();
  expect(listRejectionCodes()).toEqual(['CART_LINE_CHANGED']);

  device.dispatch(repeatRejectedEdit(device.state.cart.rejections[0]));
  await device.syncCart();
  expect(await fetchServerQuantities()).toEqual({ tv: 5, stand: 1 });
  expect(listRejectionCodes()).toEqual([]);
});

test("undo overwrites neither a store's edit nor the next owner's cart", async () => {
  await addProductAndSync('tv');
  const undoRemoval = device.dispatch(removeLine(device.findLine('tv')));
  await device.syncCart();
  await editInStore(createAddOperation('tv', 3));
  await device.syncCart();
  undoRemoval();
  await device.syncCart();
  expect(device.quantities).toEqual({ tv: 3 });

  await device.signIn(shop, generatePhone());
  await device.signOut();
  undoRemoval();
  expect(device.quantities).toEqual({});
});

test('a rejected operation is reported and the rest of the queue is sent', async () => {
  for (const productId of ['tv', 'unknown', 'stand'])
    device.addProduct(productId);
  await device.syncCart();
  expect(device.quantities).toEqual({ tv: 1, stand: 1 });
  expect(listRejectionCodes()).toEqual(['PRODUCT_NOT_FOUND']);
});

test('an operation that fails validation is reported and does not block the queue', async () => {
  device.interceptRequest = request =>
    network.deliverRequest({
      ...request,
      data: request.data?.replace('"qty":77', '"qty":7777'),
    });
  device.addProduct('tv');
  device.addProduct('cable', 77);
  expect(await addProductAndSync('stand')).toBeNull();
  expect(device.quantities).toEqual({ tv: 1, stand: 1 });
  expect(listRejectionCodes()).toEqual(['INVALID_REQUEST']);
});

test.each([
  ["a captive portal's page", 200, '<html>Sign in to Wi-Fi</html>'],
  ["a captive portal's JSON", 200, '{"captive":true}'],
  ["a proxy's error", 502, 'Bad Gateway'],
  ['an internal error', 500, '{"error":{"code":"INTERNAL_ERROR"}}'],
  ['a rate limit', 429, '{"error":{"code":"RATE_LIMITED"}}'],
  ['a truncated request', 400, '{"error":{"code":"INVALID_REQUEST"}}'],
])('the queue survives %s', async (_name, status, data) => {
  await addProductAndSync('tv');
  stubResponse(status, data);
  expect(await addProductAndSync('stand')).not.toBeNull();
  expect(device.cart).toMatchObject({ itemCount: 2, pendingCount: 1 });
  await restoreNetwork();
  expect(await fetchServerQuantities()).toEqual({ tv: 1, stand: 1 });
});

test('edits are sent while the system reports no connection', async () => {
  device.dispatch(connectionChanged({ type: 'none', isMetered: false }));
  expect(await addProductAndSync('tv')).toBeNull();
});

test('after a day of server errors, the queue is sent without a user action', async () => {
  await addProductAndSync('tv');
  stubResponse(503, '');
  await addProductAndSync('stand');
  vi.setSystemTime(Date.now() + 86_400_000);
  await device.restartApp();
  device.socket.disconnect();
  expect(await device.syncCart()).toMatchObject({
    code: 'SERVICE_UNAVAILABLE',
  });

  device.interceptRequest = undefined;
  await expect.poll(fetchServerQuantities).toEqual({ tv: 1, stand: 1 });
});

test('an older version of the cart is ignored', async () => {
  await addProductAndSync('tv');
  const olderCart = device.state.cart.serverCart;
  await addProductAndSync('tv');
  stubResponse(200, JSON.stringify(olderCart));
  await device.syncCart();
  expect(device.quantities).toEqual({ tv: 2 });
});

test('corrupt stored values do not affect the other queued edits', async () => {
  await addProductAndSync('tv');
  device.isConnected = false;
  await addProductAndSync('stand');
  device.storage.rows.set('cart/snapshot/guest', '{"serverCart":');
  device.storage.rows.set('cart/queue/guest/corrupt', '{"operation":7}');
  await device.restartApp();
  await restoreNetwork();
  expect(device.quantities).toEqual({ tv: 1, stand: 1 });
});

test('an edit that cannot be stored is reported and still sent', async () => {
  await addProductAndSync('tv');
  device.isConnected = false;
  vi.spyOn(device.storage, 'setItem').mockRejectedValue(
    new Error('quota exceeded'),
  );
  await addProductAndSync('stand');
  expect(device.state.cart.hasStorageError).toBe(true);
  await restoreNetwork();
  expect(device.state.cart.hasStorageError).toBe(false);
  expect(await fetchServerQuantities()).toEqual({ tv: 1, stand: 1 });
});

test("a guest's queued edits reach the account once", async () => {
  const phone = generatePhone();
  await sendCartOperations(
    await shop.signIn(phone),
    createAddOperation('tv', 2),
  );
  await addProductAndSync('stand');
  dropResponses();
  await addProductAndSync('tv');
  dropCartRequests();
  device.dispatch(setQuantity(device.findLine('stand'), 4));
  await addProductAndSync('cable');

  await device.signIn(shop, phone);
  await device.restartApp();
  await restoreNetwork();
  expect(await fetchServerQuantities()).toEqual({ tv: 3, stand: 4, cable: 1 });
  expect(listRejectionCodes()).toEqual([]);
});

test("a guest's queue that full storage could not move does not return after sign-out", async () => {
  await addProductAndSync('tv');
  dropCartRequests();
  await addProductAndSync('stand');
  vi.spyOn(device.storage, 'setItem').mockRejectedValue(
    new Error('quota exceeded'),
  );
  await device.signIn(shop, generatePhone());
  await restoreNetwork();
  expect(device.quantities).toEqual({ tv: 1, stand: 1 });

  await device.signOut();
  await device.syncCart();
  expect(listRejectionCodes()).toEqual([]);
  expect(device.listStorageKeys('cart/')).toEqual([]);
});

test('a kill right after sign-in and sign-out leaves no edit to the next guest', async () => {
  await addProductAndSync('tv');
  dropCartRequests();
  await addProductAndSync('stand');
  await device.signIn(shop, generatePhone());
  await device.signOut();
  await device.restartApp();

  await restoreNetwork();
  expect(device.quantities).toEqual({});
  expect(device.listStorageKeys('cart/')).toEqual([]);
});

test('a revoked token keeps the queue for its owner, and from everyone else', async () => {
  const phone = generatePhone();
  await device.signIn(shop, phone);
  await addProductAndSync('tv');
  device.isConnected = false;
  await addProductAndSync('stand');
  await new ApiClient(shop.baseUrl, device.state.session.token).post(
    '/auth/sign-out',
  );

  await restoreNetwork();
  expect(device.state.session.user).toBeNull();
  expect(device.quantities).toEqual({});
  await device.signIn(shop, generatePhone());
  await device.syncCart();
  expect(await fetchServerQuantities()).toEqual({});

  await device.signOut();
  await device.signIn(shop, phone);
  await device.syncCart();
  expect(await fetchServerQuantities()).toEqual({ tv: 1, stand: 1 });
});

test('sign-out leaves nothing for the next user, even from a response in flight', async () => {
  await device.signIn(shop, generatePhone());
  await addProductAndSync('tv');
  let releaseResponse;
  device.interceptRequest = async request => {
    const response = await network.deliverRequest(request);
    return new Promise(resolve => (releaseResponse = () => resolve(response)));
  };
  const interruptedSync = addProductAndSync('stand');
  await expect.poll(() => releaseResponse).toBeDefined();
  device.addProduct('cable');

  await device.signOut();
  releaseResponse();
  expect(await interruptedSync).toMatchObject({ code: 'CANCELLED' });
  await restoreNetwork();
  expect(device.quantities).toEqual({});
  expect(device.listStorageKeys('cart/')).toEqual([]);

  await device.signIn(shop, generatePhone());
  await device.syncCart();
  expect(await fetchServerQuantities()).toEqual({});
});
