import {
  applyStoreOperations,
  createAddOperation,
  fetchCart,
  getQuantities,
} from '@avdar/dev/testing/cart';
import {
  fetchOrder,
  placeOrder,
  prepareBuyer,
} from '@avdar/dev/testing/checkout';
import {
  generatePhone,
  setDeliveryZone,
  setStock,
} from '@avdar/dev/testing/index';
import {
  advanceOrderClock,
  creditPoints,
  TEST_ADDRESS,
} from '@avdar/dev/testing/orders';
import { formatPhone } from '@avdar/domain';

import {
  fillGuestContact,
  getAmountRow,
  getConfirmation,
  payInFakeBank,
  submitOrder,
} from './support/checkout';
import { expect, test } from './support/fixtures';
import { getVisibleText } from './support/locators';
import { setNetworkMode } from './support/network';
import { completeSignIn, openPageAs } from './support/session';

const STORE_ID = 'ub-central';

const getPlaceOrderButton = page =>
  page.getByRole('button', { name: 'Place order' });
const listOrders = async buyer => (await buyer.get('/orders')).body.items;

async function chooseOption(page, fieldName, optionName) {
  await page.getByRole('button', { name: fieldName }).click();
  const option = page.getByRole('radio', { name: optionName, exact: true });
  await option.click();
  await expect(option).toBeHidden();
}

async function fillAddress(page) {
  await chooseOption(page, /^District/, 'Bayanzurkh');
  await chooseOption(page, /^Khoroo/, 'Khoroo 3');
  await page
    .getByRole('textbox', { name: 'Address details' })
    .fill('5-р байр, 7 тоот');
  await page
    .getByRole('textbox', { name: "Recipient's phone" })
    .fill('+976 8811-4455');
}

async function openPickupCheckout(page, buyer) {
  await openPageAs(page, buyer, '/checkout');
  await page.getByRole('radio', { name: 'Pickup' }).click();
  await fillGuestContact(page);
}

test.beforeEach(({ shop }) => setDeliveryZone(shop.database));

test('acceptance check 3: Stock check at order time', async ({
  page,
  shop,
}) => {
  const { buyer } = await prepareBuyer(shop, { stock: { [STORE_ID]: 1 } });
  await openPageAs(page, buyer, '/cart');
  await page.getByRole('button', { name: 'Increase quantity' }).click();
  await page.getByRole('button', { name: 'Checkout' }).click();
  await page.getByRole('radio', { name: 'Pickup' }).click();
  await fillGuestContact(page);
  await getPlaceOrderButton(page).click();

  await expect(page.getByRole('alert')).toContainText('Only 1 available');
  expect(await listOrders(buyer)).toEqual([]);
});

test('acceptance check 4: Free delivery threshold', async ({ page, shop }) => {
  const { buyer } = await prepareBuyer(shop, { price: 520_000 });
  await openPageAs(page, buyer, '/checkout');
  await page.getByRole('radio', { name: 'Delivery' }).click();
  await expect(getAmountRow(page, 'delivery-fee')).toHaveText('Delivery fee0₮');
  await expect(getAmountRow(page, 'total')).toHaveText('Total520,000₮');

  await getPlaceOrderButton(page).click();
  await expect(getVisibleText(page, 'Choose a district.')).toBeVisible();
  await fillAddress(page);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Сараа');
  expect(await fetchOrder(buyer, await submitOrder(page))).toMatchObject({
    total: 520_000,
    guestPhone: '+97688114455',
    addressSnapshot: { province: 'MN-1', district: 'Баянзүрх', khoroo: '3' },
  });
});

test('acceptance check 8: Points', async ({ page, shop }) => {
  const client = await shop.signIn();
  await creditPoints(shop.database, client.ownerKey, 10_000);
  await prepareBuyer(shop, { client, price: 15_000 });
  await client.post('/addresses', { ...TEST_ADDRESS, label: 'Office' });
  await client.post('/addresses', {
    ...TEST_ADDRESS,
    label: 'Flat',
    khoroo: '2',
    isDefault: true,
  });
  await openPageAs(page, client, '/checkout');
  await expect(page.getByRole('radio', { name: 'Flat' })).toBeChecked();

  await page.getByRole('switch', { name: 'Use my points' }).click();
  const pointsField = page.getByRole('textbox', { name: 'Points to use' });
  await pointsField.fill('2o00');
  await expect(page.getByText('Correct the number of points')).toBeVisible();
  await expect(getPlaceOrderButton(page)).toBeDisabled();
  await pointsField.fill('2,000');
  await expect(getAmountRow(page, 'points-used')).toContainText('−2,000₮');
  await pointsField.fill('10000');
  await expect(getAmountRow(page, 'points-used')).toContainText('−7,500₮');
  expect(await fetchOrder(client, await submitOrder(page))).toMatchObject({
    pointsUsed: 7500,
    total: 17_500,
    addressSnapshot: { khoroo: '2' },
  });
});

