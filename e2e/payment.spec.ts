import {
  fetchOrder,
  placeOrder,
  prepareBuyer,
} from '@avdar/dev/testing/checkout';
import { setStock } from '@avdar/dev/testing/index';
import { advanceOrderClock } from '@avdar/dev/testing/orders';

import {
  fillGuestContact,
  getConfirmation,
  payInFakeBank,
  submitOrder,
} from './support/checkout';
import { expect, test } from './support/fixtures';
import { getVisibleText } from './support/locators';
import { setNetworkMode } from './support/network';
import { openPageAs } from './support/session';

const getQrCode = page => page.getByRole('img', { name: 'QPay QR code' });

async function openPayment(page, shop) {
  const { buyer, productId } = await prepareBuyer(shop);
  const order = await placeOrder(buyer);
  await openPageAs(page, buyer, `/orders/${order.id}/payment`);
  await expect(page.getByRole('timer')).toBeVisible();
  return { buyer, order, productId };
}

test.afterEach(({ shop }) => shop.qpay.setFaults());

test('acceptance check 5: Guest payment', async ({ page, shop }) => {
  await page.goto('/products/AV100001');
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.getByRole('tab', { name: 'Cart' }).click();
  await page.getByRole('button', { name: 'Checkout' }).click();
  await page.getByRole('radio', { name: 'Pickup' }).click();
  await fillGuestContact(page);
  const orderId = await submitOrder(page);
  await expect(getQrCode(page)).toBeVisible();

  await payInFakeBank(page);
  expect(
    await shop.query('SELECT status FROM orders WHERE id = $1', [orderId]),
  ).toEqual([{ status: 'paid' }]);

  // A modal above the tab must not dismiss the confirmation beneath it.
  await page.locator('a[href="/products/AV100001"]:visible').click();
  await page.getByRole('button', { name: 'Add to wishlist' }).first().click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Continue shopping' }).click();
  await expect(page).toHaveURL('/');
  await page.getByRole('tab', { name: 'Cart' }).click();
  await expect(getVisibleText(page, 'Your cart is empty')).toBeVisible();
});

test("a payment confirmed after leaving the screen clears the guest's details", async ({
  page,
  shop,
}) => {
  const product = { stock: { 'ub-central': 1 } };
  const { buyer } = await prepareBuyer(shop, product);
  await openPageAs(page, buyer, '/checkout');
  await page.getByRole('radio', { name: 'Pickup' }).click();
  await fillGuestContact(page);
  const order = await fetchOrder(buyer, await submitOrder(page));
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.goto('about:blank');

  await shop.qpay.payInvoice(order.invoiceId);
  await prepareBuyer(shop, { ...product, client: buyer });
  await page.goto('/checkout');
  await expect(page.getByRole('radio', { name: 'Delivery' })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeEmpty();
});

test('acceptance check 6: Payment expiry', async ({ page, shop }) => {
  const { buyer } = await prepareBuyer(shop, { stock: { 'ub-central': 1 } });
  await openPageAs(page, buyer, '/checkout');
  await page.getByRole('radio', { name: 'Pickup' }).click();
  await fillGuestContact(page);
  const orderId = await submitOrder(page);

  await advanceOrderClock(shop.database, orderId, 15 * 60);
  await expect(
    page.getByRole('heading', { name: 'Payment expired – retry' }),
  ).toBeVisible();
  expect(await fetchOrder(buyer, orderId)).toMatchObject({ status: 'expired' });

  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).click();
  expect(await submitOrder(page)).not.toBe(orderId);
  await expect(getQrCode(page)).toBeVisible();
});

