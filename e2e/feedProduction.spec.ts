import { startDevServer } from '@avdar/dev/server/devServer';
import { buildProductionWebsite } from '@avdar/dev/testing/productionWebsite';

import {
  expectPlayback,
  expectPlayButton,
  recordVideoRequests,
} from './support/feed';
import { expect, test } from './support/fixtures';

test('acceptance check 11: video autoplay, on the production website', async ({
  page,
  shop,
}) => {
  test.slow();
  const server = await startDevServer({
    website: await buildProductionWebsite('feed-test'),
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
