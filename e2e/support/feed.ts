import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { MEDIA_FILE_NAMES } from '@avdar/domain';
import { createDirectoryStorage } from '@avdar/server';

import { expect, test as baseTest } from './fixtures';
import { getButton } from './locators';

// Without a GPU, decoding and animation frames take most of a feed test's CPU time.
export const test = baseTest.extend<{
  shrinkDemoVideos: void;
  restoreFeed: void;
}>({
  contextOptions: { reducedMotion: 'reduce' },

  /** Serves the 360p file under the URLs of both renditions. */
  shrinkDemoVideos: [
    async ({ shop }, use) => {
      const storage = createDirectoryStorage(shop.mediaDirectory);
      const videos = await shop.query(
        "SELECT id FROM media WHERE type = 'video' AND status = 'ready'",
      );
      for (const { id } of videos) {
        const directory = storage.getOutputDirectory(id);
        await copyFile(
          path.join(directory, MEDIA_FILE_NAMES.smallVideo),
          path.join(directory, MEDIA_FILE_NAMES.video),
        );
      }
      await use();
    },
    { auto: true },
  ],

  /** Removes the posts that a test added, since the worker's shop is shared. */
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
  let previousTime = Infinity;
  const getProgress = async () => {
    const { currentTime, ...state } = await getVideoState(page);
    const hasAdvanced = currentTime > previousTime;
    previousTime = state.paused ? Infinity : currentTime;
    return { ...state, hasAdvanced };
  };
  await expect
    .poll(getProgress, { intervals: [100] })
    .toEqual({ paused: false, muted, hasAdvanced: true });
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
