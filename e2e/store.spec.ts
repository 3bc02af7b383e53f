import { insertStoreCustomer } from '@avdar/dev/testing/backoffice';
import {
  applyStoreOperations,
  createAddOperation,
} from '@avdar/dev/testing/cart';
import { generatePhone, insertProduct } from '@avdar/dev/testing/index';
import { insertOrder } from '@avdar/dev/testing/orders';

import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { setNetworkMode } from './support/network';
import { openPageAs } from './support/session';

const STORE_ID = 'ub-central';
const POS_PATH = `/dev/pos?storeId=${STORE_ID}`;

function insertStoreProduct(shop, nameEn, price, warrantyMonths = 12) {
  return insertProduct(shop.database, {
    nameEn,
    price,
    warrantyMonths,
    stock: { warehouse: 10, [STORE_ID]: 3 },
  });
}

function clickButton(page, name) {
  return getButton(page, name).click();
}

async function addProductAtTerminal(terminal, query) {
  await terminal.getByLabel('Find a product').fill(query);
  await clickButton(terminal, 'Search');
  await clickButton(terminal, 'Add');
}

async function openCartAtTerminal(terminal, code) {
  await terminal.goto(POS_PATH);
  await terminal.getByLabel('Cart code').fill(code);
  await clickButton(terminal, 'Open cart');
}

async function getStoreStock(shop, productId) {
  const [{ available_qty }] = await shop.queryAsBackoffice(
    'SELECT available_qty FROM store_products WHERE store_id = $1 AND product_id = $2',
    [STORE_ID, productId],
  );
  return available_qty;
}

test('one cart goes from the website through an offline phone to a store sale', async ({
  page: phone,
  browser,
  shop,
}) => {
  test.slow();
  const televisionId = await insertStoreProduct(
    shop,
    'Orkhon television',
    2_000_000,
    24,
  );
  const standId = await insertStoreProduct(shop, 'Orkhon stand', 300_000);
  await insertStoreProduct(shop, 'Orkhon cable', 20_000);
  await expect
    .poll(async () => (await shop.api.get(`/products/${standId}`)).status)
    .toBe(200);
  const phoneNumber = generatePhone();
  const customer = await shop.signIn(phoneNumber);
  await shop.query(
    "INSERT INTO points_entries (user_id, delta, reason) VALUES ($1, 20000, 'earn')",
    [customer.ownerKey],
  );
  const desktop = await browser.newContext({
    viewport: { width: 1280, height: 800 },
  });
  const website = await desktop.newPage();
  const terminal = await desktop.newPage();

  await test.step('adds the television on the website', async () => {
    await openPageAs(website, customer, `/products/${televisionId}`);
    await website.getByRole('button', { name: 'Add to cart' }).click();
    await expect
      .poll(async () => (await customer.get('/cart')).body.lines)
      .toHaveLength(1);
    await website.goto('/cart');
  });

  await test.step('adds the stand on the phone without a signal', async () => {
    await openPageAs(phone, customer, `/products/${standId}`);
    await expect(
      phone.getByRole('button', { name: 'Add to cart' }),
    ).toBeEnabled();
    await setNetworkMode(phone, 'Offline');
    await phone.getByRole('button', { name: 'Add to cart' }).click();
    await phone.getByRole('button', { name: 'View cart' }).click();
    await expect(phone.getByText('Not synced yet')).toBeVisible();
    expect((await customer.get('/cart')).body.lines).toHaveLength(1);

    await setNetworkMode(phone, 'Cellular');
    await expect(getVisibleText(phone, '2,300,000₮')).toBeVisible();
    await expect(getVisibleText(website, 'Orkhon stand')).toBeVisible();
  });

  await test.step('the cashier opens the cart and adds a cable', async () => {
    await phone.getByText('Shopping in a store?').click();
    await openCartAtTerminal(
      terminal,
      await phone.getByText(/^\d{4} \d{4} \d{4}$/).textContent(),
    );
    await expect(terminal.getByLabel('Amount due')).toHaveText('2,300,000₮');
    await addProductAtTerminal(terminal, 'orkhon cable');
    await expect(phone.getByText('Added in store')).toBeVisible();
    await expect(getVisibleText(website, 'Orkhon cable')).toBeVisible();
  });

  await test.step('pays in the store, partly with points', async () => {
    await terminal
      .getByRole('listitem', { name: 'Orkhon television' })
      .getByLabel('Serial numbers')
      .fill('TV-2041');
    await terminal.getByLabel('Points to spend').fill('20,000');
    await clickButton(terminal, 'Complete sale');
    await expect(terminal.getByText('Sale complete')).toBeVisible();
    await expect(phone.getByText('Your cart is empty')).toBeVisible();
    await expect(website.getByText('Your cart is empty')).toBeVisible();
    expect(await getStoreStock(shop, televisionId)).toBe(2);
    expect(
      await shop.queryAsBackoffice(
        'SELECT status, total FROM order_overview WHERE customer_phone = $1',
        [phoneNumber],
      ),
    ).toEqual([{ status: 'picked_up', total: 2_300_000 }]);
  });

  await test.step('sees the order, points and warranties on the phone', async () => {
    await phone.goto('/orders');
    await expect(
      phone.getByRole('link', { name: 'Bought in store' }),
    ).toContainText('2,300,000₮');
    await phone.goto('/points');
    await expect(phone.getByTestId('points-balance')).toHaveText('23,000');
    await phone.goto('/warranties');
    await expect(
      phone.getByRole('link', { name: 'Warranty until' }),
    ).toHaveCount(3);
    await expect(
      phone.getByRole('link', { name: 'Orkhon television' }),
    ).toContainText(/TV-2041.*7[23]\d days left/);
  });
  await desktop.close();
});

