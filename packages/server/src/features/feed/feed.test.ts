import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';

import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { type ApiClient, startTestServer } from '@avdar/dev/testing/index';
import { createPhoto, uploadMedia } from '@avdar/dev/testing/media';
import type { ErrorResponse, Page, Post } from '@avdar/domain';

import { encodeCursor } from '../../http/cursor';
import { createDirectoryStorage, parseMediaId } from '../media';
import { deleteUnusedMedia } from '../media/cleanup';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const TEXT_POST = { media: [], caption: 'Сайн уу', bgColor: '#1D4ED8' };

const shop = await startTestServer();
const storage = createDirectoryStorage(shop.mediaDirectory);
const author = await shop.signIn();
const viewer = await shop.signIn();
const photo = await createPhoto();
beforeEach(() => shop.query('DELETE FROM posts').then(() => {}));
afterAll(() => shop.close());

const publishPost = async (body: object = TEXT_POST, client = author) =>
  (await client.post<Post & ErrorResponse>('/posts', body)).body;
const uploadPhoto = async (client = author) => ({
  url: (await uploadMedia(client, photo)).body.url,
});
const getPage = async (query = '', client = shop.api) =>
  (await client.get<Page<Post>>(`/posts${query}`)).body;
const getStatus = async (path: string) =>
  (await fetch(shop.baseUrl + path)).status;
const hasFiles = ({ url }: { url: string }) =>
  existsSync(storage.getOutputDirectory(parseMediaId(url)!));

describe('publishing', () => {
  test('keeps the order of the media and exposes no phone number', async () => {
    const media = [await uploadPhoto(), await uploadPhoto()].reverse();
    const post = await publishPost({ media, caption: ' Hi ', bgColor: null });
    expect(post).toEqual({
      id: expect.any(String),
      authorId: author.ownerKey,
      authorName: '',
      media: media.map(({ url }) => ({
        url,
        type: 'image',
        width: 60,
        height: 40,
      })),
      caption: 'Hi',
      bgColor: null,
      likeCount: 0,
      isLiked: false,
      status: 'ready',
      createdAt: expect.any(String),
    });
    expect((await getPage()).items).toEqual([post]);
  });

  test('counts an emoji as one character', async () => {
    for (const [body, maxLength] of [
      [TEXT_POST, 500],
      [{ media: [await uploadPhoto()] }, 2200],
    ] as const) {
      const caption = FAMILY_EMOJI.repeat(maxLength);
      const refusal = await publishPost({ ...body, caption: `${caption}a` });
      expect(refusal.error.message).toContain(`at most ${maxLength}`);
      expect((await publishPost({ ...body, caption })).caption).toBe(caption);
    }
  });

  test.each([
    { bgColor: null },
    { bgColor: 'red' },
    { caption: ' \n ' },
    { caption: 'a\0' },
    { caption: '\u200b' },
    { media: [{ url: 'a' }, { url: 'a' }] },
    { media: Array.from({ length: 11 }, (_, index) => ({ url: `${index}` })) },
  ])('refuses %j', async change => {
    const { error } = await publishPost({ ...TEXT_POST, ...change });
    expect(error.code).toBe('INVALID_REQUEST');
  });

  test('concurrent repeats of a key, or of the same media, make one post each', async () => {
    for (const body of [
      { ...TEXT_POST, idempotencyKey: randomUUID() },
      { media: [await uploadPhoto()], caption: '', bgColor: null },
    ]) {
      const posts = await Promise.all([1, 2, 3].map(() => publishPost(body)));
      expect(posts).toEqual(Array(3).fill((await getPage()).items[0]));
    }
    expect((await getPage()).items).toHaveLength(2);
  });

  test("refuses another user's upload, an unknown url and published media", async () => {
    for (const item of [await uploadPhoto(viewer), { url: '/photo.jpg' }]) {
      expect((await publishPost({ media: [item] })).error).toMatchObject({
        code: 'MEDIA_NOT_FOUND',
        details: { urls: [item.url] },
      });
    }
    const media = [await uploadPhoto(), await uploadPhoto()];
    await publishPost({ media: media.slice(1) });
    const { error } = await publishPost({ media });
    expect(error.code).toBe('MEDIA_ALREADY_PUBLISHED');
  });
});

