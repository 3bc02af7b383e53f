import AxeBuilder from '@axe-core/playwright';

import {
  applyStoreOperations,
  createAddOperation,
  fetchCart,
  getQuantities,
  sendCartOperations,
} from '@avdar/dev/testing/cart';
import {
  generatePhone,
  insertProduct,
  setStock,
} from '@avdar/dev/testing/index';

import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { setNetworkMode } from './support/network';
import { openPageAs, signIn } from './support/session';

const getLine = (page, productId) =>
  page.getByRole('group', { name: `Product ${productId}`, exact: true });
const getQuantityField = (page, productId) =>
  getLine(page, productId).getByRole('textbox', { name: 'Quantity' });

const getCartTab = page => page.getByRole('tab', { name: 'Cart' });
const increaseQuantity = (page, productId) =>
  getButton(getLine(page, productId), 'Increase quantity').click();
const expectServerQuantities = (client, quantities) =>
  expect
    .poll(async () => getQuantities(await fetchCart(client)))
    .toEqual(quantities);

async function typeQuantity(page, productId, qty) {
  await getQuantityField(page, productId).fill(String(qty));
  await page.keyboard.press('Enter');
}

/** Inserts a product, adds it to the client's cart and returns its id. */
async function addNewProduct(shop, client, qty, overrides) {
  const productId = await insertProduct(shop.database, overrides);
  await sendCartOperations(client, createAddOperation(productId, qty));
  return productId;
}

test('acceptance check 1: Fresh install, empty state', async ({ page }) => {
  await page.goto('/cart');
  await expect(page.getByText('Your cart is empty')).toBeVisible();
  await getButton(page, 'Browse products').click();
  await expect(page).toHaveURL('/');
});

test('acceptance check 7: Cart merge on sign-in', async ({ page, shop }) => {
  const phone = generatePhone();
  const user = await shop.signIn(phone);
  const productId = await addNewProduct(shop, user, 2);
  const guest = await shop.createGuest();
  const lowStockProductId = await addNewProduct(shop, guest, 5, {
    stock: { warehouse: 4 },
  });
  await expect
    .poll(async () => (await guest.get(`/products/${productId}`)).status)
    .toBe(200);

  await openPageAs(page, guest, `/products/${productId}`);
  await getButton(page, 'Add to cart').click();
  await signIn(page, shop, phone);
  await getButton(
    page.getByRole('alert').filter({ hasText: 'were reduced' }),
    'View cart',
  ).click();

  await expect(getQuantityField(page, productId)).toHaveValue('3');
  await expect(
    page.getByText(`Product ${lowStockProductId}: reduced from 5 to 4`),
  ).toBeVisible();
  await expectServerQuantities(user, {
    [productId]: 3,
    [lowStockProductId]: 4,
  });
});

test('quantities can be stepped, typed, removed and restored', async ({
  page,
  shop,
}) => {
  const guest = await shop.createGuest();
  const productId = await addNewProduct(shop, guest, 1);
  await openPageAs(page, guest, '/cart');

  await increaseQuantity(page, productId);
  await expect(getLine(page, productId)).toContainText('200,000₮');
  await typeQuantity(page, productId, 12);
  await expect(getCartTab(page)).toHaveAccessibleName('Cart, 12 items');
  await getButton(page, 'Remove').click();
  await expect(page.getByText('Your cart is empty')).toBeVisible();
  await expectServerQuantities(guest, {});

  await getButton(page, 'Undo').click();
  await expectServerQuantities(guest, { [productId]: 12 });
  await expect(getLine(page, productId)).toContainText('Added in the app');
});

