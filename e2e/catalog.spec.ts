import {
  insertProduct,
  insertStore,
  setDeliveryZone,
  setStock,
} from '@avdar/dev/testing/index';
import { swipeByTouch } from '@avdar/dev/testing/touch';

import {
  getProductCards,
  readProductCards,
  waitUntilIndexed,
} from './support/catalog';
import { expect, test } from './support/fixtures';
import { setNetworkMode } from './support/network';

// The first page is about 6,000 px high.
const SECOND_PAGE_OFFSET = 9000;

/** Resolves to the offset reached, once the list has received the scroll event. */
function scrollResults(page, offset) {
  return page.getByTestId('results').evaluate(async (list, offset) => {
    list.scrollTop = offset;
    await new Promise(requestAnimationFrame);
    return list.scrollTop;
  }, offset);
}

async function openNewProduct(page, shop, overrides) {
  const productId = await insertProduct(shop.database, overrides);
  await waitUntilIndexed(shop, productId);
  await page.goto(`/products/${productId}`);
  return productId;
}

test('a list pages as it scrolls and keeps its position after Back', async ({
  page,
}) => {
  await page.goto('/categories');
  await page.getByRole('link', { name: /^Televisions/ }).click();
  await expect
    .poll(() => scrollResults(page, SECOND_PAGE_OFFSET))
    .toBe(SECOND_PAGE_OFFSET);
  const findCardInView = async () =>
    (await readProductCards(page)).find(({ top }) => top > 110 && top < 500);
  await expect.poll(findCardInView).toBeDefined();
  const card = await findCardInView();

  await page.mouse.click(100, card.top + 60);
  await expect(page).toHaveURL(card.path);
  await expect(
    page.getByRole('heading', { name: 'Specifications' }),
  ).toBeVisible();
  await page.goBack();
  await expect.poll(findCardInView).toEqual(card);
});

test('a list whose end is reached during a refetch loads its next page afterwards', async ({
  page,
  context,
  shop,
}) => {
  const { items } = (
    await shop.api.get('/products?category=televisions&limit=37')
  ).body;
  const [lastCard, nextPageCard] = items
    .slice(-2)
    .map(({ id }) =>
      page.getByTestId('results').locator(`[href="/products/${id}"]`),
    );
  await page.goto('/categories/televisions');
  await expect(getProductCards(page).first()).toBeVisible();
  await setNetworkMode(page, 'Offline');
  await expect(
    page.getByRole('status').getByText('You are offline'),
  ).toBeVisible();

  const pendingRoutes = [];
  await context.route(/category=televisions&limit=36$/, route =>
    pendingRoutes.push(route),
  );
  await setNetworkMode(page, 'Wi-Fi');
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await expect
    .poll(async () => {
      await scrollResults(page, SECOND_PAGE_OFFSET);
      return lastCard.isVisible();
    })
    .toBe(true);
  await expect(nextPageCard).toBeHidden();

  await pendingRoutes[0].continue();
  await expect(nextPageCard).toBeVisible();
});

test("a product opens with the list's summary, before its details arrive", async ({
  page,
  context,
}) => {
  await page.goto('/categories/sofas');
  const card = getProductCards(page).first();
  const price = await card.getByTestId('product-price').innerText();
  await context.route('**/api/products/**', () => {});
  await card.click();
  await expect(page.getByTestId('product-heading')).toContainText(price);
  await expect(page.getByRole('button', { name: 'Add to cart' })).toBeEnabled();
});

test('price and stock change on the open page', async ({ page, shop }) => {
  const productId = await openNewProduct(page, shop, {
    price: 250_000,
    stock: { warehouse: 9 },
  });
  await expect(page.getByTestId('delivery-stock')).toContainText('9 in stock');

  await shop.database
    .updateTable('products')
    .set({ price: 199_900 })
    .where('id', '=', productId)
    .execute();
  await expect(page.getByTestId('product-heading')).toContainText('199,900₮');

  await setStock(shop.database, productId, { warehouse: 0, 'ub-central': 2 });
  await expect(page.getByTestId('product-heading')).toContainText(
    'In stores only',
  );
  await expect(page.getByTestId('store-stock').first()).toContainText(
    'Only 2 left',
  );

  await setStock(shop.database, productId, { 'ub-central': 0 });
  await expect(page.getByRole('button', { name: 'Sold out' })).toBeDisabled();
});

