import { Platform } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { PAGE_PATHS } from '@avdar/domain';

import { navigationRef } from '@app/navigation';
import { parsePath } from '@app/navigation/linking';
import { preloadScreens } from '@app/navigation/screens';

import { CUSTOMER } from '../jest/createFakeServices';
import { renderApp } from '../jest/renderApp';

beforeAll(preloadScreens);

test("modules resolve for this Jest project's platform", () => {
  expect(Platform.OS).toBe(globalThis.EXPECTED_PLATFORM);
});

test('every screen renders', async () => {
  await renderApp({ user: CUSTOMER });
  for (const [name, pattern] of Object.entries(PAGE_PATHS)) {
    await act(async () =>
      navigationRef.resetRoot(parsePath(pattern.replace(/:\w+/g, CUSTOMER.id))),
    );
    // The sign-in screen closes itself for a customer.
    expect(navigationRef.getCurrentRoute().name).toBe(
      name === 'SignIn' ? 'Account' : name,
    );
    expect(screen.queryByText('This page could not be opened')).toBeNull();
  }
});

test('a guest signs in from a deep link and returns to its screen', async () => {
  const { services, server } = await renderApp({
    path: '/addresses',
    routes: {
      'POST /auth/request-code': {},
      'POST /auth/verify': {
        token: 'customer-token',
        user: CUSTOMER,
        cartAdjustments: [],
      },
      'GET /addresses': { items: [], nextCursor: null },
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  fireEvent.changeText(
    await screen.findByLabelText('Phone number'),
    '+976 9911-2233',
  );
  fireEvent.press(screen.getByRole('button', { name: 'Get code' }));
  fireEvent.changeText(
    await screen.findByLabelText('Verification code'),
    '123 456',
  );

  expect(await screen.findByText('No saved addresses')).toBeVisible();
  expect(server.listRequests('POST /auth/verify')).toMatchObject([
    { token: 'guest-token', body: { phone: CUSTOMER.phone, code: '123456' } },
  ]);
  expect(JSON.parse(await services.tokenStorage.read()).token).toBe(
    'customer-token',
  );
  expect([...services.storage.rows.values()].join()).not.toContain(
    'customer-token',
  );
});

test('a push message shows a notice that opens its order', async () => {
  const { services } = await renderApp({ user: CUSTOMER });
  await act(async () =>
    services.pushService.deliverMessage({
      orderId: 'order-1',
      number: '123456789012',
      status: 'shipped',
    }),
  );
  expect(screen.getByText(/1234.5678.9012/)).toBeOnTheScreen();

  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'View' })),
  );
  expect(navigationRef.getCurrentRoute().params).toEqual({
    orderId: 'order-1',
  });
});
