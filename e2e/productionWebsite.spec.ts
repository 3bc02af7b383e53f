import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { startDevServer } from '@avdar/dev/server/devServer';
import { startTestServer } from '@avdar/dev/testing/index';
import { buildProductionWebsite } from '@avdar/dev/testing/productionWebsite';

import {
  expectPlayback,
  expectPlayButton,
  recordVideoRequests,
} from './support/feed';
import { expect, test } from './support/fixtures';

const FIRST_LOAD_BUDGET_BYTES = 600_000;

let website;
test.beforeAll(async () => {
  test.setTimeout(240_000);
  website = await buildProductionWebsite('test');
});

test("Home's compressed scripts and the fonts fit the first-load budget", () => {
  const html = readFileSync(path.join(website.directory, 'index.html'), 'utf8');
  const scripts = html.match(/assets\/[\w-]+\.js/g).map(file => `${file}.br`);
  const fonts = readdirSync(website.directory, { recursive: true }).filter(
    file => file.endsWith('.woff2'),
  );
  const byteCount = [...scripts, ...fonts].reduce(
    (sum, file) => sum + statSync(path.join(website.directory, file)).size,
    0,
  );
  expect(byteCount).toBeLessThan(FIRST_LOAD_BUDGET_BYTES);
});

test('the production website reloads offline and shows what was browsed', async ({
  page,
  context,
}) => {
  const server = await startTestServer({
    website,
  });
  const { name } = (await server.api.get('/products/AV100001')).body;
  const productHeading = page.getByRole('heading', { name: name.en }).last();
  try {
    await page.goto(`${server.baseUrl}/products/AV100001`);
    await expect(productHeading).toBeVisible();
    await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  } finally {
    await server.close();
  }

  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.reload();
  await expect(productHeading).toBeVisible();
  await expect(page.getByText('You are offline').last()).toBeVisible();
  await page.goto(`${server.baseUrl}/account`);
  await expect(page.getByText('Welcome to Avdar')).toBeVisible();
});

test('acceptance check 11: video autoplay, on the production website', async ({
  page,
  shop,
}) => {
  const server = await startDevServer({
    website,
    qpay: shop.qpay,
    environment: {
      PORT: '0',
      DATABASE_URL: shop.databaseUrl,
      MEDIA_DIRECTORY: shop.mediaDirectory,
    },
  });
  const videoRequests = recordVideoRequests(page);
  const reportConnectionType = (type: string) =>
    page.evaluate(value => {
      const connection: EventTarget = Reflect.get(navigator, 'connection');
      Object.defineProperty(connection, 'type', { value, configurable: true });
      connection.dispatchEvent(new Event('change'));
    }, type);

  try {
    // Desktop Chromium has navigator.connection without a type.
    await page.goto(`${server.baseUrl}/feed`);
    await expectPlayButton(page);
    await expect(page.getByLabel('Simulated network')).toHaveCount(0);
    await reportConnectionType('cellular');
    await expectPlayButton(page);
    expect(videoRequests).toEqual([]);

    await reportConnectionType('wifi');
    await expectPlayback(page);
    await reportConnectionType('cellular');
    await expectPlayButton(page);
  } finally {
    await page.close();
    await server.close();
  }
});
