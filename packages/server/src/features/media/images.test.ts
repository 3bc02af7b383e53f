import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import path from 'node:path';
import { crc32 } from 'node:zlib';

import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '@avdar/dev/testing/index';
import {
  createPhoto,
  downloadFile,
  uploadMedia,
} from '@avdar/dev/testing/media';
import { type ErrorResponse, MAX_MEDIA_BYTES } from '@avdar/domain';

import { MAX_UPLOADS_PER_DAY } from './uploadRoute';

const MP4_SIGNATURE = Buffer.from('\0\0\0\x18ftypisom');

const shop = await startTestServer({
  environment: {
    FFMPEG_PATH: 'missing-ffmpeg',
    FFPROBE_PATH: 'missing-ffprobe',
    LOG_LEVEL: 'silent',
  },
});
const customer = await shop.signIn();
const photo = await createPhoto();
const uploadsDirectory = path.join(shop.mediaDirectory, 'uploads');
afterAll(() => shop.close());

async function createPngWithHeader(width: number, height: number) {
  const png = await sharp(photo).png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test('a photo is served upright, resized and without its GPS position', async () => {
  const original = await sharp(await createPhoto(4000, 2000))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '47/1 55/1 0/1' } })
    .toBuffer();
  expect((await sharp(original).metadata()).exif).toBeDefined();

  const { body } = await uploadMedia(customer, original);
  const size = { width: 960, height: 1920 };
  expect(body).toEqual({ url: expect.any(String), type: 'image', ...size });
  const served = sharp(await downloadFile(shop.baseUrl + body.url));
  expect(await served.metadata()).toMatchObject(size);
  expect(await served.metadata()).not.toHaveProperty('exif');
  expect(await readdir(uploadsDirectory)).toEqual([]);
});

test.each(['jpeg', 'png', 'webp', 'gif', 'avif'] as const)(
  'the content decides: %s is accepted under a wrong name and MIME type',
  async format => {
    const content = await sharp(photo).toFormat(format).toBuffer();
    expect((await uploadMedia(customer, content)).body).toMatchObject({
      type: 'image',
      width: 60,
      height: 40,
    });
  },
);

test('an image of exactly the size limit is accepted', async () => {
  const content = Buffer.concat([photo], MAX_MEDIA_BYTES.image);
  expect((await uploadMedia(customer, content)).status).toBe(200);
});

test.each<[string, string, () => Buffer | Promise<Buffer>]>([
  ['an empty file', 'UNSUPPORTED_MEDIA', () => Buffer.alloc(0)],
  [
    'SVG',
    'UNSUPPORTED_MEDIA',
    () => Buffer.from('<svg width="9" height="9"/>'),
  ],
  ['HEIC', 'UNSUPPORTED_MEDIA', () => Buffer.from('\0\0\0\x18ftypheic\0\0')],
  ['a playlist', 'UNSUPPORTED_MEDIA', () => Buffer.from('#EXTM3U\nclip.ts\n')],
  ['a truncated photo', 'MEDIA_UNREADABLE', () => photo.subarray(0, 200)],
  ['400 megapixels', 'TOO_MANY_PIXELS', () => createPngWithHeader(2e4, 2e4)],
  [
    'an image past 20 MB',
    'IMAGE_TOO_LARGE',
    () => Buffer.concat([photo], MAX_MEDIA_BYTES.image + 1),
  ],
  [
    'a video past 100 MB',
    'VIDEO_TOO_LARGE',
    () => Buffer.concat([MP4_SIGNATURE], MAX_MEDIA_BYTES.video + 1),
  ],
  [
    'a video without FFmpeg',
    'VIDEO_PROCESSING_UNAVAILABLE',
    () => MP4_SIGNATURE,
  ],
])('%s gives %s and leaves no file', async (_name, code, createContent) => {
  const { body } = await uploadMedia(customer, await createContent());
  expect(body.error.code).toBe(code);
  expect(await readdir(uploadsDirectory)).toEqual([]);
});

test('a body without the file field is refused', async () => {
  const form = new FormData();
  form.append('picture', new Blob([photo]));
  for (const body of [form, new FormData(), { file: 'x' }, undefined]) {
    const response = await customer.post<ErrorResponse>('/media', body);
    expect(response.body.error.code).toBe('INVALID_REQUEST');
  }
});

test('an interrupted upload leaves no file', async () => {
  const request = createRequest(`${shop.baseUrl}/api/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${customer.token}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
  }).on('error', () => {});
  request.write(
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
  );
  request.write(photo);
  await expect.poll(() => readdir(uploadsDirectory)).toHaveLength(1);
  request.destroy();
  await expect.poll(() => readdir(uploadsDirectory)).toEqual([]);
});

test('uploading requires sign-in and has a daily quota', async () => {
  expect((await uploadMedia(shop.api, photo)).status).toBe(401);
  expect((await uploadMedia(await shop.createGuest(), photo)).status).toBe(403);

  const uploader = await shop.signIn();
  await uploadMedia(uploader, photo);
  await shop.query('UPDATE rate_limits SET points = $1 WHERE key = $2', [
    MAX_UPLOADS_PER_DAY,
    `uploads_per_user:${uploader.ownerKey}`,
  ]);
  expect((await uploadMedia(uploader, photo)).status).toBe(429);
});

test('an unwritable directory is named, and uploads resume after the fault', async () => {
  await rename(shop.mediaDirectory, `${shop.mediaDirectory}-moved`);
  await writeFile(shop.mediaDirectory, '');
  const { body } = await uploadMedia(customer, photo);
  await rm(shop.mediaDirectory);
  await rename(`${shop.mediaDirectory}-moved`, shop.mediaDirectory);

  expect(body.error.code).toBe('MEDIA_STORAGE_UNAVAILABLE');
  expect((await uploadMedia(customer, photo)).status).toBe(200);
});

test('files answer Range requests, are cached privately, and exclude the original', async () => {
  const url = shop.baseUrl + (await uploadMedia(customer, photo)).body.url;
  const content = await downloadFile(url);
  const response = await fetch(url, { headers: { range: 'bytes=10-19' } });
  expect(response.status).toBe(206);
  expect(response.headers.get('cache-control')).toMatch(/^private/);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(
    content.subarray(10, 20),
  );

  const getStatus = async (target: string, headers = {}) =>
    (await fetch(new URL(target, url), { headers })).status;
  expect(await getStatus(url, { range: 'bytes=999999-' })).toBe(416);
  const etag = response.headers.get('etag');
  expect(etag).toMatch(/^"[^"]+"$/);
  expect(
    await getStatus(url, {
      'if-none-match': etag,
      'cache-control': 'max-age=0',
    }),
  ).toBe(304);
  const range = 'bytes=20-';
  expect(await getStatus(url, { range, 'if-range': etag })).toBe(206);
  expect(await getStatus(url, { range, 'if-range': '"other"' })).toBe(200);
  for (const target of ['original', 'video.mp4', '../unknown/image.jpg'])
    expect(await getStatus(target)).toBe(404);
});
