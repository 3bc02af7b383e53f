import { copyNewestVideoPost } from '@avdar/dev/testing/posts';
import { swipeByTouch } from '@avdar/dev/testing/touch';

import {
  expectCaption,
  expectPlayback,
  expectPlayButton,
  getVideoState,
  getVisiblePost,
  recordVideoRequests,
  test,
} from './support/feed';
import { expect } from './support/fixtures';
import { getButton } from './support/locators';
import { setNetworkMode } from './support/network';

test.use({ hasTouch: true });

test('acceptance check 11: video autoplay', async ({ page }) => {
  const videoRequests = recordVideoRequests(page);
  await page.goto('/cart');
  await setNetworkMode(page, 'Cellular');
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expectPlayButton(page);
  expect(videoRequests).toEqual([]);

  await setNetworkMode(page, 'Wi-Fi');
  await expectPlayback(page);
  await expect(getButton(page, /^Play video/)).toBeHidden();
  // The visible video and the next one.
  await expect.poll(() => new Set(videoRequests).size).toBe(2);
});

test('20 video posts on cellular request no video, and a tap plays one small rendition', async ({
  page,
  shop,
}) => {
  await copyNewestVideoPost(shop, 22);
  const videoRequests = recordVideoRequests(page);
  await page.goto('/cart');
  await setNetworkMode(page, 'Cellular');
  await page.getByRole('tab', { name: 'Feed' }).click();
  for (let index = 0; index < 20; index++) {
    await expect(getVisiblePost(page)).toContainText(`Video ${index}`);
    await swipeByTouch(page, { y: -300 });
  }
  await expectCaption(page, 'Video 20');
  expect(videoRequests).toEqual([]);

  await getButton(page, /^Play video/).tap();
  await expectPlayback(page);
  await swipeByTouch(page, { y: -300 });
  await expectPlayButton(page);
  expect([...new Set(videoRequests)]).toEqual([
    expect.stringMatching(/video-small\.mp4$/),
  ]);
});

test('the poster and a spinner cover a slow load, and leaving Wi-Fi aborts the downloads', async ({
  page,
}) => {
  const pendingUrls = new Set<string>();
  await page.route(
    '**/*.mp4',
    route => void pendingUrls.add(route.request().url()),
  );
  page.on('requestfailed', request => pendingUrls.delete(request.url()));
  await page.goto('/feed');
  await expect(getVisiblePost(page).getByRole('progressbar')).toBeVisible();
  await expect(getVisiblePost(page).getByTestId('video-poster')).toHaveCSS(
    'z-index',
    '1',
  );
  await expect.poll(() => pendingUrls.size).toBe(2);

  await setNetworkMode(page, 'Cellular');
  await expectPlayButton(page);
  await expect.poll(() => pendingUrls.size).toBe(0);
});

test('a poster is drawn, and frees its pixels when its post unmounts', async ({
  page,
  shop,
}) => {
  await copyNewestVideoPost(shop, 3);
  await page.goto('/feed');
  const canvas = await getVisiblePost(page)
    .locator('canvas')
    .evaluateHandle((element: HTMLCanvasElement) => element);
  const getAlpha = () =>
    canvas.evaluate(
      element => element.getContext('2d')!.getImageData(0, 0, 1, 1).data[3],
    );
  await expect.poll(getAlpha).toBe(255);

  for (const caption of ['Video 1', 'Video 2']) {
    await swipeByTouch(page, { y: -300 });
    await expectCaption(page, caption);
  }
  await expect.poll(() => canvas.evaluate(({ width }) => width)).toBe(0);
});

test('a tap pauses, the bar seeks, and the pause outlasts a loss of Wi-Fi', async ({
  page,
}) => {
  await page.goto('/feed');
  await expectPlayback(page);
  await page.touchscreen.tap(100, 250);
  await expect.poll(() => getVideoState(page)).toMatchObject({ paused: true });
  await page.getByRole('slider').tap({ position: { x: 195, y: 38 } });
  const pausedState = { paused: true, currentTime: expect.closeTo(2, 0) };
  await expect.poll(() => getVideoState(page)).toMatchObject(pausedState);

  await setNetworkMode(page, 'Cellular');
  await expectPlayButton(page);
  await setNetworkMode(page, 'Wi-Fi');
  await expect.poll(() => getVideoState(page)).toMatchObject(pausedState);
  await getButton(page, 'Play video').click();
  await expectPlayback(page);
});

