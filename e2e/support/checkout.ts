import { expect } from '@playwright/test';

/** `name` is subtotal, delivery-fee, points-used or total. */
export function getAmountRow(page, name) {
  return page.getByTestId(name).filter({ visible: true });
}

export async function fillGuestContact(page, phone = '8811 4455') {
  await page.getByRole('textbox', { name: 'Your name' }).fill('Сараа');
  await page.getByRole('textbox', { name: 'Your phone number' }).fill(phone);
}

/** Presses Place order, and resolves to the order's id once the Payment screen is open. */
export async function submitOrder(page) {
  await page.getByRole('button', { name: 'Place order' }).click();
  await expect(page).toHaveURL(/\/payment$/);
  return page.url().split('/').at(-2);
}

export function getConfirmation(page) {
  return page.getByRole('heading', { name: 'Order confirmed' });
}

export async function payInFakeBank(page) {
  const bankOpened = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Khan bank', exact: true }).click();
  const bank = await bankOpened;
  await bank.getByRole('button', { name: 'Pay' }).click();
  const bankClosed = bank.waitForEvent('close');
  await bank
    .getByRole('button', { name: 'Return to the shop' })
    .evaluate(button => setTimeout(() => button.click(), 50));
  await bankClosed;
  await expect(getConfirmation(page)).toBeVisible();
}