test('orders the lines that a store can supply, and keeps the rest', async ({
  page,
  shop,
}) => {
  const { buyer } = await prepareBuyer(shop, { stock: { [STORE_ID]: 1 } });
  const { productId: keptId } = await prepareBuyer(shop, {
    client: buyer,
    price: 70_000,
  });
  await openPickupCheckout(page, buyer);
  await expect(
    page.getByRole('radio', { name: 'Short of 1 item' }),
  ).toBeChecked();

  await page.getByRole('button', { name: 'Order the other items' }).click();
  await expect(getAmountRow(page, 'total')).toContainText('100,000₮');
  await advanceOrderClock(shop.database, await submitOrder(page), 15 * 60);
  await page.getByRole('button', { name: 'Retry' }).click();
  await submitOrder(page);
  await payInFakeBank(page);
  expect(getQuantities(await fetchCart(buyer))).toEqual({ [keptId]: 1 });
});

test('shows a quantity or price that changes during checkout before ordering', async ({
  page,
  shop,
}) => {
  const { buyer, productId } = await prepareBuyer(shop, {
    stock: { [STORE_ID]: 5 },
  });
  await openPickupCheckout(page, buyer);
  const reviewButton = page.getByRole('button', { name: 'Review changes' });

  await applyStoreOperations(
    shop,
    buyer.ownerKey,
    createAddOperation(productId),
  );
  await expect(getPlaceOrderButton(page)).toBeHidden();
  await reviewButton.click();
  await expect(getAmountRow(page, 'total')).toContainText('200,000₮');

  await shop.queryAsBackoffice(
    'UPDATE products SET price = 120000 WHERE id = $1',
    [productId],
  );
  await reviewButton.click();
  expect(await fetchOrder(buyer, await submitOrder(page))).toMatchObject({
    total: 240_000,
  });
});

test('shows the new total when the fee changes as the order is sent', async ({
  page,
  shop,
}) => {
  const client = await shop.signIn();
  await client.post('/addresses', TEST_ADDRESS);
  await prepareBuyer(shop, { client });
  await openPageAs(page, client, '/checkout');
  await page.route('**/api/orders', async route => {
    await setDeliveryZone(shop.database, { fee: 12_000 });
    await route.continue();
  });

  await getPlaceOrderButton(page).click();
  await expect(page.getByRole('alert')).toContainText('The total has changed');
  await expect(getAmountRow(page, 'total')).toContainText('112,000₮');
  expect(await listOrders(client)).toEqual([]);
});

