import { expect, test } from './support/fixtures';
import { setNetworkMode } from './support/network';

test('the URL, the title, reload and the back button follow tabs, screens and modals', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Cart' }).click();
  await expect(page).toHaveURL('/cart');
  await expect(page).toHaveTitle('Cart · Avdar');
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page).toHaveURL('/sign-in');

  await page.goBack();
  await expect(page.getByText('Welcome to Avdar')).toBeVisible();
  await expect(page.getByText('Your cart is empty')).toBeHidden();
  await page.reload();
  await expect(page.getByText('Welcome to Avdar')).toBeVisible();
  await page.goBack();
  await expect(page.getByText('Your cart is empty')).toBeVisible();
  await page.goBack();
  await expect(
    page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();
  await page.goForward();
  await expect(page).toHaveURL('/cart');
});

test('a deep link has its parent screens beneath it', async ({ page }) => {
  await page.goto('/products/AV100001/reviews');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/products/AV100001');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/');
});

test('an unknown URL offers the home page', async ({ page }) => {
  await page.goto('/no/such/page');
  await expect(page.getByText('This page does not exist')).toBeVisible();
  await expect(page).toHaveURL('/no/such/page');
  await page.getByRole('button', { name: 'Go to the home page' }).click();
  await expect(page).toHaveURL('/');
});

test('a screen opened without a network loads by itself once the network returns', async ({
  page,
}) => {
  await page.goto('/account');
  await setNetworkMode(page, 'Offline');
  await page.goto('/products/AV100001');
  await expect(
    page.getByRole('heading', { name: 'No connection' }),
  ).toBeVisible();
  await setNetworkMode(page, 'Cellular');
  await expect(
    page.getByRole('button', { name: 'Add to cart', exact: true }),
  ).toBeVisible();
});

test("a screen whose code failed to download opens after 'Try again'", async ({
  page,
  consoleProblems,
}) => {
  await page.route('**/assets/AccountScreen-*', route => route.abort());
  await page.goto('/account');
  await expect(page.getByText('This page could not be opened')).toBeVisible();
  expect(consoleProblems.splice(0).join()).toContain(
    'Failed to fetch dynamically imported module',
  );

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Welcome to Avdar')).toBeVisible();
});

test("a link to another shopper's order offers the lookup form", async ({
  page,
}) => {
  await page.goto(`/orders/${crypto.randomUUID()}/payment`);
  await expect(page.getByText('Order not found')).toBeVisible();
  await page.getByRole('button', { name: 'Find order' }).click();
  await expect(page).toHaveURL('/order-lookup');
});

test('a screen follows a theme change that coincides with opening it', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Cart' })).toBeVisible();
  for (const [colorScheme, path, text, expectedColor] of [
    ['dark', '/cart', 'Your cart is empty', /^rgb\(2\d\d,/],
    ['light', '/account', 'Welcome to Avdar', /^rgb\(\d\d?,/],
  ] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(url => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await expect(page.getByText(text)).toHaveCSS('color', expectedColor);
  }
});
