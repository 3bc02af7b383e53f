import { TEST_ADDRESS } from '@avdar/dev/testing/orders';

import { expect, test } from './support/fixtures';
import { setNetworkMode } from './support/network';
import { openPageAs } from './support/session';

test('a customer adds, edits and deletes addresses, and a failed save keeps the input', async ({
  page,
  shop,
}) => {
  const customer = await shop.signIn();
  await customer.post('/addresses', { ...TEST_ADDRESS, label: 'Flat' });
  const pressButton = name => page.getByRole('button', { name }).click();
  await openPageAs(page, customer, '/addresses');

  await pressButton('Add an address');
  await pressButton('Save');
  await expect(page.getByText('Choose a city or province.')).toBeVisible();
  await pressButton('City or province');
  await page.getByRole('radio', { name: 'Orkhon' }).click();
  await pressButton('District');
  await page.getByRole('radio', { name: 'Erdenet' }).click();
  await page
    .getByRole('textbox', { name: 'Address details' })
    .fill('Building 4, door 12');
  await page.getByRole('switch', { name: 'Use as my default address' }).click();

  const reloadQuestion = page.waitForEvent('dialog');
  await page.evaluate(() => setTimeout(() => location.reload()));
  await (await reloadQuestion).dismiss();

  await setNetworkMode(page, 'Offline');
  await pressButton('Save');
  await expect(page.getByText('Could not connect')).toBeVisible();
  await pressButton('Close');
  await pressButton('Keep editing');
  await setNetworkMode(page, 'Wi-Fi');
  await pressButton('Save');

  await pressButton(/Orkhon.*door 12.*Default/);
  await page.getByRole('textbox', { name: 'Label' }).fill('Parents');
  await pressButton('Save');
  await pressButton('Parents');
  await pressButton('Delete address');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(
    page.getByRole('button', { name: /Flat.*Khoroo 15.*Default/ }),
  ).toBeVisible();
  await expect(page.getByText('Parents')).toHaveCount(0);
});

test("the form opens with another device's edit, not with the cached address", async ({
  page,
  shop,
}) => {
  const customer = await shop.signIn();
  const { body: address } = await customer.post('/addresses', {
    ...TEST_ADDRESS,
    label: 'Flat',
  });
  await openPageAs(page, customer, '/addresses');
  await expect(page.getByRole('button', { name: 'Flat' })).toBeVisible();

  await customer.put(`/addresses/${address.id}`, {
    ...address,
    detail: 'Building 9, door 41',
  });
  await page.getByRole('button', { name: 'Flat' }).click();
  await expect(
    page.getByRole('textbox', { name: 'Address details' }),
  ).toHaveValue('Building 9, door 41');
});
