import { cp } from 'node:fs/promises';

import { expect, test as baseTest } from '@playwright/test';

import { getChromiumLaunchOptions } from '@avdar/dev/testing/chromium';
import { startTestServer, type TestServer } from '@avdar/dev/testing/index';
import { createBuiltWebsite } from '@avdar/server';

import { DEMO_MEDIA_DIRECTORY, WEBSITE_DIRECTORY } from './directories';

// Chromium itself reports each refused or failed request; tests cause those on purpose.
const NETWORK_MESSAGE_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

// A test's page lives for seconds, so spare renderers and optimizing compilers cost more CPU than they save.
const CHROMIUM_ARGUMENTS = [
  '--js-flags=--no-maglev --max-optimized-bytecode-size=0',
  `--disable-features=${[
    'SpareRendererForSitePerProcess',
    'WebUIOmniboxAimPopup',
    'WebUIOmniboxPopup',
    // This switch replaces Playwright's own, which has the following.
    'AimEnabled',
    'AvoidCorsURLLoaderRestartOnRedirect',
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'LensOverlay',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PaintHolding',
    'PreconnectToSearch',
  ].join()}`,
];

export const test = baseTest.extend<
  { consoleProblems: string[] },
  { shop: TestServer }
>({
  launchOptions: [
    ({}, use) => use(getChromiumLaunchOptions(CHROMIUM_ARGUMENTS)),
    { scope: 'worker' },
  ],

  /** The real server on a copy of the demo data, shared by the tests of one worker. */
  shop: [
    async ({}, use) => {
      const shop = await startTestServer({
        website: createBuiltWebsite(WEBSITE_DIRECTORY),
      });
      await cp(DEMO_MEDIA_DIRECTORY, shop.mediaDirectory, { recursive: true });
      await use(shop);
      await shop.close();
    },
    { scope: 'worker', timeout: 90_000 },
  ],

  baseURL: ({ shop }, use) => use(shop.baseUrl),

  /** Fails every test whose pages throw or log an error or a warning. */
  consoleProblems: [
    async ({ context }, use) => {
      const problems: string[] = [];
      context.on('weberror', webError =>
        problems.push(String(webError.error().stack)),
      );
      context.on('console', message => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !NETWORK_MESSAGE_PATTERN.test(message.text()))
          problems.push(message.text());
      });
      await use(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
