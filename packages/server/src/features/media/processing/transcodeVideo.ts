import { stat } from 'node:fs/promises';
import path from 'node:path';

import { MAX_VIDEO_DURATION_MS, MEDIA_FILE_NAMES } from '@avdar/domain';

import { ApiError } from '../../../http/errors';
import { type Dimensions, fitVideoFrame } from './dimensions';
import {
  type FfmpegPaths,
  getInputArguments,
  runFfmpegTool,
  THREAD_COUNT,
} from './ffmpeg';
import { MAX_VIDEO_PIXELS, type VideoSource } from './inspectVideo';

export const TRANSCODE_TIMEOUT_SECONDS = 290;
const MAX_FRAME_RATE = 30;
const KEYFRAME_INTERVAL = 2 * MAX_FRAME_RATE;

const RENDITIONS = {
  video: { shortEdge: 720, quality: 23, videoKbps: 2500, audioKbps: 128 },
  smallVideo: { shortEdge: 360, quality: 26, videoKbps: 600, audioKbps: 64 },
} as const;
type RenditionName = keyof typeof RENDITIONS;

interface RenditionSizes {
  byteCount: number;
  smallByteCount: number;
}

function getScaleFilter(source: VideoSource, name: RenditionName): string {
  const { width, height } = fitVideoFrame(source, RENDITIONS[name].shortEdge);
  return `scale=${width}:${height},setsar=1`;
}

/** Scales before tone mapping, which is the expensive step. */
function getPictureFilters(source: VideoSource): string[] {
  const toneMapping = [
    // Some files state only their transfer function.
    `setparams=color_trc=${source.hdrTransfer}:color_primaries=bt2020:colorspace=bt2020nc`,
    'zscale=t=linear:npl=203',
    'format=gbrpf32le',
    'zscale=p=bt709',
    'tonemap=mobius:desat=0',
    'zscale=t=bt709:m=bt709:r=tv',
  ];
  return [
    getScaleFilter(source, 'video'),
    ...(source.hdrTransfer
      ? toneMapping
      : ['scale=out_color_matrix=bt709:out_range=tv']),
    'format=yuv420p',
  ];
}

function getDecoderArguments(source: VideoSource, filters: string[]): string[] {
  return [
    // The stream may contradict the header that was inspected, so both limits apply again.
    ['-max_pixels', String(MAX_VIDEO_PIXELS)],
    ['-t', `${MAX_VIDEO_DURATION_MS}ms`],
    getInputArguments(source.path),
    ['-filter_complex_threads', '1'],
    ['-filter_complex', `[0:V:0]${filters.join(',')}`],
    '-y',
  ].flat();
}

function getEncoderArguments(name: RenditionName): string[] {
  const { quality, videoKbps, audioKbps } = RENDITIONS[name];
  return [
    ['-map', `[${name}]`, '-map', '0:a:0?'],
    ['-map_metadata', '-1', '-map_chapters', '-1'],
    ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', String(quality)],
    ['-maxrate', `${videoKbps}k`, '-bufsize', `${videoKbps}k`],
    ['-g', String(KEYFRAME_INTERVAL), '-threads', THREAD_COUNT],
    [
      '-colorspace',
      'bt709',
      '-color_primaries',
      'bt709',
      '-color_trc',
      'bt709',
    ],
    ['-c:a', 'aac', '-b:a', `${audioKbps}k`, '-ac', '2', '-ar', '48000'],
    ['-movflags', '+faststart'],
  ].flat();
}

/** Writes the first frame as the poster, so playback starts without a jump. Returns the dimensions of the 720p rendition. */
export async function writePoster(
  { ffmpegPath }: FfmpegPaths,
  source: VideoSource,
  outputDirectory: string,
): Promise<Dimensions> {
  const outputPath = path.join(outputDirectory, MEDIA_FILE_NAMES.poster);
  const filters = [
    ...getPictureFilters(source),
    // JPEG decoders assume this matrix and range.
    'scale=in_color_matrix=bt709:out_color_matrix=bt601:out_range=pc',
    'format=yuvj420p',
  ];
  await runFfmpegTool(
    ffmpegPath,
    [
      getDecoderArguments(source, filters),
      ['-frames:v', '1', '-q:v', '6', '-update', '1', outputPath],
    ].flat(),
  );
  // FFmpeg can exit with 0 without having decoded a frame.
  await stat(outputPath).catch(() => {
    throw new ApiError('MEDIA_UNREADABLE', 'the video has no decodable frame');
  });
  return fitVideoFrame(source, RENDITIONS.video.shortEdge);
}

/** Decodes `source` once and writes both H.264/AAC renditions, without its metadata. */
export async function writeRenditions(
  { ffmpegPath }: FfmpegPaths,
  source: VideoSource,
  outputDirectory: string,
  signal?: AbortSignal,
): Promise<RenditionSizes> {
  const getOutputPath = (name: RenditionName): string =>
    path.join(outputDirectory, MEDIA_FILE_NAMES[name]);
  const filters = [
    `fps=${Math.min(source.frameRate || MAX_FRAME_RATE, MAX_FRAME_RATE)}:eof_action=pass`,
    ...getPictureFilters(source),
    `split[video][copy];[copy]${getScaleFilter(source, 'smallVideo')}[smallVideo]`,
  ];
  await runFfmpegTool(
    ffmpegPath,
    [
      getDecoderArguments(source, filters),
      getEncoderArguments('video'),
      getOutputPath('video'),
      getEncoderArguments('smallVideo'),
      getOutputPath('smallVideo'),
    ].flat(),
    {
      timeoutMs: TRANSCODE_TIMEOUT_SECONDS * 1000,
      signal,
    },
  );
  return {
    byteCount: (await stat(getOutputPath('video'))).size,
    smallByteCount: (await stat(getOutputPath('smallVideo'))).size,
  };
}
