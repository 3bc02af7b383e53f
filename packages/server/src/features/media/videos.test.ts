import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';
import { sql } from 'kysely';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import {
  type ApiClient,
  openEventSocket,
  startTestServer,
  type TestServer,
} from '@avdar/dev/testing/index';
import {
  downloadFile,
  FFMPEG_PATHS,
  renderWithFfmpeg,
  SHOULD_SKIP_FFMPEG_TESTS,
  uploadMedia,
} from '@avdar/dev/testing/media';
import type { Page, Post, VideoMedia } from '@avdar/domain';

import { createDirectoryStorage, parseMediaId } from '.';
import { inspectVideo, writeRenditions } from './processing';

const CLIP = '-f lavfi -i testsrc=s=160x120:d=0.3';
const ORANGE = [200, 100, 50];

// Runs FFmpeg, but blocks a transcode for as long as the file `<script>.lock` exists.
const BLOCKING_FFMPEG_SCRIPT = `#!/bin/sh
case "$*" in *libx264*)
  while [ -e "$0.lock" ]; do touch "$0.blocked"; sleep 0.05; done
esac
exec "${FFMPEG_PATHS.ffmpegPath}" "$@"
`;

describe.skipIf(SHOULD_SKIP_FFMPEG_TESTS)('videos', () => {
  let shop: TestServer;
  let author: ApiClient;
  let clip: Buffer;
  let ffmpegPath: string;

  beforeAll(async () => {
    ffmpegPath = path.join(
      await mkdtemp(path.join(tmpdir(), 'avdar-')),
      'ffmpeg',
    );
    await writeFile(ffmpegPath, BLOCKING_FFMPEG_SCRIPT, { mode: 0o755 });
    shop = await startTestServer({ environment: { FFMPEG_PATH: ffmpegPath } });
    author = await shop.signIn();
    clip = await renderWithFfmpeg(CLIP);
  });
  afterAll(async () => {
    await shop.close();
    await rm(path.dirname(ffmpegPath), { recursive: true });
  });

  const getPost = async (id: string) =>
    (await author.get<Post>(`/posts/${id}`)).body;

  async function publishVideos(...contents: Buffer[]) {
    const media = [];
    for (const content of contents)
      media.push({ url: (await uploadMedia(author, content)).body.url });
    return (await author.post<Post>('/posts', { media })).body;
  }

  async function probeFile(url: string) {
    const content = await downloadFile(shop.baseUrl + url);
    const { stdout } = await execa(
      FFMPEG_PATHS.ffprobePath,
      ['-of', 'json', '-show_streams', '-'],
      { input: content },
    );
    return { content, streams: JSON.parse(stdout).streams };
  }

  async function transcodeVideo(content: Buffer) {
    const { id } = await publishVideos(content);
    await expect.poll(() => getPost(id)).toMatchObject({ status: 'ready' });
    const media = (await getPost(id)).media[0] as VideoMedia;
    return { media, ...(await probeFile(media.url)) };
  }

  async function withBlockedTranscoding<Result>(
    operation: () => Promise<Result>,
  ) {
    await rm(`${ffmpegPath}.blocked`, { force: true });
    await writeFile(`${ffmpegPath}.lock`, '');
    return operation().finally(() => rm(`${ffmpegPath}.lock`));
  }

  test('a rotated recording becomes two upright renditions and a poster, without its position', async () => {
    const recording = await renderWithFfmpeg(
      `-f lavfi -i color=red:s=1920x1080:r=60:d=0.3,drawbox=w=960:c=blue:t=fill
       -f lavfi -i sine=d=0.3 -preset ultrafast
       -metadata location=+47.9184+106.9177/ -metadata:s handler_name=47.9184`,
      'mov',
    );
    // The track's display matrix for 90° clockwise; FFmpeg versions disagree on the option that writes it.
    const matrixOffset = recording.indexOf('tkhd') + 44;
    [0, 1, 0, -1, 0].forEach((value, index) =>
      recording.writeInt32BE(value * 0x10000, matrixOffset + index * 4),
    );
    expect(recording.includes('47.9184')).toBe(true);

    const { media, content, streams } = await transcodeVideo(recording);
    const small = await probeFile(media.smallUrl);
    const poster = await downloadFile(shop.baseUrl + media.posterUrl);
    const size = { width: 720, height: 1280 };
    expect(media).toMatchObject({
      ...size,
      byteCount: content.length,
      smallByteCount: small.content.length,
    });
    expect(streams).toMatchObject([
      { ...size, codec_name: 'h264', pix_fmt: 'yuv420p', r_frame_rate: '30/1' },
      { codec_name: 'aac' },
    ]);
    expect(streams[0].side_data_list).toBeUndefined();
    expect(small.streams[0]).toMatchObject({ width: 360, height: 640 });
    expect(content.indexOf('moov')).toBeLessThan(content.indexOf('mdat'));
    expect(await sharp(poster).metadata()).toMatchObject(size);
    const topRightBlue = (await sharp(poster).raw().toBuffer())[719 * 3 + 2];
    expect(topRightBlue).toBeGreaterThan(200);
    for (const file of [content, small.content, poster])
      expect(file.toString('latin1')).not.toMatch(/47\.9184|loci|©xyz/);
    await expect
      .poll(() => readdir(path.join(shop.mediaDirectory, 'uploads')))
      .toEqual([]);
  });

  test('a variable frame rate keeps the frames of its fastest part', async () => {
    const { streams } = await transcodeVideo(
      await renderWithFfmpeg(
        "-f lavfi -i testsrc=s=64x64:r=30:d=8,select='lt(t,1)+not(mod(n,30))' -vsync vfr",
      ),
    );
    expect(streams).toMatchObject([{ r_frame_rate: '30/1' }]);
  });

  test.each([
    ['arib-std-b67', '-color_primaries bt2020 -colorspace bt2020nc'],
    ['smpte2084', '-color_primaries bt2020 -colorspace bt2020nc'],
    [
      'smpte2084',
      '-bsf:v hevc_metadata=colour_primaries=2:matrix_coefficients=2',
    ],
  ])(
    'HEVC with the HDR transfer %s and %s is tone-mapped to its SDR colors',
    async (transfer, colorOptions) => {
      const { media, streams } = await transcodeVideo(
        await renderWithFfmpeg(
          `-f lavfi -i color=0xC86432:s=128x128:d=0.2,format=gbrp
           -vf zscale=tin=bt709:pin=bt709:t=${transfer}:p=bt2020:m=bt2020nc:npl=203,format=yuv420p10le
           -c:v libx265 -color_trc ${transfer} ${colorOptions}`,
          'mov',
        ),
      );
      expect(streams).toMatchObject([
        { codec_name: 'h264', pix_fmt: 'yuv420p', color_transfer: 'bt709' },
      ]);
      const poster = await downloadFile(shop.baseUrl + media.posterUrl);
      const pixel = await sharp(poster).raw().toBuffer();
      for (const [index, value] of ORANGE.entries())
        expect(Math.abs(pixel[index]! - value)).toBeLessThan(20);
    },
  );

  test.each([
    ['odd dimensions and no audio', 'testsrc=s=161x121:d=0.2', 'mp4', 160],
    ['60.04 s', 'color=s=32x32:r=25:d=60.04 -preset ultrafast', 'mp4', 32],
    ['a single frame', 'testsrc=s=64x64:r=60 -frames:v 1', 'mp4', 64],
    ['non-square pixels', 'testsrc=s=90x120:d=0.2,setsar=2', 'mkv', 180],
    ['no stated duration', 'testsrc=s=64x64:d=0.3 -live 1', 'webm', 64],
  ])('a video with %s is playable', async (_name, source, extension, width) => {
    const { media, streams } = await transcodeVideo(
      await renderWithFfmpeg(`-f lavfi -i ${source}`, extension),
    );
    expect(media.width).toBe(width);
    expect(streams).toMatchObject([{ codec_name: 'h264', width }]);
  });

  test.each([
    ['VIDEO_TOO_LONG', 'color=s=32x32:r=1:d=61', 'mp4'],
    ['VIDEO_TOO_LONG', 'color=s=32x32:r=1:d=70 -live 1', 'webm'],
    ['TOO_MANY_PIXELS', 'color=s=4200x4200 -frames:v 1 -c:v mjpeg', 'mov'],
    ['MEDIA_UNREADABLE', 'sine=d=0.2', 'mp4'],
    ['UNSUPPORTED_MEDIA', 'sine=d=0.2', 'm4a'],
  ])('returns %s for %s', async (code, source, extension) => {
    const content = await renderWithFfmpeg(`-f lavfi -i ${source}`, extension);
    expect((await uploadMedia(author, content)).body.error.code).toBe(code);
  });

  test('a truncated video is refused', async () => {
    const { body } = await uploadMedia(author, clip.subarray(0, 1000));
    expect(body.error.code).toBe('MEDIA_UNREADABLE');
  });

  test('FFmpeg does not follow a script to another file, and an interruption is retryable', async () => {
    const clipPath = path.join(shop.mediaDirectory, 'clip.mp4');
    const scriptPath = path.join(shop.mediaDirectory, 'script');
    await writeFile(clipPath, clip);
    await writeFile(scriptPath, 'ffconcat version 1.0\nfile clip.mp4\n');
    await expect(inspectVideo(FFMPEG_PATHS, scriptPath)).rejects.toMatchObject({
      code: 'MEDIA_UNREADABLE',
    });

    const source = await inspectVideo(FFMPEG_PATHS, clipPath);
    await expect(
      writeRenditions(
        FFMPEG_PATHS,
        source,
        shop.mediaDirectory,
        AbortSignal.abort(),
      ),
    ).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  });

  test('only the author sees a post until all its videos can play', async () => {
    const { events, socket } = await openEventSocket(author);
    const getNewestId = async (client: ApiClient) =>
      (await client.get<Page<Post>>('/posts')).body.items[0]?.id;

    const postId = await withBlockedTranscoding(async () => {
      const { id, status, media } = await publishVideos(clip, clip);
      expect(status).toBe('processing');
      await downloadFile(shop.baseUrl + (media[0] as VideoMedia).posterUrl);
      expect(await getNewestId(author)).toBe(id);
      expect(await getNewestId(shop.api)).not.toBe(id);
      expect((await shop.api.get(`/posts/${id}`)).status).toBe(404);
      return id;
    });

    await expect.poll(() => getNewestId(shop.api)).toBe(postId);
    for (const { url } of (await getPost(postId)).media)
      await downloadFile(shop.baseUrl + url);
    await expect
      .poll(() => events)
      .toContainEqual({ type: 'post_changed', postId });
    socket.close();
  });

  test('a failed transcode is shown to the author only', async () => {
    const postId = await withBlockedTranscoding(async () => {
      const { id, media } = await publishVideos(clip);
      const storage = createDirectoryStorage(shop.mediaDirectory);
      await writeFile(
        storage.getOriginalPath(parseMediaId(media[0]!.url)!),
        '',
      );
      return id;
    });
    await expect
      .poll(() => getPost(postId))
      .toMatchObject({ status: 'failed' });
    expect((await shop.api.get(`/posts/${postId}`)).status).toBe(404);
  });

  test('deleting a post as its transcode finishes does not deadlock', async () => {
    await shop.database.transaction().execute(async transaction => {
      const postId = await withBlockedTranscoding(async () => {
        const { id } = await publishVideos(clip);
        await sql`SELECT FROM posts WHERE id = ${id} FOR UPDATE`.execute(
          transaction,
        );
        return id;
      });
      await expect
        .poll(() =>
          shop.query(
            "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'",
          ),
        )
        .toHaveLength(1);
      // NOWAIT fails if the waiting job holds the rows that the deletion cascades to.
      await sql`SELECT FROM media WHERE post_id = ${postId} FOR UPDATE NOWAIT`.execute(
        transaction,
      );
      await sql`DELETE FROM posts WHERE id = ${postId}`.execute(transaction);
    });
  });

  // Last, because it stops the server.
  test('a transcode that a shutdown interrupts is finished after the restart', async () => {
    const postId = await withBlockedTranscoding(async () => {
      const { id } = await publishVideos(clip);
      await expect.poll(() => existsSync(`${ffmpegPath}.blocked`)).toBe(true);
      await shop.app.close();
      return id;
    });
    author = author.withBaseUrl((await shop.startReplica()).baseUrl);
    await expect.poll(() => getPost(postId)).toMatchObject({ status: 'ready' });
  });
});
