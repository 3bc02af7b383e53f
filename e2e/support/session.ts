import { expect } from '@playwright/test';

const SESSION_KEY = 'avdar.session';

/** Opens `path` as the guest or customer that `client` (an ApiClient) is. */
export async function openPageAs(page, client, path = '/') {
  const { status, body } = await client.get('/me');
  const session = { token: client.token, user: status === 200 ? body : null };
  // Any document of the origin can write its storage, and this one does not start the app.
  await page.goto(`${client.baseUrl}/api/health`);
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [SESSION_KEY, JSON.stringify(session)],
  );
  await page.goto(client.baseUrl + path);
}

/** Resolves to `{token, user}`, or null before the app has needed a token. */
export async function getStoredSession(page) {
  return JSON.parse(
    await page.evaluate(key => localStorage.getItem(key), SESSION_KEY),
  );
}

/** On the open sign-in screen, requests a code. Resolves to the code's field. */
export async function requestCode(page, phone) {
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await page.getByRole('button', { name: 'Get code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Verification code' });
  await expect(codeField).toBeVisible();
  return codeField;
}

/** Completes the open sign-in screen. `phone` is in E.164. */
export async function completeSignIn(page, shop, phone) {
  const codeField = await requestCode(page, phone);
  await codeField.fill(shop.sms.getLatestCode(phone));
  await expect(codeField).toBeHidden();
}

/** Signs in through the Account tab of the open app. */
export async function signIn(page, shop, phone) {
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await completeSignIn(page, shop, phone);
}
