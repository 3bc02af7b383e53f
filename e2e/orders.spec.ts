import { fetchOrder } from '@avdar/dev/testing/checkout';
import { generatePhone, insertProduct } from '@avdar/dev/testing/index';
import { insertOrder } from '@avdar/dev/testing/orders';
import { formatOrderNumber, formatPhone } from '@avdar/domain';

import { expect, test } from './support/fixtures';
import { getVisibleText } from './support/locators';
import { setNetworkMode } from './support/network';
import { openPageAs } from './support/session';

async function insertKettleOrder(shop, options) {
  const productId = await insertProduct(shop.database, {
    nameMn: 'Туршилтын данх',
    nameEn: 'Test kettle',
    stock: { warehouse: 5, 'ub-central': 5 },
  });
  return insertOrder(shop.database, {
    lines: [{ productId, serials: ['SN-77'] }],
    ...options,
  });
}

const setStatus = (shop, { id }, status) =>
  shop.queryAsBackoffice('UPDATE orders SET status = $2 WHERE id = $1', [
    id,
    status,
  ]);

test('follows an order to delivery, then shows its points and warranty', async ({
  page,
  shop,
}) => {
  const customer = await shop.signIn();
  const order = await insertKettleOrder(shop, { userId: customer.ownerKey });
  const socketAuthenticated = page
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived'));
  await openPageAs(page, customer, '/orders');
  await socketAuthenticated;
  await expect(page.getByRole('link', { name: 'Paid' })).toBeVisible();

  await setStatus(shop, order, 'processing');
  await expect(
    getVisibleText(
      page,
      `Order ${formatOrderNumber(order.number)}: Processing`,
    ),
  ).toBeVisible();
  await page.getByRole('button', { name: 'View' }).click();
  await expect(getVisibleText(page, 'Estimated delivery')).toBeVisible();

  await setStatus(shop, order, 'shipped');
  await setStatus(shop, order, 'delivered');
  const [{ endsAt }] = (await fetchOrder(customer, order.id)).warranties;
  const warrantyText = `Warranty until ${endsAt.replaceAll('-', '.')}`;
  await expect(getVisibleText(page, warrantyText)).toBeVisible();
  await expect(getVisibleText(page, 'Points earned')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([
    /Order placed\d/,
    /Paid\d/,
    /Processing\d/,
    /Shipped\d/,
    /Delivered\d/,
  ]);

  await page.goto('/points');
  await expect(page.getByTestId('points-balance')).toHaveText('1,000');
  await expect(page.getByRole('button', { name: 'Earned' })).toContainText(
    '+1,000',
  );
  await page.goto('/warranties');
  await expect(page.getByRole('link', { name: warrantyText })).toContainText(
    /SN-77.*36[456] days left/,
  );
});

test('opens a store purchase offline, in the language just chosen', async ({
  page,
  shop,
}) => {
  const customer = await shop.signIn();
  await insertKettleOrder(shop, {
    userId: customer.ownerKey,
    channel: 'store',
    storeId: 'ub-central',
    status: 'picked_up',
  });
  await openPageAs(page, customer, '/orders');
  await expect(
    page.getByRole('link', { name: 'Bought in store' }),
  ).toContainText('Test kettle');

  await setNetworkMode(page, 'Offline');
  await page.goto('/account');
  await page.getByRole('radio', { name: 'Монгол' }).click();
  await page.locator('a[href="/orders"]').click();
  await page.getByRole('link', { name: 'Туршилтын данх' }).click();
  await expect(getVisibleText(page, 'Серийн дугаар: SN-77')).toBeVisible();
});

test('a guest looks up a cancelled order and sees its refund', async ({
  page,
  shop,
}) => {
  const guestPhone = generatePhone();
  const { number } = await insertKettleOrder(shop, {
    guestPhone,
    status: 'cancelled',
  });
  await page.clock.install();
  await page.goto('/order-lookup');
  await page
    .getByRole('textbox', { name: 'Phone number' })
    .fill(formatPhone(guestPhone));

  for (const [typedNumber, expectedText] of [
    ['123', 'Enter the 12 digits'],
    ['0000 0000 0000', 'No order matches'],
    [`Order ${formatOrderNumber(number)}`, 'Refund due: 100,000₮'],
  ]) {
    await page.getByRole('textbox', { name: 'Order number' }).fill(typedNumber);
    await page.getByRole('button', { name: 'Find order' }).click();
    await expect(getVisibleText(page, expectedText)).toBeVisible();
  }

  await shop.query('UPDATE refunds SET settled_at = now()');
  await page.clock.fastForward(10_000);
  await expect(getVisibleText(page, 'Refund due: 100,000₮')).toBeHidden();
});
