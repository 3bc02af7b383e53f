import { AppState, Linking } from 'react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../jest/renderApp';

const BANK_LINK = 'khanbank://q?qPay_QRcode=0002';

const PENDING_ORDER = {
  id: 'order',
  number: '123456789012',
  channel: 'online',
  fulfilment: 'pickup',
  status: 'pending_payment',
  subtotal: 5000,
  deliveryFee: 0,
  pointsUsed: 0,
  total: 5000,
  lines: [],
  refunds: [],
  expiresInMs: 600_000,
  invoice: {
    qrText: '0002',
    bankLinks: [
      {
        name: 'Khan bank',
        description: 'Хаан банк',
        logo: '',
        link: BANK_LINK,
      },
    ],
  },
};
const PAID_ORDER = { ...PENDING_ORDER, status: 'paid', invoice: null };

const renderPayment = (order = PENDING_ORDER) =>
  renderApp({
    path: '/orders/order/payment',
    routes: { 'GET /orders/order': order },
  });

it('opens the bank link unchanged, and says when its app is not installed', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValueOnce(new Error('no handler for the scheme'));
  await renderPayment();
  fireEvent.press(await screen.findByLabelText('Khan bank'));

  expect(await screen.findByText(/Khan bank did not open/)).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenCalledWith(BANK_LINK);
});

it('checks the payment on return from the bank app', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { server } = await renderPayment();
  server.routes['POST /orders/order/payment-check'] = () =>
    (server.routes['GET /orders/order'] = PAID_ORDER);
  await screen.findByLabelText('Check payment');

  await act(async () => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock
      .calls)
      if (type === 'change') listener('active');
  });
  expect(await screen.findByText('Order confirmed')).toBeOnTheScreen();
});

it('resumes the payment after the system has killed the app', async () => {
  const { server, services } = await renderPayment();
  await waitFor(async () =>
    expect(await services.storage.getItem('persist:payment')).toContain(
      'openedAt',
    ),
  );
  screen.unmount();

  server.routes['GET /orders/order'] = PAID_ORDER;
  await renderApp({ services });
  expect(await screen.findByText('Order confirmed')).toBeOnTheScreen();
});

it('offers no retry for an order that a store sale closed', async () => {
  await renderPayment({
    ...PAID_ORDER,
    status: 'expired',
    expiryReason: 'sold_in_store',
    pointsUsed: 100,
  });
  expect(
    await screen.findByText(/bought in a store.*points have been returned/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});
