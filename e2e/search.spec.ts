import {
  getProductCards,
  getSearchInput,
  readProductCards,
} from './support/catalog';
import { expect, test } from './support/fixtures';

async function fetchProducts(shop, queryString) {
  return (await shop.api.get(`/products?${queryString}`)).body;
}

async function expectFirstResults(page, shop, queryString) {
  const { items, totalCount } = await fetchProducts(
    shop,
    `${queryString}&limit=4`,
  );
  expect(totalCount).toBeGreaterThan(1);
  await expect(
    page.getByText(`${totalCount} items`, { exact: true }),
  ).toBeVisible();
  await expect
    .poll(async () =>
      (await readProductCards(page)).slice(0, 4).map(card => card.path),
    )
    .toEqual(items.map(({ id }) => `/products/${id}`));
}

test('acceptance check 2: Search filters', async ({ page, shop }) => {
  await page.goto('/search');
  await getSearchInput(page).pressSequentially('tel');
  await expect(
    page
      .getByRole('option', { name: /television/i })
      .first()
      .getByTestId('highlight'),
  ).toHaveText(/^tel/i);
  await getSearchInput(page).press('Enter');

  const { totalCount } = await fetchProducts(
    shop,
    'q=tel&brand=samsung&maxPrice=2000000',
  );
  await page.getByRole('button', { name: 'Filters' }).click();
  await page
    .getByRole('group', { name: 'Brand' })
    .getByRole('button', { name: 'Show all' })
    .click();
  await page.getByRole('checkbox', { name: 'Samsung' }).click();
  await page
    .getByRole('textbox', { name: 'Price: Max' })
    .pressSequentially('2,000,000');
  await page.getByRole('button', { name: `Show ${totalCount} items` }).click();
  await expectFirstResults(page, shop, 'q=tel&brand=samsung&maxPrice=2000000');

  const cardsByPath = new Map();
  await expect
    .poll(
      async () => {
        for (const card of await readProductCards(page))
          cardsByPath.set(card.path, card);
        await page
          .getByTestId('results')
          .evaluate(list => (list.scrollTop += 400));
        return cardsByPath.size;
      },
      { intervals: [50] },
    )
    .toBe(totalCount);
  expect(
    [...cardsByPath.values()].filter(
      card => !card.text.includes('Samsung') || card.price > 2_000_000,
    ),
  ).toEqual([]);
});

test('the response to an older keystroke is ignored when it arrives last', async ({
  page,
  context,
}) => {
  let releaseResponse;
  const release = new Promise(resolve => (releaseResponse = resolve));
  const staleUrl = /suggestions\?q=so&/;
  await context.route(staleUrl, async route => {
    await release;
    await route.fulfill({
      json: {
        items: [{ type: 'term', text: 'stale suggestion', highlights: [] }],
      },
    });
  });
  await page.goto('/search');
  await Promise.all([
    page.waitForRequest(staleUrl),
    getSearchInput(page).pressSequentially('so'),
  ]);
  await getSearchInput(page).pressSequentially('fa');
  const currentOption = page.getByRole('option', { name: /^Sofas Category/ });
  await expect(currentOption).toBeVisible();

  await Promise.all([
    page.waitForEvent('requestfinished', request =>
      staleUrl.test(request.url()),
    ),
    releaseResponse(),
  ]);
  await getSearchInput(page).press('ArrowDown');
  await expect(page.getByRole('option', { selected: true })).toContainText(
    /sofa/i,
  );
  await expect(currentOption).toBeVisible();
  await expect(page.getByText('stale suggestion')).toBeHidden();
});

