import type { Page } from '@playwright/test';

import { expect, test as baseTest } from './fixtures';

/** Removes the posts that a test added, since the worker's shop is shared. */
export const test = baseTest.extend<{ restoreFeed: void }>({
  restoreFeed: [
    async ({ shop }, use) => {
      const posts = await shop.query('SELECT id FROM posts');
      await use();
      await shop.query('DELETE FROM posts WHERE id <> ALL($1)', [
        posts.map(post => post.id),
      ]);
    },
    { auto: true },
  ],
});

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Off-screen posts are hidden from the accessibility tree. */
export const getVisiblePost = (page: Page) => page.getByRole('article');

export const expectCaption = (page: Page, caption: string) =>
  expect(
    getVisiblePost(page).getByText(caption, { exact: true }),
  ).toBeInViewport();

/** Returns a live list of the URLs of the page's video requests. */
export function recordVideoRequests(page: Page) {
  const urls: string[] = [];
  page.on('request', request => {
    if (request.url().endsWith('.mp4')) urls.push(request.url());
  });
  return urls;
}

export const getVideoState = (page: Page) =>
  getVisiblePost(page)
    .locator('video')
    .evaluate(({ currentTime, muted, paused }: HTMLVideoElement) => ({
      currentTime,
      muted,
      paused,
    }));

/** Asserts that the visible video advances, and that no other plays. */
export async function expectPlayback(page: Page, { muted = true } = {}) {
  await expect
    .poll(() => getVideoState(page))
    .toMatchObject({ paused: false, muted });
  let previousTime = Infinity;
  await expect
    .poll(async () => {
      const { currentTime } = await getVideoState(page);
      const hasAdvanced = currentTime > previousTime;
      previousTime = currentTime;
      return hasAdvanced;
    })
    .toBe(true);
  const pausedStates = await page
    .locator('video')
    .evaluateAll((videos: HTMLVideoElement[]) =>
      videos.map(video => video.paused),
    );
  expect(pausedStates.length).toBeLessThanOrEqual(3);
  expect(pausedStates.filter(isPaused => !isPaused)).toHaveLength(1);
}

export async function expectPlayButton(page: Page) {
  await expect(
    getButton(page, /^Play video, \d:\d\d · \d+\.\d MB$/),
  ).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
}
