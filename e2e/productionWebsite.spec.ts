import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { startTestServer } from '@avdar/dev/testing/index';
import { createBuiltWebsite } from '@avdar/server';

import { expect, test } from './support/fixtures';

const OUTPUT_DIRECTORY = path.resolve('.data/test/production-website');

const FIRST_LOAD_BUDGET_BYTES = 600_000;

test.beforeAll(async () => {
  test.setTimeout(240_000);
  await promisify(execFile)('npm', [
    'run',
    'build:web',
    '-w',
    '@avdar/app',
    '--',
    '--outDir',
    OUTPUT_DIRECTORY,
  ]);
});

test("Home's compressed scripts and the fonts fit the first-load budget", () => {
  const html = readFileSync(path.join(OUTPUT_DIRECTORY, 'index.html'), 'utf8');
  const scripts = html.match(/assets\/[\w-]+\.js/g).map(file => `${file}.br`);
  const fonts = readdirSync(OUTPUT_DIRECTORY, { recursive: true }).filter(
    file => file.endsWith('.woff2'),
  );
  const byteCount = [...scripts, ...fonts].reduce(
    (sum, file) => sum + statSync(path.join(OUTPUT_DIRECTORY, file)).size,
    0,
  );
  expect(byteCount).toBeLessThan(FIRST_LOAD_BUDGET_BYTES);
});

test('the production website reloads offline and shows what was browsed', async ({
  page,
  context,
}) => {
  const server = await startTestServer({
    website: createBuiltWebsite(OUTPUT_DIRECTORY),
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