test('offers a retry while QPay is unavailable, and no payment offline', async ({
  page,
  shop,
}) => {
  shop.qpay.setFaults({ request: 'fail' });
  await openPayment(page, shop);
  await expect(
    getVisibleText(page, 'Payment unavailable, try again'),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(
    getVisibleText(page, 'QPay is still not responding'),
  ).toBeVisible();

  shop.qpay.setFaults();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(getQrCode(page)).toBeVisible();
  await setNetworkMode(page, 'Offline');
  await expect(getQrCode(page)).toBeHidden();
});

test('requests the missing invoice of an order that is resumed', async ({
  page,
  shop,
}) => {
  const { buyer } = await prepareBuyer(shop);
  shop.qpay.setFaults({ request: 'html' });
  const { id } = await placeOrder(buyer);
  shop.qpay.setFaults();
  await openPageAs(page, buyer, `/orders/${id}`);
  await page.getByRole('button', { name: 'Continue to payment' }).click();
  await payInFakeBank(page);
  await page.getByRole('button', { name: 'Track order' }).click();
  await expect(page).toHaveURL(`/orders/${id}`);
});

test('counts down on a device whose clock is a day ahead, and confirms by polling alone', async ({
  page,
  shop,
}) => {
  await page.clock.install({ time: Date.now() + 24 * 3600_000 });
  // An open socket that delivers nothing, so neither events nor their fallback refresh the order.
  await page.routeWebSocket('**/api/events', () => {});
  const { order } = await openPayment(page, shop);
  await expect(page.getByRole('timer')).toContainText(/14:\d\d left/);
  await shop.qpay.payInvoice(order.invoiceId);
  await expect(getConfirmation(page)).toBeVisible();
});

test('resumes the payment at the next start, until the buyer has seen its outcome', async ({
  page,
  shop,
}) => {
  const readPersistedState = () =>
    page.evaluate(() => localStorage.getItem('persist:payment'));
  const { order } = await openPayment(page, shop);
  await expect.poll(readPersistedState).toContain(order.id);
  await page.goto('/');
  await expect(getQrCode(page)).toBeVisible();

  await page.goto('/api/health');
  await shop.qpay.payInvoice(order.invoiceId);
  await page.goto('/');
  await expect(getConfirmation(page)).toBeVisible();
  await expect.poll(readPersistedState).not.toContain(order.id);
});

test('finds a payment without a callback when the buyer checks', async ({
  page,
  shop,
}) => {
  const { order } = await openPayment(page, shop);
  await page.goto(`/orders/${order.id}/confirmed`);
  await expect(getQrCode(page)).toBeVisible();

  await shop.qpay.payInvoice(order.invoiceId, { callbackCount: 0 });
  await page.getByRole('button', { name: 'Check payment' }).click();
  await page.getByRole('button', { name: 'Track order' }).click();
  await expect(page).toHaveURL(`/orders/${order.id}`);
});

test('explains a sold-out item, and the refund of a transfer that was in flight', async ({
  page,
  shop,
}) => {
  const { order, productId } = await openPayment(page, shop);
  await setStock(shop.database, productId, { warehouse: 0 });
  await expect(
    page.getByRole('heading', { name: 'An item sold out' }),
  ).toBeVisible();
  await shop.qpay.payInvoice(order.invoiceId, { isInFlight: true });
  await expect(getVisibleText(page, 'Refund due')).toBeVisible();
});

test('explains an order that another device replaced', async ({
  page,
  shop,
}) => {
  await placeOrder((await openPayment(page, shop)).buyer);
  await page.getByRole('button', { name: 'See my orders' }).click();
  await page.getByRole('link', { name: 'Awaiting payment' }).click();
  await page.getByRole('button', { name: 'Continue to payment' }).click();
  await expect(getQrCode(page)).toBeVisible();
});

test("Cart leads to another device's unpaid order, whose banks fit a short phone, until a sign-out", async ({
  page,
  shop,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { buyer } = await prepareBuyer(shop, { client: await shop.signIn() });
  await Promise.all([
    page
      .waitForEvent('websocket')
      .then(socket => socket.waitForEvent('framereceived')),
    openPageAs(page, buyer, '/cart'),
  ]);
  await placeOrder(buyer);
  await page.getByRole('button', { name: 'Continue to payment' }).click();
  await expect(
    page.getByRole('button', { name: 'Khan bank', exact: true }),
  ).toBeInViewport({ ratio: 1 });

  await page.getByRole('tab', { name: 'Account' }).click();
  await buyer.post('/auth/sign-out');
  await expect(page.getByText('Welcome to Avdar')).toBeVisible();
  await page.getByRole('tab', { name: 'Cart' }).click();
  await expect(getVisibleText(page, 'Your cart is empty')).toBeVisible();
});