test('one Undo restores both lines of a double tap, from a toast above the subtotal', async ({
  page,
  shop,
}) => {
  const guest = await shop.createGuest();
  for (let count = 0; count < 3; count++) await addNewProduct(shop, guest, 2);
  const quantities = getQuantities(await fetchCart(guest));
  await page.clock.setFixedTime(Date.now());
  await openPageAs(page, guest, '/cart');

  await getButton(page, 'Remove').first().dblclick();
  await expect(page.getByRole('alert')).toContainText('2 items removed');
  await page.getByText('Subtotal').click({ trial: true, timeout: 3000 });
  await getButton(page, 'Undo').click();
  await expect(getCartTab(page)).toHaveAccessibleName('Cart, 6 items');
  await expectServerQuantities(guest, quantities);

  await typeQuantity(page, Object.keys(quantities)[0], 0);
  await expect(getCartTab(page)).toHaveAccessibleName('Cart, 4 items');
});

test('prices, stock and availability are live', async ({ page, shop }) => {
  const [store] = await shop.query(
    'SELECT id, name_en FROM stores WHERE active',
  );
  const guest = await shop.createGuest();
  const productId = await addNewProduct(shop, guest, 2, {
    stock: { warehouse: 5, [store.id]: 2 },
  });
  const line = getLine(page, productId);
  await openPageAs(page, guest, '/cart');
  await page.getByText('Everything is in stock at 1 store').click();
  await expect(page.getByText(store.name_en, { exact: true })).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(page.getByText(store.name_en, { exact: true })).toBeHidden();

  await shop.queryAsBackoffice(
    'UPDATE products SET price = 90000 WHERE id = $1',
    [productId],
  );
  await expect(line).toContainText('Price down from 100,000₮');
  await expect(line).toContainText('180,000₮');
  await setStock(shop.database, productId, { warehouse: 0 });
  await expect(line).toContainText('No delivery');
  await setStock(shop.database, productId, { [store.id]: 1 });
  await expect(line).toContainText('Only 1 available');
  await expect(getButton(page, 'Checkout')).toBeEnabled();
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
  await getButton(line, 'Change to 1').click();
  await expectServerQuantities(guest, { [productId]: 1 });

  await setStock(shop.database, productId, { [store.id]: 0 });
  await expect(line).toContainText('Sold out');
  await shop.queryAsBackoffice(
    'UPDATE products SET active = false WHERE id = $1',
    [productId],
  );
  await expect(line).toContainText('No longer available');
  await getButton(line, 'Remove from cart').click();
  await expectServerQuantities(guest, {});
});

test("a cashier opens a new guest's cart by its code, and the added line appears", async ({
  page,
  shop,
}) => {
  const productId = await insertProduct(shop.database);
  await page.goto('/cart');
  await page.getByText('Shopping in a store?').click();
  await expect(
    page.getByRole('img', { name: 'QR code of your cart' }),
  ).toBeVisible();
  const code = await page.getByText(/^\d{4} \d{4} \d{4}$/).textContent();

  const [{ key }] = await shop.queryAsBackoffice(
    'SELECT resolve_cart_code($1) AS key',
    [code],
  );
  await applyStoreOperations(shop, key, createAddOperation(productId));
  await expect(getLine(page, productId)).toContainText('Added in store');
  await expect(page.getByText(code)).toBeHidden();
  await expect(getCartTab(page)).toHaveAccessibleName('Cart, 1 item');
});

test("offline edits survive a restart, and do not overwrite a store's edit", async ({
  page,
  shop,
}) => {
  const guest = await shop.createGuest();
  const steppedId = await addNewProduct(shop, guest, 1);
  const typedId = await addNewProduct(shop, guest, 1);
  await openPageAs(page, guest, '/cart');
  await expect(getLine(page, typedId)).toBeVisible();
  await setNetworkMode(page, 'Offline');
  await typeQuantity(page, typedId, 7);
  await increaseQuantity(page, steppedId);

  await page.reload();
  await expect(getQuantityField(page, typedId)).toHaveValue('7');
  await expect(page.getByText('Not synced yet')).toHaveCount(2);
  await expect(getButton(page, 'Checkout')).toBeDisabled();
  await applyStoreOperations(
    shop,
    guest.ownerKey,
    createAddOperation(steppedId),
    createAddOperation(typedId),
  );

  await setNetworkMode(page, 'Wi-Fi');
  await expect(page.getByText('your change was not applied')).toBeVisible();
  await expect(getQuantityField(page, typedId)).toHaveValue('2');
  await getButton(page, 'Change to 7').click();
  await expectServerQuantities(guest, { [steppedId]: 3, [typedId]: 7 });
  await expect(page.getByText('Not synced yet')).toHaveCount(0);
});

