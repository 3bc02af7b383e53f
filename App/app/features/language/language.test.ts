import { waitFor } from '@testing-library/react-native';

import { i18n } from '@app/i18n';

import {
  createFakeServices,
  createMemoryStorage,
  CUSTOMER,
} from '../../../jest/createFakeServices';
import { startTestStore } from '../../../jest/startTestStore';
import { languageFeature } from './feature';
import { languageChosen } from './slice';

test.each([
  [null, 'en_GB', 'en'],
  [null, 'mn-Cyrl-MN', 'mn'],
  ['en', 'mn-MN', 'en'],
  [null, 'ru-RU', 'mn'],
  ['mn', 'en-US', 'mn'],
])(
  'account language %s on a %s device gives %s',
  async (language, deviceLocale, expected) => {
    await startTestStore(
      createFakeServices({ deviceLocale, user: { ...CUSTOMER, language } }),
      [languageFeature],
    );
    expect(i18n.language).toBe(expected);
  },
);

test('a choice made offline survives a restart and then reaches the account', async () => {
  const services = createFakeServices({
    user: { ...CUSTOMER, language: 'en' },
    routes: { 'PATCH /me': ({ body }) => ({ ...CUSTOMER, ...body }) },
  });
  services.server.isReachable = false;
  const firstRun = await startTestStore(services, [languageFeature]);
  firstRun.store.dispatch(languageChosen('mn'));
  await firstRun.stop();

  services.server.isReachable = true;
  const { store } = await startTestStore(services, [languageFeature]);
  await waitFor(() =>
    expect(store.getState().session.user.language).toBe('mn'),
  );
  expect(i18n.language).toBe('mn');
});

test('corrupt persisted state falls back to the device language', async () => {
  const storage = createMemoryStorage({ 'persist:language': '{"setting":' });
  await startTestStore(createFakeServices({ storage }), [languageFeature]);
  expect(i18n.language).toBe('en');
});
