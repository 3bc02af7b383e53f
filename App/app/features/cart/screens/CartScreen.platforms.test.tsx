import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../jest/createFakeServer';
import { CUSTOMER } from '../../../../jest/createFakeServices';
import { renderApp } from '../../../../jest/renderApp';

const CART = {
  ownerKey: CUSTOMER.id,
  version: 1,
  subtotal: 500_000,
  lines: [
    {
      productId: 'tv',
      qty: 1,
      price: 500_000,
      priceAtAdd: 450_000,
      name: { mn: 'Зурагт', en: 'Television' },
      imageUrl: null,
      active: true,
      channel: 'web',
      sortOrder: 1,
      stock: { warehouse: 1 },
    },
  ],
};

test('a failed load can be retried, and an edit is displayed while the server fails', async () => {
  const failure = createErrorResponse('RATE_LIMITED', {
    retryAfterSeconds: 60,
  });
  const { server } = await renderApp({
    path: '/cart',
    user: CUSTOMER,
    routes: { 'GET /cart': failure, 'POST /cart/operations': failure },
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText('Your cart is empty')).toBeNull();

  server.routes['GET /cart'] = CART;
  fireEvent.press(retryButton);
  expect(await screen.findByText('Added on the website')).toBeOnTheScreen();
  expect(screen.getByText('Price up from 450,000₮')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Increase quantity' }));
  expect(screen.getByText('Only 1 available')).toBeOnTheScreen();
  expect(screen.getAllByText('1,000,000₮')).toHaveLength(2);
  expect(await screen.findByText('Not synced yet')).toBeOnTheScreen();
});

test('a step continues from a quantity that is still being typed', async () => {
  await renderApp({
    path: '/cart',
    user: CUSTOMER,
    routes: {
      'GET /cart': CART,
      'POST /cart/operations': createErrorResponse('RATE_LIMITED', {
        retryAfterSeconds: 60,
      }),
    },
  });
  fireEvent.changeText(await screen.findByLabelText('Quantity'), '5');
  fireEvent.press(screen.getByRole('button', { name: 'Increase quantity' }));

  await screen.findByText('Not synced yet');
  expect(screen.getAllByText('3,000,000₮')).toHaveLength(2);
});