describe('paging', () => {
  test('repeats and skips nothing with equal timestamps and new posts', async () => {
    await shop.query(
      `INSERT INTO posts (author_id, created_at)
       SELECT $1, now() - (n / 5) * interval '1 second' FROM generate_series(5, 24) n`,
      [author.ownerKey],
    );
    const expectedPosts = (await getPage()).items;
    let page = await getPage('?limit=3');
    const posts = page.items;
    while (page.nextCursor) {
      await publishPost();
      page = await getPage(`?limit=3&cursor=${page.nextCursor}`);
      posts.push(...page.items);
    }
    expect(posts).toHaveLength(20);
    expect(posts).toEqual(expectedPosts);
  });

  test.each(['x', encodeCursor([9e15, randomUUID()]), encodeCursor([1, 'a'])])(
    'refuses broken cursor %#',
    async cursor => {
      expect(await getStatus(`/api/posts?cursor=${cursor}`)).toBe(400);
    },
  );
});

test('like counts stay exact under concurrency', async () => {
  const path = `/posts/${(await publishPost()).id}/like`;
  const users: ApiClient[] = [];
  while (users.length < 8) users.push(await shop.signIn());

  await Promise.all([...users, ...users].map(user => user.put(path)));
  expect((await getPage('', users[0])).items).toMatchObject([
    { likeCount: 8, isLiked: true },
  ]);
  const responses = await Promise.all(
    users.flatMap(user => [
      user.delete(path),
      user.put(path),
      user.delete(path),
    ]),
  );
  expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
  const likes = await shop.query('SELECT FROM post_likes');
  expect((await getPage()).items).toMatchObject([
    { likeCount: likes.length, isLiked: false },
  ]);
  expect((await (await shop.createGuest()).put(path)).status).toBe(403);
});

test("a post's page has Open Graph tags in which the caption stays text", async () => {
  const media = [await uploadPhoto()];
  const { id } = await publishPost({ media, caption: '"><b>$& 55"\nTV' });
  const html = await (await fetch(`${shop.baseUrl}/posts/${id}`)).text();
  expect(html).toContain('content="&quot;&gt;&lt;b&gt;$&amp; 55&quot; TV"');
  expect(html).toContain(
    `"og:image" content="${shop.baseUrl}${media[0]!.url}"`,
  );
  expect(await getStatus('/posts/unknown')).toBe(404);
});

describe('moderation', () => {
  test.each<[string, (id: string) => Promise<unknown>]>([
    ['deleted', id => author.delete(`/posts/${id}`)],
    [
      'hidden',
      id =>
        shop.queryAsBackoffice('UPDATE posts SET hidden = true WHERE id = $1', [
          id,
        ]),
    ],
  ])(
    'a %s post leaves the feed, its link and its media',
    async (_name, removePost) => {
      const { id, media } = await publishPost({ media: [await uploadPhoto()] });
      const paths = [`/api/posts/${id}`, `/posts/${id}`, media[0]!.url];
      expect((await viewer.delete(`/posts/${id}`)).status).toBe(404);
      expect(await Promise.all(paths.map(getStatus))).toEqual([200, 200, 200]);

      await removePost(id);
      expect(await Promise.all(paths.map(getStatus))).toEqual([404, 404, 404]);
      expect((await getPage('', author)).items).toEqual([]);
      expect((await viewer.put(`/posts/${id}/like`)).status).toBe(404);
    },
  );

  test('staff see each reporter once, until they dismiss the reports', async () => {
    const { id } = await publishPost();
    await viewer.post(`/posts/${id}/reports`, { reason: 'spam' });
    await viewer.post(`/posts/${id}/reports`, { reason: 'other' });
    const listQueue = () => shop.queryAsBackoffice('TABLE reported_posts');
    expect(await listQueue()).toMatchObject([
      { post_id: id, report_count: 1, reasons: 'spam' },
    ]);
    await shop.queryAsBackoffice('UPDATE post_reports SET dismissed = true');
    expect(await listQueue()).toEqual([]);
  });
});

test('cleanup removes the files of expired uploads, deleted posts and deleted accounts only', async () => {
  const formerUser = await shop.signIn();
  const expired = await uploadPhoto();
  const published = await uploadPhoto();
  const deleted = await uploadPhoto();
  const orphaned = await uploadPhoto(formerUser);
  const { id } = await publishPost({ media: [published] });
  await formerUser.put(`/posts/${id}/like`);
  await publishPost({ media: [orphaned] }, formerUser);
  await author.delete(`/posts/${(await publishPost({ media: [deleted] })).id}`);
  await shop.query("UPDATE media SET created_at = now() - interval '3 days'");
  const recent = await uploadPhoto();
  await formerUser.delete('/me');

  await deleteUnusedMedia(shop.database, storage);
  expect(
    [expired, published, deleted, orphaned, recent].filter(hasFiles),
  ).toEqual([published, recent]);
  expect((await getPage()).items).toMatchObject([{ id, likeCount: 0 }]);
  expect(await shop.query('TABLE media_deletions')).toEqual([]);
});
