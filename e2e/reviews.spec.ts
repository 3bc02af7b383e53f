import { insertProduct } from '@avdar/dev/testing/index';
import { insertOrder } from '@avdar/dev/testing/orders';

import { waitUntilIndexed } from './support/catalog';
import { expect, test } from './support/fixtures';
import { openPageAs } from './support/session';

async function openOrderedProduct(page, shop, status) {
  const productId = await insertProduct(shop.database);
  const customer = await shop.signIn();
  const order = await insertOrder(shop.database, {
    userId: customer.ownerKey,
    lines: [{ productId }],
    status,
  });
  await waitUntilIndexed(shop, productId);
  await Promise.all([
    page.waitForResponse('**/reviews/eligibility'),
    openPageAs(page, customer, `/products/${productId}`),
  ]);
  return { order, customer, productId };
}

test('acceptance check 9: Review eligibility', async ({ page, shop }) => {
  const { order } = await openOrderedProduct(page, shop, 'shipped');
  await expect(page.getByText('Customers can rate this item')).toBeVisible();
  await expect(page.getByText('Write a review')).toHaveCount(0);

  await shop.database
    .updateTable('orders')
    .set({ status: 'delivered' })
    .where('id', '=', order.id)
    .execute();
  await expect(page.getByText('Write a review')).toBeVisible();
});

test('a buyer reviews a delivered product once', async ({ page, shop }) => {
  await openOrderedProduct(page, shop, 'delivered');
  await page.getByRole('button', { name: 'Write a review' }).click();
  await page
    .getByRole('textbox', { name: 'Comment' })
    .fill('<b>Quiet</b> & quick');
  await page.getByRole('button', { name: 'Publish review' }).click();
  await expect(page.getByText('Choose from 1 to 5 stars.')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('button', { name: 'Publish review' }).click();

  await expect(page.getByText('1 review from a buyer')).toBeVisible();
  await expect(page.getByText('<b>Quiet</b> & quick')).toBeVisible();
  await expect(page.getByText('Write a review')).toHaveCount(0);
});

test('a review written while the page has no socket appears on it, as an excerpt', async ({
  page,
  shop,
}) => {
  await page.routeWebSocket('**/api/events', socket => socket.close());
  const { customer, productId } = await openOrderedProduct(
    page,
    shop,
    'delivered',
  );
  await expect(page.getByText('Write a review')).toBeVisible();

  await customer.post(`/products/${productId}/reviews`, {
    stars: 5,
    text: `Sturdy${'\n'.repeat(150)}frame`,
  });
  expect(await page.getByText('Sturdy').textContent()).toBe('Sturdy frame');
});
