import type { Page } from '@playwright/test';

import {
  createPhoto,
  renderWithFfmpeg,
  SHOULD_SKIP_FFMPEG_TESTS,
} from '@avdar/dev/testing/media';

import { expectCaption, expectPlayback, test } from './support/feed';
import { expect } from './support/fixtures';
import { getButton } from './support/locators';
import { setNetworkMode } from './support/network';
import { openPageAs } from './support/session';

async function pickFiles(page: Page, mimeType: string, buffers: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photos or videos').click();
  await (
    await chooser
  ).setFiles(
    buffers.map((buffer, index) => ({
      name: `file-${index}`,
      mimeType,
      buffer,
    })),
  );
}

async function writeTextPost(page: Page, text: string) {
  await page.getByRole('radio', { name: 'Text only' }).click();
  await page.getByRole('textbox', { name: 'Post text' }).fill(text);
}

test('acceptance check 12: text-only post', async ({ page, shop }) => {
  await openPageAs(page, await shop.signIn(), '/feed');
  await expectPlayback(page);
  await page.keyboard.press('ArrowDown');
  await getButton(page, 'New post').click();
  await writeTextPost(page, 'Шинэ зурагт авлаа 🎉');
  await expect(getButton(page, 'Publish')).toBeDisabled();

  await page.getByRole('radio', { name: 'Blue' }).click();
  await getButton(page, 'Publish').click();
  await expectCaption(page, 'Шинэ зурагт авлаа 🎉');
  await expect(getButton(page, 'Previous post')).toBeDisabled();
  await page.reload();
  await expectCaption(page, 'Шинэ зурагт авлаа 🎉');
});

test('publishing is disabled offline and past the limit, and a lost response makes one post', async ({
  page,
  shop,
}) => {
  const author = await shop.signIn();
  await openPageAs(page, author, '/new-post');
  await writeTextPost(page, '👍🏽'.repeat(501));
  await page.getByRole('radio', { name: 'Teal' }).click();
  await expect(page.getByText('Too long: 501 of 500')).toBeVisible();
  await expect(getButton(page, 'Publish')).toBeDisabled();
  await writeTextPost(page, '👍🏽'.repeat(500));
  await expect(getButton(page, 'Publish')).toBeEnabled();
  await setNetworkMode(page, 'Offline');
  await expect(getButton(page, 'Publish')).toBeDisabled();
  await setNetworkMode(page, 'Wi-Fi');

  await page.route('**/api/posts', async route => {
    if (route.request().method() === 'GET') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await getButton(page, 'Publish').click();
  await expect(page.getByText('Could not connect')).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await getButton(page, 'Publish').click();
  await expectCaption(page, '👍🏽'.repeat(500));
  expect(
    await shop.query('SELECT FROM posts WHERE author_id = $1', [
      author.ownerKey,
    ]),
  ).toHaveLength(1);
});

test('a failed upload is retried alone, and the draft survives a reload', async ({
  page,
  shop,
}) => {
  await openPageAs(page, await shop.signIn(), '/new-post');
  let uploadCount = 0;
  await page.route('**/api/media', route =>
    ++uploadCount === 1 ? route.abort() : route.continue(),
  );
  const photo = await createPhoto(600, 800);
  await pickFiles(page, 'image/jpeg', [
    photo,
    photo,
    Buffer.from('not a photo at all'),
  ]);
  await page.getByRole('textbox', { name: 'Caption' }).fill('Our new sofa');
  await expect(page.getByText('This format is not supported')).toBeVisible();
  await getButton(page, 'Remove Photo 3').click();
  await expect(getButton(page, 'Publish')).toBeDisabled();
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Publish')).toBeEnabled();

  await page.reload();
  await getButton(page, 'Publish').click();
  await expectCaption(page, 'Our new sofa');
  await expectCaption(page, '1 / 2');
  expect(uploadCount).toBe(4);
});

test('a published video plays once it is transcoded', async ({
  page,
  shop,
}) => {
  test.skip(SHOULD_SKIP_FFMPEG_TESTS, 'FFmpeg is not installed');
  await openPageAs(page, await shop.signIn(), '/new-post');
  await pickFiles(page, 'video/quicktime', [
    await renderWithFfmpeg('-f lavfi -i testsrc=s=180x320:d=3', 'mov'),
  ]);
  await page.getByRole('textbox', { name: 'Caption' }).fill('Unboxing');
  await getButton(page, 'Publish').click();
  await expectCaption(page, 'Unboxing');
  await expectPlayback(page);
});