test('the region is remembered, with its fee, days and stores first', async ({
  page,
  shop,
}) => {
  await setDeliveryZone(shop.database, {
    province: 'MN-064',
    fee: 37_000,
    freeOver: 900_000,
    etaDays: 4,
  });
  await insertStore(shop.database, {
    province: 'MN-064',
    nameEn: 'Choir store',
  });
  await openNewProduct(page, shop, {});
  await page.getByRole('button', { name: 'Deliver to' }).click();
  await page.getByRole('searchbox').fill('говьсумбэр');
  await page.getByRole('radio').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await expect(page.getByTestId('delivery-stock')).toContainText(
    'Arrives in 4 days',
  );
  await expect(page.getByTestId('delivery-stock')).toContainText(
    'Fee 37,000₮, free from 900,000₮',
  );
  await expect(page.getByTestId('store-stock').first()).toContainText(
    'Choir store',
  );
});

test('a typed and stepped quantity reaches the cart', async ({ page }) => {
  await page.goto('/products/AV100001');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('2');
  await page.getByRole('button', { name: 'Increase quantity' }).click();
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.getByRole('button', { name: 'View cart' }).click();
  await expect(page).toHaveURL('/cart');
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue(
    '3',
  );
});

test('photos follow a swipe, and open full screen on a tap', async ({
  page,
  shop,
}) => {
  const { images } = (await shop.api.get('/products/AV100001')).body;
  const productId = await openNewProduct(page, shop, {
    images: [...images, ...images],
  });
  await page.getByTestId('photo-0').hover({ position: { x: 280, y: 150 } });
  await page.mouse.down();
  await page.mouse.move(20, 220, { steps: 6 });
  // The vertical leg leaves no horizontal velocity, so only the distance counts.
  await page.mouse.move(20, 260, { steps: 20 });
  await page.mouse.up();
  await expect(
    page.getByRole('tab', { name: 'Photo 2 of 6', selected: true }),
  ).toBeVisible();

  await page.getByRole('tab', { name: 'Photo 5 of 6' }).click();
  await expect(page.getByTestId('photo-4')).toBeInViewport({ ratio: 0.99 });
  await page.getByTestId('photo-4').click();
  const gallery = page.getByTestId('product-gallery');
  await expect(gallery.getByTestId('photo-4')).toBeInViewport({ ratio: 0.99 });
  await page.keyboard.press('ArrowRight');
  await expect(gallery.getByTestId('photo-5')).toBeInViewport({ ratio: 0.99 });
  await gallery.getByRole('button', { name: 'Zoom in' }).click();
  const image = gallery.getByTestId('photo-5').locator('img');
  await expect
    .poll(async () => (await image.boundingBox())?.width)
    .toBeGreaterThan(900);

  await page.keyboard.press('Escape');
  await expect(page).toHaveURL(`/products/${productId}`);
  await expect(page.getByTestId('photo-4')).toBeInViewport({ ratio: 0.99 });
});

test('an unknown product leads back to the catalog', async ({ page }) => {
  await page.goto('/products/unknown');
  await expect(page.getByText('Item not found')).toBeVisible();
  await page.getByRole('button', { name: 'Browse products' }).click();
  await expect(page).toHaveURL('/categories');
});

test('what was browsed stays readable offline after a restart', async ({
  page,
}) => {
  await page.goto('/categories/kettles');
  const productPath = await getProductCards(page).first().getAttribute('href');
  await getProductCards(page).first().click();
  await expect(page.getByTestId('store-stock').first()).toBeVisible();
  await expect(page.getByText('Brand', { exact: true })).toBeVisible();
  const heading = await page.getByTestId('product-heading').textContent();
  await setNetworkMode(page, 'Offline');

  await page.reload();
  await expect(
    page.getByRole('status').getByText('You are offline'),
  ).toBeVisible();
  await expect(page.getByTestId('product-heading')).toHaveText(heading);
  await expect(page.getByTestId('store-stock').first()).toBeVisible();
  await page.goto('/categories/kettles');
  await expect(getProductCards(page).first()).toHaveAttribute(
    'href',
    productPath,
  );

  await page.goto('/categories/sofas');
  await expect(
    page.getByRole('heading', { name: 'No connection' }),
  ).toBeVisible();
  await setNetworkMode(page, 'Wi-Fi');
  await expect(getProductCards(page).first()).toContainText(/sofa/i);
});

