import { languageFeature } from '@app/features/language/feature';
import { createBoundedCache } from '@app/features/offline-cache/boundedCache';

import {
  createFakeServices,
  createMemoryStorage,
} from '../../jest/createFakeServices';
import { startTestStore } from '../../jest/startTestStore';

// As release 1.0 wrote them. Never edit these rows: add a migration.
const KEYCHAIN_VALUE =
  '{"token":"token-1","user":{"id":"user-1","phone":"+97699112233","displayName":"Сувд","language":"en","pointsBalance":120,"createdAt":"2027-01-07T10:00:00.000Z"}}';
const STORAGE_ROWS = {
  'persist:session': String.raw`{"userId":"\"user-1\"","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  'persist:language': String.raw`{"setting":"\"mn\"","isUnsaved":"true","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
};
const CACHE_ROWS = { '1|1|2|user-1:getAddresses(undefined)': '[]' };

test('the session, language and cache that release 1.0 stored still open', async () => {
  const services = createFakeServices({
    storage: createMemoryStorage(STORAGE_ROWS),
    cacheStorage: createMemoryStorage(CACHE_ROWS),
  });
  await services.tokenStorage.write(KEYCHAIN_VALUE);
  const { store } = await startTestStore(services, [languageFeature]);

  expect(store.getState()).toMatchObject({
    session: {
      token: 'token-1',
      user: { displayName: 'Сувд' },
      ownerVersion: 0,
    },
    language: { setting: 'mn' },
  });
  expect(
    await createBoundedCache(services.cacheStorage).read(
      'user-1:getAddresses(undefined)',
    ),
  ).toEqual([]);
});