test('is disabled offline, and a retry after a lost response creates one order', async ({
  page,
  shop,
}) => {
  const { buyer } = await prepareBuyer(shop, { stock: { [STORE_ID]: 5 } });
  await openPickupCheckout(page, buyer);
  await setNetworkMode(page, 'Offline');
  await expect(getPlaceOrderButton(page)).toBeDisabled();
  await setNetworkMode(page, 'Wi-Fi');

  await page.route(
    '**/api/orders',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await getPlaceOrderButton(page).click();
  await expect(page.getByRole('alert')).toContainText('Could not connect');
  const id = await submitOrder(page);
  expect(await listOrders(buyer)).toMatchObject([{ id }]);
});

test('confirms the first order when its buyer orders again before the callback', async ({
  page,
  shop,
}) => {
  const { buyer } = await prepareBuyer(shop, { stock: { [STORE_ID]: 5 } });
  const { id, invoiceId } = await placeOrder(buyer, { storeId: STORE_ID });
  await shop.qpay.payInvoice(invoiceId, { callbackCount: 0 });
  await openPickupCheckout(page, buyer);
  await expect(getVisibleText(page, 'You have an unpaid order')).toBeVisible();

  await getPlaceOrderButton(page).click();
  await expect(getConfirmation(page)).toBeVisible();
  expect(await listOrders(buyer)).toMatchObject([{ id, status: 'paid' }]);
});

test('keeps a typed address through sign-in, and saves it with the order', async ({
  page,
  shop,
}) => {
  const phone = generatePhone();
  const client = await shop.signIn(phone);
  await client.post('/addresses', TEST_ADDRESS);
  await openPageAs(page, (await prepareBuyer(shop)).buyer, '/checkout');
  await fillAddress(page);
  await page.getByRole('button', { name: 'Sign in to earn points' }).click();
  await completeSignIn(page, shop, phone);

  const address = { detail: '5-р байр, 7 тоот' };
  expect(await fetchOrder(client, await submitOrder(page))).toMatchObject({
    userId: client.ownerKey,
    addressSnapshot: address,
  });
  await expect
    .poll(async () => (await client.get('/addresses')).body.items)
    .toMatchObject([{ isDefault: true }, address]);
});

test("signing in offers the typed number, and requires a review of the account's lines", async ({
  page,
  shop,
}) => {
  const phone = generatePhone();
  await prepareBuyer(shop, { client: await shop.signIn(phone) });
  await openPageAs(page, (await prepareBuyer(shop)).buyer, '/checkout');
  await fillGuestContact(page, phone);
  await page.getByRole('button', { name: 'Sign in to earn points' }).click();
  await expect(
    page.getByRole('textbox', { name: 'Phone number', exact: true }),
  ).toHaveValue(formatPhone(phone));
  await completeSignIn(page, shop, phone);

  await page.getByRole('button', { name: 'Review changes' }).click();
  await expect(page.getByText('Changed', { exact: true })).toHaveCount(1);
  await expect(
    page.getByRole('textbox', { name: "Recipient's phone" }),
  ).toHaveValue(formatPhone(phone));
});

test('delivers to the address on screen after another device edits it', async ({
  page,
  shop,
}) => {
  const { buyer } = await prepareBuyer(shop, { client: await shop.signIn() });
  const { body: address } = await buyer.post('/addresses', TEST_ADDRESS);
  await openPageAs(page, buyer, '/checkout');
  await expect(getPlaceOrderButton(page)).toBeEnabled();
  await buyer.put(`/addresses/${address.id}`, {
    ...address,
    detail: '99 тоот',
  });

  expect(await fetchOrder(buyer, await submitOrder(page))).toMatchObject({
    addressSnapshot: TEST_ADDRESS,
  });
  expect((await buyer.get('/addresses')).body.items).toHaveLength(1);
});

test('a line that was left out is ordered again once it is back in stock', async ({
  page,
  shop,
}) => {
  const { buyer } = await prepareBuyer(shop);
  const { productId } = await prepareBuyer(shop, {
    client: buyer,
    stock: { warehouse: 0 },
  });
  await openPageAs(page, buyer, '/checkout');
  await page.getByRole('button', { name: 'Order the other items' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await setStock(shop.database, productId, { warehouse: 1 });
  await expect(getVisibleText(page, 'Sold out')).toBeHidden();

  await page.getByRole('button', { name: 'Checkout' }).click();
  await expect(getAmountRow(page, 'subtotal')).toContainText('200,000₮');
});

test('locks the choices while the order is being placed', async ({
  page,
  shop,
}) => {
  const { buyer } = await prepareBuyer(shop, { stock: { [STORE_ID]: 5 } });
  await openPickupCheckout(page, buyer);
  await page.route('**/api/orders', () => {});
  await getPlaceOrderButton(page).click();

  await expect(
    page.locator('[inert] [role=radio]', { hasText: 'Delivery' }),
  ).toBeAttached();
});

test('says so when the order is placed but its address is not saved', async ({
  page,
  shop,
}) => {
  const { buyer } = await prepareBuyer(shop, { client: await shop.signIn() });
  await openPageAs(page, buyer, '/checkout');
  await fillAddress(page);
  await page.route('**/api/addresses', route => route.fulfill({ status: 500 }));

  await submitOrder(page);
  await expect(page.getByText('its address was not added')).toBeVisible();
});

test("charges the fee of the form's province after the region changes on another tab", async ({
  page,
  shop,
}) => {
  await setDeliveryZone(shop.database, { province: 'MN-064', fee: 37_000 });
  const { buyer } = await prepareBuyer(shop);
  await openPageAs(page, buyer, '/products/AV100001');
  await page.getByRole('tab', { name: 'Cart' }).click();
  await page.getByRole('button', { name: 'Checkout' }).click();
  await expect(getAmountRow(page, 'delivery-fee')).toContainText('10,000₮');

  await page.getByRole('tab', { name: 'Home' }).click();
  await chooseOption(page, 'Deliver to', 'Govisumber');
  await page.getByRole('tab', { name: 'Cart' }).click();
  await expect(getPlaceOrderButton(page)).toBeEnabled();
  await expect(getAmountRow(page, 'delivery-fee')).toContainText('10,000₮');
});

test('waits for queued cart edits before ordering', async ({ page, shop }) => {
  await page.route('**/api/cart/operations', route =>
    route.fulfill({ status: 503 }),
  );
  await openPageAs(page, (await prepareBuyer(shop)).buyer, '/cart');
  const editSent = page.waitForRequest('**/api/cart/operations');
  await page.getByRole('button', { name: 'Increase quantity' }).click();
  await editSent;

  await page.goto('/checkout');
  await expect(getVisibleText(page, 'Saving your cart changes')).toBeVisible();
  await expect(getPlaceOrderButton(page)).toBeDisabled();
  await page.unrouteAll();
  await expect(getAmountRow(page, 'subtotal')).toContainText('200,000₮');
  await expect(getPlaceOrderButton(page)).toBeEnabled();
});
