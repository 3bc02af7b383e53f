import { AxeBuilder } from '@axe-core/playwright';

import type { ApiClient } from '@avdar/dev/testing/index';
import { generatePhone } from '@avdar/dev/testing/index';
import { createPhoto, uploadMedia } from '@avdar/dev/testing/media';
import { copyNewestVideoPost } from '@avdar/dev/testing/posts';
import { swipeByTouch } from '@avdar/dev/testing/touch';
import type { Post } from '@avdar/domain';

import {
  expectCaption,
  expectPlayback,
  getVisiblePost,
  test,
} from './support/feed';
import { expect } from './support/fixtures';
import { getButton } from './support/locators';
import { setNetworkMode } from './support/network';
import { completeSignIn, openPageAs } from './support/session';

async function publishPhotos(author: ApiClient, caption: string, count = 1) {
  const media = [];
  while (media.length < count)
    media.push({
      url: (await uploadMedia(author, await createPhoto())).body.url,
    });
  return (await author.post<Post>('/posts', { media, caption })).body;
}

test('a double tap likes once without pausing, and the heart toggles', async ({
  page,
  shop,
}) => {
  await copyNewestVideoPost(shop, 1);
  const customer = await shop.signIn();
  const listLikes = () =>
    shop.query('SELECT FROM post_likes WHERE user_id = $1', [
      customer.ownerKey,
    ]);
  await page.clock.install();
  await openPageAs(page, customer, '/feed');
  await expectPlayback(page);

  // With timers stopped, a slow machine cannot turn a double tap into two taps.
  await page.clock.pauseAt(Date.now() + 10_000);
  for (let index = 0; index < 2; index++) {
    await page.mouse.dblclick(120, 300);
    await page.clock.runFor(400);
    await expect(getButton(page, 'Unlike, 1 like')).toBeVisible();
  }
  await page.clock.resume();
  await expect(page.getByTestId('heart-animation')).toBeAttached();
  await expect.poll(listLikes).toHaveLength(1);
  await expectPlayback(page);

  await getButton(page, 'Unlike, 1 like').click();
  await expect(getButton(page, 'Like, 0 likes')).toBeVisible();
  await expect.poll(listLikes).toHaveLength(0);
});

test('a guest who likes signs in and returns to the same post, though another was published', async ({
  page,
  shop,
}) => {
  await copyNewestVideoPost(shop, 3);
  await page.goto('/feed');
  await expectCaption(page, 'Video 0');
  await page.keyboard.press('ArrowDown');
  await expectCaption(page, 'Video 1');
  await publishPhotos(await shop.signIn(), 'Newer');

  await getButton(page, 'Like, 0 likes').click();
  await completeSignIn(page, shop, generatePhone());
  await expect(getButton(page, 'Unlike, 1 like')).toBeVisible();
  await expectCaption(page, 'Video 1');
  await page.keyboard.press('ArrowUp');
  await expectCaption(page, 'Video 0');
  await expect(page.getByText('Newer')).toBeAttached();
});

test.describe('on a phone', () => {
  test.use({ hasTouch: true });

  test('pull to refresh, sideways swipes and a long caption', async ({
    page,
    shop,
  }) => {
    await page.goto('/feed');
    await expectPlayback(page);
    await publishPhotos(
      await shop.signIn(),
      `${'Шинэ буйдан. '.repeat(160)}The end`,
      3,
    );
    await swipeByTouch(page, { y: 250 });
    await expectCaption(page, '1 / 3');
    await swipeByTouch(page, { x: -200 });
    await expectCaption(page, '2 / 3');

    await expect(getVisiblePost(page)).not.toContainText('The end');
    await getButton(page, /more$/).tap();
    await expect(getVisiblePost(page)).toContainText('The end');
    await expect(getButton(page, 'Show less')).toBeInViewport();
    await swipeByTouch(page, { y: -300 });
    await expect
      .poll(() =>
        page
          .getByText('The end')
          .evaluate(text => text.closest('[tabindex]')?.scrollTop),
      )
      .toBeGreaterThan(0);
    await expectCaption(page, '2 / 3');
  });
});

test('on a desktop, the wheel, the keys and the buttons move one post', async ({
  page,
  shop,
}) => {
  await copyNewestVideoPost(shop, 4);
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/feed');
  await expectPlayback(page);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 3000);
  await expectCaption(page, 'Video 1');
  await page.keyboard.press('Space');
  await expect(getButton(page, 'Play video')).toBeVisible();
  await getButton(page, 'Next post').click();
  await expectCaption(page, 'Video 2');
  await page.keyboard.press('ArrowUp');
  await expectCaption(page, 'Video 1');
  await expectPlayback(page);
  // The M key of the Mongolian layout.
  await page.dispatchEvent('body', 'keydown', { key: 'т', code: 'KeyM' });
  await expectPlayback(page, { muted: false });

  const { violations } = await new AxeBuilder({ page })
    .include('section')
    .analyze();
  expect(violations).toEqual([]);
});

test('a shared link opens its post until staff hide it after a report', async ({
  page,
  context,
  shop,
}) => {
  const { id } = await publishPhotos(
    await shop.signIn(),
    'Shared <b>photo</b>',
  );
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openPageAs(page, await shop.signIn(), '/feed');
  await getButton(page, 'Share').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${shop.baseUrl}/posts/${id}`);

  await copyNewestVideoPost(shop, 1);
  await page.goto(link);
  await expectCaption(page, 'Shared <b>photo</b>');
  await getButton(page, 'Report post').click();
  await getButton(page, 'Spam or advertising').click();
  await expect(page.getByText('We will review this post')).toBeVisible();

  await shop.queryAsBackoffice(
    'UPDATE posts SET hidden = true FROM reported_posts WHERE id = post_id AND id = $1',
    [id],
  );
  await page.reload();
  await getButton(page, 'See other posts').click();
  await expectCaption(page, 'Video 0');
});

test('an author deletes a post, and the next one is shown', async ({
  page,
  shop,
}) => {
  const author = await shop.signIn();
  await publishPhotos(author, 'Kept');
  const { id } = await publishPhotos(author, 'Deleted');
  await openPageAs(page, author, '/feed');
  await getButton(page, 'Delete post').click();
  await getButton(page, 'Delete').click();
  await expectCaption(page, 'Kept');
  expect((await author.get(`/posts/${id}`)).status).toBe(404);
});

test('offline, loaded posts stay readable after a restart, and a like is reverted', async ({
  page,
  shop,
}) => {
  const customer = await shop.signIn();
  await publishPhotos(customer, 'Saved');
  await openPageAs(page, customer, '/feed');
  await expectCaption(page, 'Saved');
  await setNetworkMode(page, 'Offline');
  await expect(page.getByText('You are offline')).toBeVisible();
  // The cache is written asynchronously.
  await expect
    .poll(async () =>
      JSON.stringify(await page.context().storageState({ indexedDB: true })),
    )
    .toContain('Saved');
  await page.reload();
  await expectCaption(page, 'Saved');

  await getButton(page, 'Like, 0 likes').click();
  await expect(page.getByText('Could not connect')).toBeVisible();
  await expect(getButton(page, 'Like, 0 likes')).toBeVisible();
});
