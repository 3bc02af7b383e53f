// Rewrites ../media with the server's own encoders: `npx tsx dev/demo/feed/rendering/renderFeedMedia.ts`.
// The result is committed, so the demo feed needs no FFmpeg.
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import {
  inspectVideo,
  writeImage,
  writePoster,
  writeRenditions,
} from '@avdar/server/features/media/processing/index';

import { createDocument, type Markup } from '../../pictures/primitives';
import {
  FEED_MEDIA_DIRECTORY,
  MANIFEST_PATH,
  type MediaManifest,
} from '../manifest';
import { type Clip, CLIPS } from './clips';
import { type Canvas, drawScene, SCENES } from './scenes';

const FFMPEG_PATHS = { ffmpegPath: 'ffmpeg', ffprobePath: 'ffprobe' };
const CLIP_SECONDS = 4;
const FRAME_RATE = 24;
const SHORT_EDGE = 720;
/** A pentatonic tune, in hertz. */
const MELODY = [294, 349, 392, 440, 523, 440, 349, 294];

function rasterizeMarkup({ width, height }: Canvas, markup: Markup): Sharp {
  return sharp(Buffer.from(createDocument(width, height, markup)))
    .resize(SHORT_EDGE, SHORT_EDGE, { fit: 'outside' })
    .png({ compressionLevel: 1 });
}

/** An FFmpeg source of plucked notes, two a second. */
function getMelodySource(): string {
  const notes = MELODY.map((frequency, index) => {
    const age = `max(t-${index / 2},0)`;
    return `min(${age}*80,1)*exp(-5*${age})*(sin(2*PI*${frequency}*t)+0.3*sin(4*PI*${frequency}*t))`;
  });
  return `aevalsrc='0.18*(${notes.join('+')})'`;
}

async function renderClip(
  clip: Clip,
  outputDirectory: string,
): Promise<MediaManifest[string]> {
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'avdar-clip-'));
  const frameCount = CLIP_SECONDS * FRAME_RATE;
  await Promise.all(
    Array.from({ length: frameCount }, (_, index) =>
      rasterizeMarkup(clip.canvas, clip.drawFrame(index / frameCount)).toFile(
        path.join(workDirectory, `${index}.png`),
      ),
    ),
  );

  const sourcePath = path.join(workDirectory, 'source.mp4');
  execFileSync(
    FFMPEG_PATHS.ffmpegPath,
    [
      ['-v', 'error', '-framerate', String(FRAME_RATE), '-i', '%d.png'],
      clip.hasAudio ? ['-f', 'lavfi', '-i', getMelodySource()] : [],
      ['-t', String(CLIP_SECONDS), '-c:v', 'libx264rgb'],
      ['-preset', 'ultrafast', '-qp', '0', sourcePath],
    ].flat(),
    { cwd: workDirectory },
  );

  const source = await inspectVideo(FFMPEG_PATHS, sourcePath);
  const dimensions = await writePoster(FFMPEG_PATHS, source, outputDirectory);
  const sizes = await writeRenditions(FFMPEG_PATHS, source, outputDirectory);
  await rm(workDirectory, { recursive: true });
  return {
    type: 'video',
    durationMs: source.durationMs,
    ...dimensions,
    ...sizes,
  };
}

async function createOutputDirectory(name: string): Promise<string> {
  const directory = path.join(FEED_MEDIA_DIRECTORY, name);
  await mkdir(directory, { recursive: true });
  return directory;
}

await rm(FEED_MEDIA_DIRECTORY, { recursive: true, force: true });
const manifest: MediaManifest = {};
for (const [name, scene] of Object.entries(SCENES)) {
  const image = await rasterizeMarkup(
    scene.canvas,
    drawScene(scene),
  ).toBuffer();
  manifest[name] = {
    type: 'image',
    ...(await writeImage(image, await createOutputDirectory(name))),
  };
}
for (const [name, clip] of Object.entries(CLIPS)) {
  manifest[name] = await renderClip(clip, await createOutputDirectory(name));
}
await writeFile(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`);
