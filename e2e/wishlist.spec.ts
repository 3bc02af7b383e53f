import { generatePhone, insertProduct } from '@avdar/dev/testing/index';

import { expect, test } from './support/fixtures';
import { completeSignIn, openPageAs } from './support/session';

test('a guest saves a product by signing in, sees its current price, and moves it to the cart', async ({
  page,
  shop,
}) => {
  const productId = await insertProduct(shop.database);
  const path = `/products/${productId}`;
  await expect.poll(async () => (await shop.api.get(path)).status).toBe(200);
  await page.goto(path);
  await page.getByRole('button', { name: 'Add to wishlist' }).click();
  await completeSignIn(page, shop, generatePhone());
  await expect(page).toHaveURL(path);
  await expect(
    page.getByRole('button', { name: 'Remove from wishlist' }),
  ).toBeVisible();

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('link', { name: 'Wishlist' }).click();
  await expect(
    page.getByRole('link', { name: /100,000₮.*In stock/ }),
  ).toBeVisible();
  await shop.database
    .updateTable('products')
    .set({ price: 89_900 })
    .where('id', '=', productId)
    .execute();
  await expect(page.getByRole('link', { name: '89,900₮' })).toBeVisible();

  await page.getByRole('button', { name: 'Move to cart' }).click();
  await expect(page.getByText('Your wishlist is empty')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Cart, 1 item' })).toBeVisible();
});

test('a second tap during a slow request takes effect after it', async ({
  page,
  shop,
}) => {
  const customer = await shop.signIn();
  await openPageAs(page, customer, '/products/AV100001');
  const pendingRoutes = [];
  await page.route('**/api/wishlist/*', route => pendingRoutes.push(route), {
    times: 1,
  });
  await page.getByRole('button', { name: 'Add to wishlist' }).click();
  await page.getByRole('button', { name: 'Remove from wishlist' }).click();

  const removal = page.waitForResponse(
    response => response.request().method() === 'DELETE',
  );
  await pendingRoutes[0].continue();
  await removal;
  expect((await customer.get('/wishlist')).body.items).toEqual([]);
  await expect(
    page.getByRole('button', { name: 'Add to wishlist' }),
  ).toBeVisible();
});