test('swiping back to a released video does not download it again', async ({
  page,
  shop,
}) => {
  await copyNewestVideoPost(shop, 5);
  const servedPaths: (string | undefined)[] = [];
  const recordPath = ({ url }: { url?: string }) => servedPaths.push(url);
  shop.app.server.on('request', recordPath);
  await page.goto('/feed');
  const firstUrl = await getVisiblePost(page)
    .locator('video')
    .getAttribute('src');
  for (const [key, index] of [
    ['ArrowDown', 1],
    ['ArrowDown', 2],
    ['ArrowUp', 1],
    ['ArrowUp', 0],
  ] as const) {
    await expectPlayback(page);
    await page.keyboard.press(key);
    await expectCaption(page, `Video ${index}`);
  }
  await expectPlayback(page);
  shop.app.server.off('request', recordPath);
  expect(
    servedPaths.filter(path => shop.baseUrl + path === firstUrl),
  ).toHaveLength(1);
});

test('the sound setting covers all posts and persists, and refused sound plays muted', async ({
  page,
}) => {
  await page.goto('/feed');
  await getButton(page, 'Turn sound on').click();
  await page.keyboard.press('ArrowDown');
  await expectPlayback(page, { muted: false });
  await page.goto('/cart');
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expectPlayback(page, { muted: false });

  // Automation counts as a user gesture, so the browser's rule is reproduced here.
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    let hasClicked = false;
    addEventListener('click', () => (hasClicked = true), true);
    HTMLMediaElement.prototype.play = function () {
      return this.muted || hasClicked
        ? play.call(this)
        : Promise.reject(new DOMException('', 'NotAllowedError'));
    };
  });
  await page.reload();
  await expectPlayback(page, { muted: true });
  await getButton(page, 'Turn sound on').click();
  await expectPlayback(page, { muted: false });
});

test('a failed video offers a retry', async ({ page }) => {
  await page.route('**/*.mp4', route => route.abort());
  await page.goto('/feed');
  await expect(getVisiblePost(page)).toContainText('This video did not load');
  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expectPlayback(page);
});

test.describe('with animations', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('fast swipes, a modal and a tab change leave at most one video playing', async ({
    page,
    shop,
  }) => {
    await copyNewestVideoPost(shop, 8);
    await page.goto('/feed');
    await expectCaption(page, 'Video 0');
    for (let index = 0; index < 6; index++)
      await page.keyboard.press('ArrowDown');
    await expectCaption(page, 'Video 6');
    await expectPlayback(page);
    await expect(page.locator('video')).toHaveCount(3);

    await getButton(page, 'New post').click();
    await expect(page.locator('video')).toHaveCount(0);
    await getButton(page, 'Close').click();
    await expectPlayback(page);
    await page.getByRole('tab', { name: 'Cart' }).click();
    await expect(page.locator('video')).toHaveCount(0);
    await page.getByRole('tab', { name: 'Feed' }).click();
    await expectCaption(page, 'Video 6');
    await expectPlayback(page);
  });

  test('the next video plays only while a drag shows it, and a cancelled drag returns to the first', async ({
    page,
    shop,
  }) => {
    const movePointer = async (y: number, playingIndex: number) => {
      await page.mouse.move(120, y, { steps: 3 });
      for (const index of [0, 1])
        await expect(page.locator('video').nth(index)).toHaveJSProperty(
          'paused',
          index !== playingIndex,
        );
    };
    await copyNewestVideoPost(shop, 2);
    await page.goto('/feed');
    await expectPlayback(page);
    await page.mouse.move(120, 500);
    await page.mouse.down();
    await page.mouse.move(120, 480);
    await movePointer(200, 1);
    await movePointer(520, 0);
    await movePointer(200, 1);

    await page.mouse.move(120, 440, { steps: 5 });
    await page.mouse.up();
    await expectCaption(page, 'Video 0');
    await expectPlayback(page);
  });
});
