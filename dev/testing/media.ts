import { execFile, spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import sharp from 'sharp';

import type { ErrorResponse, VideoMedia } from '@avdar/domain';

import type { ApiClient, ApiResponse } from './apiClient';

const runCommand = promisify(execFile);

export const FFMPEG_PATHS = {
  ffmpegPath: process.env.FFMPEG_PATH || 'ffmpeg',
  ffprobePath: process.env.FFPROBE_PATH || 'ffprobe',
};

/** Tests that need FFmpeg are skipped without it, except in CI, where they run and fail. */
export const SHOULD_SKIP_FFMPEG_TESTS =
  !process.env.CI &&
  spawnSync(FFMPEG_PATHS.ffmpegPath, ['-version']).status !== 0;

/** Runs FFmpeg with the space-separated `options` and returns the file it wrote. `input` is readable as `-i input`. */
export async function renderWithFfmpeg(
  options: string,
  extension = 'mp4',
  input: Buffer = Buffer.alloc(0),
): Promise<Buffer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'avdar-ffmpeg-'));
  const outputPath = path.join(directory, `output.${extension}`);
  try {
    await writeFile(path.join(directory, 'input'), input);
    await runCommand(
      FFMPEG_PATHS.ffmpegPath,
      ['-v', 'error', ...options.trim().split(/\s+/), outputPath],
      { cwd: directory },
    );
    return await readFile(outputPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}

export function createPhoto(
  width = 60,
  height = 40,
  background = 'teal',
): Promise<Buffer> {
  return sharp({ create: { width, height, background, channels: 3 } })
    .jpeg()
    .toBuffer();
}

/** Uploads `content` under a name and a MIME type that say nothing about it. */
export function uploadMedia(
  client: ApiClient,
  content: Buffer | Blob,
): Promise<ApiResponse<VideoMedia & ErrorResponse>> {
  const form = new FormData();
  form.append(
    'file',
    new Blob([content as Buffer<ArrayBuffer> | Blob], { type: 'text/plain' }),
    'file.txt',
  );
  return client.post('/media', form);
}

export async function downloadFile(url: string): Promise<Buffer> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} returned ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