test("two tabs keep each other's queued edits, also after one closes", async ({
  page,
  context,
  shop,
}) => {
  const guest = await shop.createGuest();
  const productId = await addNewProduct(shop, guest, 1);
  await openPageAs(page, guest, '/cart');
  const otherTab = await context.newPage();
  await otherTab.goto('/cart');
  for (const tab of [page, otherTab])
    await expect(getLine(tab, productId)).toBeVisible();

  await context.route('**/api/**', route => route.abort());
  for (const tab of [page, otherTab, page, otherTab])
    await increaseQuantity(tab, productId);
  await otherTab.close();
  await context.unroute('**/api/**');
  await expectServerQuantities(guest, { [productId]: 5 });
  await expect(getQuantityField(page, productId)).toHaveValue('5');
});

test('the cart converges with WebSockets blocked', async ({ page, shop }) => {
  const guest = await shop.createGuest();
  const productId = await addNewProduct(shop, guest, 1);
  await page.routeWebSocket('**/api/events', socket => socket.close());
  await openPageAs(page, guest, '/cart');
  await increaseQuantity(page, productId);
  await expectServerQuantities(guest, { [productId]: 2 });

  await applyStoreOperations(
    shop,
    guest.ownerKey,
    createAddOperation(productId),
  );
  await expect(getQuantityField(page, productId)).toHaveValue('3');
});

test('a tap on the stepper renders in the next frame while the network hangs', async ({
  page,
  shop,
}) => {
  const guest = await shop.createGuest();
  const products = await shop.query(
    'SELECT id FROM products WHERE active LIMIT 199',
  );
  await sendCartOperations(
    guest,
    ...products.map(({ id }) => createAddOperation(id)),
  );
  const productId = await addNewProduct(shop, guest, 1);
  await page.route('**/api/cart/operations', () => {});
  await openPageAs(page, guest, '/cart');

  const valuesByFrame = await getLine(page, productId).evaluate(async line => {
    const values = [];
    while (values.length < 3) {
      line.querySelector('[aria-label="Increase quantity"]').click();
      await new Promise(requestAnimationFrame);
      values.push(line.querySelector('input').value);
    }
    return values;
  });
  expect(valuesByFrame).toEqual(['2', '3', '4']);
});

test('checkout waits for the queue to empty', async ({ page, shop }) => {
  const guest = await shop.createGuest();
  const productId = await addNewProduct(shop, guest, 1);
  await page.route('**/api/cart/operations', route => route.abort());
  await openPageAs(page, guest, '/cart');
  await increaseQuantity(page, productId);
  await getButton(page, 'Checkout').click();
  await expect(page.getByText('Saving your cart changes')).toBeVisible();
  await expect(getButton(page, 'Place order')).toBeDisabled();

  await page.unroute('**/api/cart/operations');
  await expect(getButton(page, 'Place order')).toBeEnabled();
  await expectServerQuantities(guest, { [productId]: 2 });
});

test('sign-out warns of unsent edits and leaves no cart on the device', async ({
  page,
  shop,
}) => {
  const user = await shop.signIn();
  const productId = await addNewProduct(shop, user, 1);
  await page.route('**/api/cart/operations', route => route.abort());
  await openPageAs(page, user, '/cart');
  await increaseQuantity(page, productId);

  await page.getByRole('tab', { name: 'Account' }).click();
  await getButton(page, 'Sign out').click();
  await expect(
    page.getByText('1 change to your cart has not been sent'),
  ).toBeVisible();
  await getButton(page, 'Sign out').last().click();
  await getCartTab(page).click();
  await expect(page.getByText('Your cart is empty')).toBeVisible();
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect
    .poll(readStorage)
    .not.toMatch(new RegExp(`${productId}|${user.ownerKey}`));
});
