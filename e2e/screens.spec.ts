import { AxeBuilder } from '@axe-core/playwright';

import { seedDemoCustomer } from '@avdar/dev/demo/customers/seedDemoCustomer';
import { DEMO_CATALOG_OPTIONS, generateCatalog } from '@avdar/dev/demo/index';
import {
  createAddOperation,
  sendCartOperations,
} from '@avdar/dev/testing/cart';
import { PAGE_PATHS } from '@avdar/domain';

import { expect, test } from './support/fixtures';
import {
  listClippedTexts,
  listHorizontalOverflows,
  listSmallTargets,
  listTexts,
} from './support/pageAudit';
import { openPageAs } from './support/session';

/** For each route, a Mongolian and an English text that it exposes once its data has loaded. */
const LOADED_TEXTS = {
  Home: ['Бэлэн байгаа', 'In stock'],
  Categories: ['Саундбар', 'Soundbars'],
  Category: ['Бэлэн байгаа', 'In stock'],
  Search: ['хөргөгч', 'Refrigerator'],
  Product: ['Хүргэлт үнэгүй', 'Free delivery'],
  ProductGallery: ['Томруулах', 'Zoom in'],
  Reviews: ['Худалдан авагч', 'buyer'],
  WriteReview: ['Таны үнэлгээ', 'Your rating'],
  Cart: ['Нэгж үнэ', 'each'],
  Checkout: ['Нийт дүн', 'Delivery fee'],
  Orders: ['Төлөгдсөн', 'Paid'],
  Order: ['Хүргэгдсэн', 'Delivered'],
  Payment: ['Хаан банк', 'Khan bank'],
  OrderConfirmed: ['Захиалга баталгаажлаа', 'Order confirmed'],
  OrderLookup: ['Захиалгын дугаар', 'Order number'],
  Account: ['Гарах', 'Sign out'],
  Profile: ['Харагдах нэр', 'Display name'],
  Points: ['Цуглуулсан', 'Earned'],
  Warranties: ['хоног үлдсэн', 'days left'],
  Addresses: ['Улаанбаатар, Баянзүрх дүүрэг, 15-р хороо', 'Khoroo 15'],
  AddressForm: ['Дэлгэрэнгүй хаяг', 'Address details'],
  Wishlist: ['Сагсанд хийх', 'Move to cart'],
  Feed: ['Хуваалцах', 'Share'],
  Post: ['Хуваалцах', 'Share'],
  NewPost: ['Нийтлэх', 'Publish'],
  SignIn: ['Код авах', 'Get code'],
};

test.use({ viewport: { width: 320, height: 640 }, locale: 'mn-MN' });

/** Resolves to a new customer with the demo customer's history, and to each route's URL. */
async function prepareCustomer(shop) {
  const customer = await shop.signIn();
  await seedDemoCustomer(
    shop.database,
    customer.ownerKey,
    generateCatalog(DEMO_CATALOG_OPTIONS),
  );
  const orders = (await customer.get('/orders')).body.items;
  const findOrder = status => orders.find(order => order.status === status);
  const { productId } = findOrder('delivered').lines[0];
  await sendCartOperations(customer, createAddOperation(productId));
  const [post] = await shop.query(
    'SELECT id FROM posts WHERE bg_color IS NOT NULL ORDER BY created_at',
  );
  const orderStatuses = { Payment: 'pending_payment', OrderConfirmed: 'paid' };

  const getUrl = name =>
    PAGE_PATHS[name]
      .replace(':categoryId', 'televisions')
      .replace(':productId', productId)
      .replace(':orderId', findOrder(orderStatuses[name] ?? 'delivered').id)
      .replace(':postId', post.id)
      .replace('/search', '/search?q=hurgugch');
  return { customer, getUrl };
}

/** Longest first, so that removing one text leaves the others whole. */
async function listUserTexts(shop) {
  const rows = await shop.query(`
    SELECT text FROM reviews UNION SELECT display_name FROM users UNION SELECT caption FROM posts
    UNION SELECT unnest(ARRAY[label, khoroo, detail]) FROM addresses`);
  return rows
    .map(row => row.text)
    .filter(Boolean)
    .sort((first, second) => second.length - first.length);
}

/** Navigates through the history, which is several times faster than a page load. */
async function openRoute(page, url, loadedText) {
  await page.evaluate(path => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
  await expect
    .poll(() => listTexts(page), { intervals: [100] })
    .toContainEqual(expect.stringContaining(loadedText));
  await expect(page).toHaveURL(url);
}

async function listSeriousViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The page receives the change in its next frame.
  await page.evaluate(
    () =>
      new Promise(resolve =>
        requestAnimationFrame(() => requestAnimationFrame(resolve)),
      ),
  );
  const builder = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });
  // Only colours differ between the themes.
  if (colorScheme === 'dark') builder.withRules('color-contrast');
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

function expectNoProblems(screenName, problems) {
  for (const [kind, instances] of Object.entries(problems))
    expect.soft(instances, `${screenName}: ${kind}`).toEqual([]);
}

test('every route has a case', () => {
  expect(Object.keys(LOADED_TEXTS).sort()).toEqual(
    Object.keys(PAGE_PATHS).sort(),
  );
});

test('every route is accessible, fits 320 px in both languages and switches wholly to English', async ({
  page,
  shop,
}) => {
  test.setTimeout(360_000);
  const { customer, getUrl } = await prepareCustomer(shop);
  const untranslatedTexts = [...(await listUserTexts(shop)), 'Монгол'];
  // The feed shortens a long caption.
  const isExcerpt = text =>
    text.endsWith('…') &&
    untranslatedTexts.some(whole => whole.startsWith(text.slice(0, -1)));
  const removeUserTexts = text =>
    isExcerpt(text)
      ? ''
      : untranslatedTexts.reduce(
          (rest, part) => rest.replaceAll(part, ''),
          text,
        );
  const isMongolian = text =>
    /\p{Script=Cyrillic}/u.test(removeUserTexts(text));
  const listLayoutProblems = async () => ({
    clippedTexts: (await listClippedTexts(page)).filter(text =>
      /\p{L}/u.test(removeUserTexts(text)),
    ),
    overflows: await listHorizontalOverflows(page),
    smallTargets: await listSmallTargets(page),
  });
  // The dev server renders each demo picture on its first request.
  await page.route('**/media/products/*', route => route.abort());

  const customerRoutes = Object.keys(LOADED_TEXTS).filter(
    name => name !== 'SignIn',
  );
  for (const [client, names] of [
    [customer, customerRoutes],
    [await shop.createGuest(), ['SignIn']],
  ]) {
    await openPageAs(page, client, PAGE_PATHS.Account);
    await page.getByRole('radio', { name: 'Монгол' }).click();
    for (const name of names) {
      await openRoute(page, getUrl(name), LOADED_TEXTS[name][0]);
      expectNoProblems(`${name} in Mongolian`, {
        dark: await listSeriousViolations(page, 'dark'),
        light: await listSeriousViolations(page, 'light'),
        ...(await listLayoutProblems()),
      });
    }

    await openRoute(page, PAGE_PATHS.Account, 'English');
    await page.getByRole('radio', { name: 'English' }).click();
    for (const name of names) {
      await openRoute(page, getUrl(name), LOADED_TEXTS[name][1]);
      expectNoProblems(`${name} in English`, {
        untranslated: (await listTexts(page)).filter(isMongolian),
        ...(await listLayoutProblems()),
      });
    }
  }
});
