import { waitFor } from '@testing-library/react-native';

import { sendRequest } from '@app/api';

import { FakeResponse } from '../../../jest/createFakeServer';
import { createFakeServices } from '../../../jest/createFakeServices';
import { startTestStore } from '../../../jest/startTestStore';
import { selectIsOnline } from './slice';

const STORES_REQUEST = { url: '/stores', access: 'public' };

test('a captive portal counts as offline until the server answers again', async () => {
  const portalPage = new FakeResponse(200, '<html>Sign in to Wi-Fi</html>');
  const services = createFakeServices({
    routes: { 'GET /health': portalPage, 'GET /stores': portalPage },
  });
  const { store } = await startTestStore(services);

  expect((await store.dispatch(sendRequest(STORES_REQUEST))).error.code).toBe(
    'NETWORK_ERROR',
  );
  await waitFor(() => expect(selectIsOnline(store.getState())).toBe(false));
  services.server.routes['GET /health'] = {};
  await waitFor(() => expect(selectIsOnline(store.getState())).toBe(true));
});

test('a reported disconnection is ignored while requests work', async () => {
  const services = createFakeServices({
    connection: { type: 'none', isMetered: false },
    routes: { 'GET /stores': {} },
  });
  const { store } = await startTestStore(services);
  expect(await store.dispatch(sendRequest(STORES_REQUEST))).toEqual({
    data: {},
  });
  expect(selectIsOnline(store.getState())).toBe(true);
});

test.each([
  [502, 'SERVICE_UNAVAILABLE'],
  [413, 'PAYLOAD_TOO_LARGE'],
])("a proxy's HTML page with status %d becomes %s", async (status, code) => {
  const { store } = await startTestStore(
    createFakeServices({
      routes: { 'GET /stores': new FakeResponse(status, '<html>') },
    }),
  );
  expect(
    (await store.dispatch(sendRequest(STORES_REQUEST))).error,
  ).toMatchObject({ code, status });
});