test('a photo that failed loads once the connection returns', async ({
  page,
}) => {
  const photoPattern = '**/media/products/*';
  await page.route(photoPattern, route => route.abort());
  await page.goto('/categories/kettles');
  const card = getProductCards(page).first();
  await expect(card).toBeVisible();
  await setNetworkMode(page, 'Offline');
  await expect(
    page.getByRole('status').getByText('You are offline'),
  ).toBeVisible();
  await expect(card.locator('img')).toHaveCount(0);

  await page.unroute(photoPattern);
  await setNetworkMode(page, 'Wi-Fi');
  await expect(card.locator('img')).toHaveCount(1);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 1000 } });

  test('a photo turns on a horizontal swipe, and scrolls the page on a vertical one', async ({
    page,
  }) => {
    await page.goto('/products/AV100001');
    await expect(page.getByTestId('delivery-stock')).toBeVisible();
    await swipeByTouch(page, { x: -220 });
    await expect(
      page.getByRole('tab', { name: 'Photo 1 of 3', selected: false }),
    ).toBeVisible();

    const heading = page.getByTestId('product-heading');
    const initialBox = await heading.boundingBox();
    await swipeByTouch(page, { y: -300 });
    await expect
      .poll(async () => (await heading.boundingBox()).y)
      .toBeLessThan(initialBox.y - 100);
    await expect(page).toHaveURL('/products/AV100001');
  });
});

test('a short phone shows the price without scrolling, and warns when more is added than is in stock', async ({
  page,
  shop,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/products/AV100001');
  await expect(
    page.getByTestId('product-heading').getByText(/₮$/),
  ).toBeInViewport({ ratio: 1 });

  await openNewProduct(page, shop, { stock: { warehouse: 1 } });
  await expect(page.getByTestId('delivery-stock')).toBeVisible();
  const addButton = page.getByRole('button', { name: 'Add to cart' });
  await addButton.click();
  await expect(page.getByRole('alert')).toContainText('Added to your cart');
  await addButton.click();
  await expect(page.getByRole('alert')).toContainText('only 1 in stock');
});

test('stored stock is marked while the server fails to refresh it', async ({
  page,
}) => {
  await page.goto('/categories/televisions');
  await getProductCards(page).first().click();
  await expect(page.getByTestId('delivery-stock')).toBeVisible();
  await page.goBack();

  await page.route('**/stock', route =>
    route.fulfill({
      status: 500,
      json: { error: { code: 'INTERNAL_ERROR', message: '', details: {} } },
    }),
  );
  await getProductCards(page).first().click();
  await expect(page.getByText('Showing saved information')).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Showing saved information')).toBeHidden();
});

test("a list shows the price that its product's page received", async ({
  page,
  shop,
}) => {
  const productId = await insertProduct(shop.database, {
    nameEn: 'Zirconium ladle',
  });
  await waitUntilIndexed(shop, productId);
  await page.goto('/search?q=zirconium');
  await getProductCards(page).click();
  await shop.query('UPDATE products SET price = 77700 WHERE id = $1', [
    productId,
  ]);
  await expect(page.getByTestId('product-heading')).toContainText('77,700₮');

  await page.goBack();
  await expect(getProductCards(page)).toContainText('77,700₮');
});

test('a subcategory keeps the filters and order, and an unknown category is not found', async ({
  page,
}) => {
  await page.goto(
    '/categories/major-appliances?brand=lg&sort=price_asc&spec.capacity=8',
  );
  await page.getByRole('link', { name: 'Refrigerators', exact: true }).click();
  await expect(page).toHaveURL(
    '/categories/refrigerators?brand=lg&sort=price_asc',
  );

  await page.goto('/categories/missing');
  await expect(
    page.getByRole('heading', { name: 'This page does not exist' }),
  ).toBeVisible();
});