test('filters and order live in the URL and survive a reload', async ({
  page,
  shop,
}) => {
  await page.goto(
    '/categories/televisions?brand=samsung&brand=lg&minPrice=oops&fbclid=1',
  );
  await expectFirstResults(
    page,
    shop,
    'category=televisions&brand=samsung&brand=lg',
  );
  await page.getByRole('button', { name: 'Sort' }).click();
  await page.getByRole('radio', { name: 'Highest price' }).click();
  await page.getByRole('button', { name: 'Remove filter: Samsung' }).click();
  await expect(page).toHaveURL(
    '/categories/televisions?brand=lg&sort=price_desc',
  );

  await page.reload();
  await expectFirstResults(
    page,
    shop,
    'category=televisions&brand=lg&sort=price_desc',
  );
});

test('an empty result offers to clear the filters', async ({ page }) => {
  await page.goto('/search?q=sofa&maxPrice=1');
  await expect(page.getByText('No items match')).toBeVisible();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(getProductCards(page).first()).toContainText(/sofa/i);
  await expect(page).toHaveURL('/search?q=sofa');
});

test('the screen reports a corrected query and a dropped word', async ({
  page,
}) => {
  await page.goto('/search?q=samsng');
  await expect(page.getByText('Showing results for “samsung”.')).toBeVisible();
  await getSearchInput(page).fill('sofa qzxwvk');
  await getSearchInput(page).press('Enter');
  await expect(page.getByText('Nothing matches “qzxwvk”')).toBeVisible();
  await expect(getProductCards(page).first()).toContainText(/sofa/i);
});

test('a chip narrows a search to its product type', async ({ page, shop }) => {
  await page.goto('/search?q=iphone&sort=price_asc');
  await page.getByRole('button', { name: /^Smartphones · \d+/ }).click();
  await expectFirstResults(
    page,
    shop,
    'q=iphone&sort=price_asc&category=smartphones',
  );
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('the keyboard selects suggestions and recent searches', async ({
    page,
  }) => {
    await page.goto('/');
    const input = getSearchInput(page);
    await input.fill('kettle');
    await input.press('Enter');
    await expect(
      page.getByRole('heading', { name: 'Results for “kettle”' }),
    ).toBeVisible();
    await expect(input).toHaveValue('kettle');

    await input.fill('sofa');
    await expect(page.getByRole('option', { name: '₮' }).last()).toBeVisible();
    await input.press('Escape');
    await expect(page.getByRole('listbox')).toBeHidden();
    await input.press('ArrowDown');
    // Upwards, the selection passes the input and "Search for", and reaches the last product.
    for (let step = 0; step < 3; step++) await input.press('ArrowUp');
    await input.press('Enter');
    await expect(page.getByTestId('product-heading')).toContainText(/sofa/i);

    await page.goto('/');
    await input.press('ArrowDown');
    await expect(
      page.getByRole('option', { name: 'kettle', selected: true }),
    ).toBeVisible();
    await input.press('Enter');
    await expect(page).toHaveURL('/search?q=kettle');
  });

  test('the side panel filters by a numeric range and by store', async ({
    page,
    shop,
  }) => {
    await page.goto('/categories/desks');
    const widthGroup = page.getByRole('group', { name: 'Width' });
    const toggle = widthGroup.getByRole('button', { name: 'Width' });
    if ((await toggle.getAttribute('aria-expanded')) === 'false')
      await toggle.click();
    const maxWidth = page.getByRole('textbox', { name: 'Width: Max' });
    await maxWidth.fill('wide');
    await expect(widthGroup.getByText('Enter a number')).toBeVisible();
    await maxWidth.fill('120');
    await expectFirstResults(page, shop, 'category=desks&maxSpec.width=120');

    const storeGroup = page.getByRole('group', { name: 'In stock at a store' });
    await storeGroup.getByRole('button').click();
    await storeGroup.getByRole('radio').first().click();
    await page
      .getByRole('button', { name: 'Remove filter: Width up to 120 cm' })
      .click();
    await expect(maxWidth).toHaveValue('');
    await expect(page).toHaveURL(/desks\?storeId=[\w-]+$/);
    await expectFirstResults(
      page,
      shop,
      `category=desks&${new URL(page.url()).searchParams}`,
    );
  });
});
