import { waitFor } from '@testing-library/react-native';

import { sendRequest } from '@app/api';

import { createErrorResponse } from '../../../jest/createFakeServer';
import { createFakeServices, CUSTOMER } from '../../../jest/createFakeServices';
import { startTestStore } from '../../../jest/startTestStore';
import { saveSession } from './sessionThunks';
import { ownerChanged, signOutRequested } from './slice';

const CART_REQUEST = { url: '/cart', access: 'shopper' };

async function startSession(services) {
  const ownerChanges = [];
  const recorder = {
    start: ({ startListening }) =>
      startListening({
        actionCreator: ownerChanged,
        effect: ({ payload }) => void ownerChanges.push(payload),
      }),
  };
  const { store, stop } = await startTestStore(services, [recorder]);
  return {
    store,
    stop,
    ownerChanges,
    send: request => store.dispatch(sendRequest(request)),
  };
}

test('a guest token is obtained only when needed, once, and survives a restart', async () => {
  const services = createFakeServices({
    routes: { 'GET /cart': ({ token }) => ({ token }) },
  });
  const { send, stop, ownerChanges } = await startSession(services);
  expect(await send({ url: '/cart', access: 'optional' })).toEqual({
    data: { token: null },
  });

  await Promise.all([send(CART_REQUEST), send(CART_REQUEST)]);
  await stop();
  expect(await (await startSession(services)).send(CART_REQUEST)).toEqual({
    data: { token: 'guest-token' },
  });
  expect(services.server.listRequests('POST /auth/guest')).toHaveLength(1);
  expect(ownerChanges).toEqual([]);
});

test('a first launch without a network obtains the token later', async () => {
  const services = createFakeServices({ routes: { 'GET /cart': {} } });
  services.server.isReachable = false;
  const { send } = await startSession(services);
  expect((await send(CART_REQUEST)).error.code).toBe('NETWORK_ERROR');
  services.server.isReachable = true;
  expect(await send(CART_REQUEST)).toEqual({ data: {} });
});

test("a guest's rejected token is replaced and the request repeated", async () => {
  const services = createFakeServices({
    routes: {
      'GET /cart': ({ token }) =>
        token === 'stale' ? createErrorResponse('UNAUTHENTICATED') : { token },
    },
  });
  await services.tokenStorage.write('{"token":"stale","user":null}');
  const { send, ownerChanges } = await startSession(services);
  expect(await send(CART_REQUEST)).toEqual({ data: { token: 'guest-token' } });
  expect(ownerChanges).toMatchObject([
    { previousUserId: null, reason: 'session_expired' },
  ]);
});

test("a customer's rejected request is not repeated as a guest", async () => {
  const services = createFakeServices({
    user: CUSTOMER,
    routes: { 'GET /cart': createErrorResponse('UNAUTHENTICATED') },
  });
  const { send, ownerChanges } = await startSession(services);
  expect((await send(CART_REQUEST)).error.code).toBe('UNAUTHENTICATED');
  expect(services.server.listRequests('GET /cart')).toHaveLength(1);
  expect(ownerChanges.slice(-1)).toMatchObject([
    { previousUserId: CUSTOMER.id, userId: null, reason: 'session_expired' },
  ]);
});

test('a wrong sign-in code, although 401, keeps the guest token', async () => {
  const services = createFakeServices({
    routes: { 'POST /auth/verify': createErrorResponse('CODE_INCORRECT') },
  });
  const { send, store } = await startSession(services);
  await send({ url: '/auth/verify', method: 'POST', access: 'shopper' });
  expect(store.getState().session.token).toBe('guest-token');
});

test('a response that arrives after an owner change is discarded', async () => {
  const services = createFakeServices({ user: CUSTOMER });
  const { send, store } = await startSession(services);
  services.server.routes['GET /cart'] = async () => {
    await store.dispatch(saveSession(null));
    return { lines: ['private'] };
  };
  expect(await send(CART_REQUEST)).toEqual({
    error: expect.objectContaining({ code: 'CANCELLED' }),
  });
});

test.each([
  ['throws', () => Promise.reject(new Error('decryption failed'))],
  ['is empty', async () => null],
  ['is corrupt', async () => '{"token":'],
])(
  'the app starts signed out when the keychain %s',
  async (_description, read) => {
    const services = createFakeServices({ user: CUSTOMER });
    await (await startSession(services)).stop();
    services.tokenStorage.read = read;
    const { store, ownerChanges } = await startSession(services);
    expect(store.getState().session.user).toBeNull();
    expect(ownerChanges).toMatchObject([
      { previousUserId: CUSTOMER.id, reason: 'session_expired' },
    ]);
  },
);

test('an offline sign-out applies at once and revokes the token after reconnecting', async () => {
  const services = createFakeServices({
    user: CUSTOMER,
    routes: { 'POST /auth/sign-out': {} },
  });
  const { store } = await startSession(services);
  services.server.isReachable = false;
  store.dispatch(signOutRequested());
  await waitFor(() =>
    expect(store.getState().connectivity.isOnline).toBe(false),
  );
  expect(await services.tokenStorage.read()).toBeNull();

  services.server.isReachable = true;
  await waitFor(() =>
    expect(services.server.listRequests('POST /auth/sign-out')).toMatchObject([
      { token: 'customer-token' },
    ]),
  );
});
