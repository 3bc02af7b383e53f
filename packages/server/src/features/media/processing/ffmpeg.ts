import { constants, setPriority } from 'node:os';

import { execa } from 'execa';

import { ApiError } from '../../../http/errors';
import type { Settings } from '../../../settings';
import { createStorageError } from '../storage';

export type FfmpegPaths = Pick<Settings, 'ffmpegPath' | 'ffprobePath'>;

export const THREAD_COUNT = '2';
const DEFAULT_TIMEOUT_MS = 30_000;
// At the lowest priority, a busy server would starve a transcode past its timeout.
const PROCESS_PRIORITY = constants.priority.PRIORITY_BELOW_NORMAL;
// FFmpeg exits with this code after SIGINT or SIGTERM.
const INTERRUPTED_EXIT_CODE = 255;
const INTERRUPTING_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGKILL'];
const STORAGE_FAILURE_PATTERN =
  /No space left on device|Disk quota exceeded|Permission denied|Read-only file system|Not a directory/;

interface RunOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** The allow-lists exclude playlists and concat scripts, which name other files and URLs. */
export function getInputArguments(inputPath: string): string[] {
  return [
    ['-protocol_whitelist', 'file'],
    ['-format_whitelist', 'mov,matroska,avi'],
    ['-threads', THREAD_COUNT],
    ['-i', `file:${inputPath}`],
  ].flat();
}

/** Runs ffmpeg or ffprobe and returns its output. Throws MEDIA_UNREADABLE only when the input is at fault. */
export async function runFfmpegTool(
  executablePath: string,
  toolArguments: string[],
  { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: RunOptions = {},
): Promise<string> {
  const subprocess = execa(executablePath, ['-v', 'error', ...toolArguments], {
    stdin: 'ignore',
    timeout: timeoutMs,
    cancelSignal: signal,
    killSignal: 'SIGKILL',
    reject: false,
  });
  try {
    if (subprocess.pid) setPriority(subprocess.pid, PROCESS_PRIORITY);
  } catch {
    // The process has exited, or inherited a lower priority than this.
  }

  const result = await subprocess;
  if (!result.failed) return result.stdout;
  if (!subprocess.pid) {
    throw new ApiError(
      'VIDEO_PROCESSING_UNAVAILABLE',
      `FFmpeg cannot be started (${result.code}); install it, or set FFMPEG_PATH and FFPROBE_PATH`,
    );
  }
  const [storageFailure] = STORAGE_FAILURE_PATTERN.exec(result.stderr) ?? [];
  if (storageFailure) throw createStorageError(storageFailure);
  if (result.timedOut) {
    throw new ApiError(
      'MEDIA_UNREADABLE',
      `the video was not decoded within ${timeoutMs} ms`,
    );
  }
  if (
    result.isCanceled ||
    result.exitCode === INTERRUPTED_EXIT_CODE ||
    INTERRUPTING_SIGNALS.includes(result.signal ?? '')
  ) {
    throw new ApiError('SERVICE_UNAVAILABLE', 'FFmpeg was interrupted');
  }
  throw new ApiError(
    'MEDIA_UNREADABLE',
    'the video is damaged or uses an unsupported codec',
  );
}