test('a refused walk-in sale keeps its input, and a completed one can be voided', async ({
  page,
  shop,
}) => {
  const productId = await insertStoreProduct(
    shop,
    'Tuul <b>kettle</b>',
    100_000,
  );
  await page.goto(POS_PATH);
  await addProductAtTerminal(page, 'tuul <b>kettle');
  await clickButton(page, 'Increase quantity');
  await expect(page.getByLabel('Amount due')).toHaveText('200,000₮');
  await page.getByLabel('Unit price').fill('90 000');
  await page.getByLabel('Serial numbers').fill('K1, K2, K3');
  await clickButton(page, 'Complete sale');
  await expect(page.getByRole('alert')).toContainText('at most qty');
  await expect(page.getByLabel('Amount due')).toHaveText('180,000₮');

  await page.getByLabel('Serial numbers').fill('K1, K2');
  await clickButton(page, 'Complete sale');
  await expect(page.getByRole('listitem')).toContainText(
    /Tuul <b>kettle<\/b>\s+2 × 90,000₮ · K1, K2/,
  );
  expect(await getStoreStock(shop, productId)).toBe(1);

  await clickButton(page, 'Void sale');
  await expect(page.getByText('Return 180,000₮ to the customer')).toBeVisible();
  expect(await getStoreStock(shop, productId)).toBe(3);
});

test('the cashier overrides an open online payment and sells part of the cart', async ({
  page,
  shop,
}) => {
  const soldId = await insertStoreProduct(shop, 'Onon lamp', 50_000);
  const keptId = await insertStoreProduct(shop, 'Onon desk', 400_000);
  const { userId, cartCode } = await insertStoreCustomer(shop);
  await applyStoreOperations(
    shop,
    userId,
    createAddOperation(soldId),
    createAddOperation(keptId),
  );
  await insertOrder(shop.database, {
    userId,
    cartKey: userId,
    lines: [{ productId: soldId }],
    status: 'pending_payment',
  });

  await openCartAtTerminal(page, '1234');
  await expect(page.getByRole('alert')).toContainText('CART_CODE_INVALID');
  await openCartAtTerminal(page, cartCode);
  await page.getByRole('checkbox', { name: 'Onon desk' }).uncheck();
  await clickButton(page, 'Complete sale');
  await expect(page.getByRole('alert')).toContainText('PAYMENT_IN_PROGRESS');
  await page.getByRole('checkbox', { name: 'Override' }).check();
  await clickButton(page, 'Complete sale');
  await expect(page.getByText('Sale complete')).toBeVisible();

  await openCartAtTerminal(page, cartCode);
  await expect(
    page.getByRole('list', { name: 'Sale lines' }).getByRole('listitem'),
  ).toHaveText([/Onon desk/]);
});
