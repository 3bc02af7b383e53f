import { MAX_VIDEO_DURATION_MS, MAX_VIDEO_SECONDS } from '@avdar/domain';

import { ApiError } from '../../../http/errors';
import { checkPixelCount, type Dimensions } from './dimensions';
import { type FfmpegPaths, getInputArguments, runFfmpegTool } from './ffmpeg';

export const MAX_VIDEO_PIXELS = 4096 * 4096;
// PQ and HLG.
const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
const STREAM_ENTRIES =
  'stream=width,height,sample_aspect_ratio,r_frame_rate,color_transfer:stream_side_data=rotation:format=duration';

/** The dimensions are as displayed: rotated, with square pixels. */
export interface VideoSource extends Dimensions {
  path: string;
  durationMs: number;
  /** The highest rate, since the average of a screen recording is far below that of its motion. NaN if unknown. */
  frameRate: number;
  hdrTransfer: string | undefined;
}

interface ProbeOutput {
  format?: { duration?: string };
  packets?: { pts_time?: string }[];
  streams?: (Partial<Dimensions> & {
    sample_aspect_ratio?: string;
    r_frame_rate?: string;
    color_transfer?: string;
    side_data_list?: { rotation?: number }[];
  })[];
}

function parseRatio(ratio = ''): number {
  const [numerator, denominator] = ratio.split(/[:/]/);
  return Number(numerator) / Number(denominator);
}

/** Reads the video's properties without decoding it, and throws if they exceed a limit. */
export async function inspectVideo(
  { ffprobePath }: FfmpegPaths,
  inputPath: string,
): Promise<VideoSource> {
  async function probeEntries(entries: string): Promise<ProbeOutput> {
    // Unlike "v", the specifier "V" excludes the cover picture of an audio file.
    const options = ['-of', 'json', '-select_streams', 'V:0'];
    return JSON.parse(
      await runFfmpegTool(
        ffprobePath,
        [
          options,
          '-show_entries',
          entries,
          getInputArguments(inputPath),
        ].flat(),
      ),
    );
  }

  // A browser's recording has no duration in its header.
  async function measureDurationSeconds(): Promise<number> {
    const { packets = [] } = await probeEntries('packet=pts_time');
    return Number(packets.at(-1)?.pts_time);
  }

  const { streams: [stream] = [], format } = await probeEntries(STREAM_ENTRIES);
  if (!stream?.width || !stream.height)
    throw new ApiError('MEDIA_UNREADABLE', 'the file has no video stream');
  checkPixelCount(
    { width: stream.width, height: stream.height },
    MAX_VIDEO_PIXELS,
  );

  const seconds = Number(format?.duration) || (await measureDurationSeconds());
  if (!(seconds > 0))
    throw new ApiError('MEDIA_UNREADABLE', 'the video has no duration');
  if (seconds * 1000 > MAX_VIDEO_DURATION_MS) {
    throw new ApiError(
      'VIDEO_TOO_LONG',
      `the video lasts ${seconds.toFixed(1)} s; the limit is ${MAX_VIDEO_SECONDS} s`,
      { maxSeconds: MAX_VIDEO_SECONDS },
    );
  }

  const width = stream.width * (parseRatio(stream.sample_aspect_ratio) || 1);
  const isTransposed = stream.side_data_list?.some(
    ({ rotation = 0 }) => Math.abs(rotation) % 180 === 90,
  );
  return {
    path: inputPath,
    width: isTransposed ? stream.height : width,
    height: isTransposed ? width : stream.height,
    durationMs: Math.round(seconds * 1000),
    frameRate: parseRatio(stream.r_frame_rate),
    hdrTransfer: HDR_TRANSFERS.find(name => name === stream.color_transfer),
  };
}
