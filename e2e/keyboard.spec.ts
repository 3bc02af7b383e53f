import { getProductCards } from './support/catalog';
import { getConfirmation } from './support/checkout';
import { expect, test } from './support/fixtures';
import { openPageAs } from './support/session';

const MAX_TAB_COUNT = 60;

test.use({ viewport: { width: 1280, height: 800 } });

async function pressTabUntilFocused(control) {
  await expect(control).toBeEnabled();
  for (let count = 0; count < MAX_TAB_COUNT; count++) {
    if (await control.evaluate(element => element.matches(':focus'))) return;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function activateControl(page, role, name) {
  await pressTabUntilFocused(page.getByRole(role, { name }));
  await page.keyboard.press('Enter');
}

test('a guest orders with the keyboard alone, and Back then skips Payment and Checkout', async ({
  page,
  shop,
}) => {
  await page.goto('/products/AV100001');
  await activateControl(page, 'button', /^Add to cart$/);
  await page.getByRole('tab', { name: 'Cart, 1 item' }).press('Enter');
  await activateControl(page, 'button', 'Checkout');
  await activateControl(page, 'radio', 'Pickup');
  await pressTabUntilFocused(page.getByRole('textbox', { name: 'Your name' }));
  await page.keyboard.insertText('Saraa');
  await page.keyboard.press('Tab');
  await page.keyboard.insertText('88114455');
  const orderResponse = page.waitForResponse('**/api/orders');
  await activateControl(page, 'button', 'Place order');
  const { invoice } = await (await orderResponse).json();
  await fetch(`${shop.baseUrl}/dev/invoices/${invoice.id}/pay`, {
    method: 'POST',
  });
  await expect(getConfirmation(page)).toBeVisible();
  await expect(page.getByRole('link', { name: '1 ×' })).toBeVisible();

  await page.goBack();
  await expect(page).toHaveURL('/cart');
  await expect(page.getByText('Your cart is empty')).toBeVisible();
});

test('PageDown scrolls a page that has just opened, and Back restores the focus', async ({
  page,
}) => {
  await page.goto('/categories');
  const link = page.getByRole('link', { name: 'Soundbars' });
  await expect(link).toBeInViewport();
  await page.keyboard.press('PageDown');
  await expect(link).not.toBeInViewport();

  await link.press('Enter');
  await expect(page).toHaveURL('/categories/soundbars');
  await expect(page.getByRole('main')).toBeFocused();
  await page.goBack();
  await expect(link).toBeFocused();
});

test('a modal is a dialog that holds the focus, keeps its input and closes on Escape or a click outside', async ({
  page,
  shop,
}) => {
  await openPageAs(page, await shop.signIn(), '/addresses');
  await activateControl(page, 'button', 'Add an address');
  const dialog = page.getByRole('dialog', { name: 'Address' });
  const detailField = page.getByRole('textbox', { name: 'Address details' });
  await expect(dialog).toBeVisible();
  await expect(
    page.locator('[inert]').getByText('No saved addresses'),
  ).toBeVisible();

  await activateControl(page, 'button', 'City or province');
  const picker = page.getByRole('dialog', { name: 'City or province' });
  await expect(picker).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(picker).toBeHidden();

  await detailField.fill('Building 12');
  await page.setViewportSize({ width: 800, height: 800 });
  await expect(dialog).toBeHidden();
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(dialog).toBeVisible();
  await expect(detailField).toHaveValue('Building 12');

  await page.mouse.click(100, 400);
  await activateControl(page, 'button', 'Keep editing');
  await expect(page.getByRole('dialog', { name: 'Discard' })).toBeHidden();
  await detailField.click();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog', { name: 'Discard' })).toBeVisible();
  await activateControl(page, 'button', 'Discard');
  await expect(page).toHaveURL('/addresses');
  await expect(
    page.getByRole('button', { name: 'Add an address' }),
  ).toBeFocused();
});

test('the site header switches the language', async ({ page }) => {
  await page.goto('/cart');
  await page.getByRole('button', { name: 'Монгол' }).press('Enter');
  await expect(page.getByText('Таны сагс хоосон байна')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'mn');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Your cart is empty')).toBeVisible();
});

test('Tab follows the order of a result list whose rows are recycled', async ({
  page,
  shop,
}) => {
  const { items } = (
    await shop.api.get('/products?category=televisions&limit=60')
  ).body;
  await page.goto('/categories/televisions');
  await getProductCards(page).first().focus();
  for (const { id } of items.slice(1)) {
    const card = page.locator(`[href="/products/${id}"]:visible`);
    await expect(card).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(card).toBeFocused();
  }
});

test('arrow keys move through a radio group', async ({ page }) => {
  await page.goto('/categories/televisions');
  await page.getByRole('radio', { checked: true }).press('ArrowRight');
  await page.keyboard.press('Space');
  await expect(page).toHaveURL('/categories/televisions?sort=price_asc');
});
