import { generatePhone } from '@avdar/dev/testing/index';

import { getSearchInput } from './support/catalog';
import { expect, test } from './support/fixtures';
import { setNetworkMode } from './support/network';
import {
  getStoredSession,
  openPageAs,
  requestCode,
  signIn,
} from './support/session';

const PRODUCT_PATH = '/products/AV100001';

test('acceptance check 10: Language switch', async ({ page, shop }) => {
  const { name } = (await shop.api.get(PRODUCT_PATH)).body;
  const customer = await shop.signIn();
  await customer.patch('/me', { language: 'mn' });
  await openPageAs(page, customer, PRODUCT_PATH);
  await expect(
    page.getByRole('heading', { name: name.mn }).last(),
  ).toBeVisible();
  const timeOrigin = await page.evaluate(() => performance.timeOrigin);

  await page.getByRole('tab', { name: 'Бүртгэл' }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page).toHaveTitle('Account · Avdar');
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(
    page.getByRole('heading', { name: name.en }).last(),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Add to cart' }).first(),
  ).toBeVisible();
  await expect(
    page.getByRole('heading').filter({ hasText: /[а-яөү]/i }),
  ).toHaveCount(0);
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(timeOrigin);
  await expect
    .poll(async () => (await customer.get('/me')).body.language)
    .toBe('en');
});

test('sign-in explains an invalid number and a wrong, exhausted and expired code', async ({
  page,
  shop,
}) => {
  const phone = generatePhone();
  const updateCode = values =>
    shop.database
      .updateTable('signInCodes')
      .set(values)
      .where('phone', '=', phone)
      .execute();
  const resendCode = async () => {
    await page.getByRole('button', { name: 'Send a new code' }).click();
    await expect(codeField).toBeEmpty();
  };
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('1234');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Enter an 8-digit mobile number')).toBeVisible();

  const codeField = await requestCode(
    page,
    `(+976) ${phone.slice(4, 8)}-${phone.slice(8)}`,
  );
  await expect(page.getByText(/New code in \d:\d\d/)).toBeVisible();
  const wrongCode =
    shop.sms.getLatestCode(phone) === '000000' ? '111111' : '000000';
  await codeField.fill(wrongCode);
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:signIn')))
    .toContain(phone);
  await page.reload();
  await expect(codeField).toBeVisible();
  expect(
    await shop.query(
      'SELECT attempt_count FROM sign_in_codes WHERE phone = $1',
      [phone],
    ),
  ).toEqual([{ attempt_count: 1 }]);
  await updateCode({ attemptCount: 4 });
  await codeField.fill(wrongCode);
  await expect(page.getByText('Too many wrong attempts')).toBeVisible();

  await resendCode();
  await updateCode({ expiresAt: '2020-01-01' });
  await codeField.fill(shop.sms.getLatestCode(phone));
  await expect(page.getByText('That code has expired')).toBeVisible();

  await resendCode();
  await codeField.fill(shop.sms.listMessages(phone)[0].text);
  await expect(page).toHaveURL('/account');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('sign-out warns of unsent cart edits, revokes the token, and leaves nothing to the next user', async ({
  page,
  shop,
}) => {
  const customer = await shop.signIn();
  await customer.put('/wishlist/AV100001');
  await openPageAs(page, customer, PRODUCT_PATH);
  await expect(
    page.getByRole('button', { name: 'Remove from wishlist' }),
  ).toBeVisible();
  await setNetworkMode(page, 'Offline');
  await page.getByRole('button', { name: 'Add to cart', exact: true }).click();

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(
    page.getByText('1 change to your cart has not been sent yet'),
  ).toBeVisible();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await setNetworkMode(page, 'Wi-Fi');
  await expect.poll(async () => (await customer.get('/me')).status).toBe(401);

  await signIn(page, shop, generatePhone());
  await page.getByRole('link', { name: 'Wishlist' }).click();
  await expect(page.getByText('Your wishlist is empty')).toBeVisible();
  await page.getByRole('tab', { name: 'Cart' }).click();
  await expect(page.getByText('Your cart is empty')).toBeVisible();
});

test('two tabs share one guest token and follow a sign-in', async ({
  page,
  context,
  shop,
}) => {
  const tabs = [page, await context.newPage()];
  const tokenRequests = [];
  await context.route('**/auth/guest', route => tokenRequests.push(route));
  for (const tab of tabs) await tab.goto(PRODUCT_PATH);
  for (const tab of tabs)
    await tab.getByRole('button', { name: 'Add to cart', exact: true }).click();
  await expect.poll(() => tokenRequests.length).toBe(1);
  await tokenRequests[0].continue();
  for (const tab of tabs)
    await expect(tab.getByRole('tab', { name: 'Cart, 2 items' })).toBeVisible();
  expect(tokenRequests).toHaveLength(1);

  await tabs[1].getByRole('tab', { name: 'Account' }).click();
  await signIn(page, shop, generatePhone());
  await expect(tabs[1].getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('a customer sets a display name, then deletes the account', async ({
  page,
  shop,
}) => {
  const customer = await shop.signIn();
  await openPageAs(page, customer, '/profile');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Saruul');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('link', { name: 'Saruul' }).click();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete account' })
    .click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByText('Welcome to Avdar')).toBeVisible();
  expect((await getStoredSession(page))?.token).not.toBe(customer.token);
  expect((await customer.get('/me')).status).toBe(401);
});

test('a revoked token signs the customer out with an explanation', async ({
  page,
  shop,
}) => {
  const customer = await shop.signIn();
  await openPageAs(page, customer, '/wishlist');
  await expect(page.getByText('Your wishlist is empty')).toBeVisible();
  await customer.post('/auth/sign-out');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page.getByText('Sign in to continue')).toBeVisible();
});

test("a customer's recent searches end with their session", async ({
  page,
  shop,
}) => {
  const readSearchState = () =>
    page.evaluate(() => localStorage.getItem('persist:search'));
  const customer = await shop.signIn();
  await openPageAs(page, customer, '/search');
  await getSearchInput(page).fill('kettle');
  await getSearchInput(page).press('Enter');
  await expect.poll(readSearchState).toContain('kettle');

  await customer.post('/auth/sign-out');
  await expect.poll(readSearchState).not.toContain('kettle');
});
