import {
  mkdir,
  mkdtemp,
  readFile,
  rename,
  rm,
  symlink,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FFMPEG_PATHS } from '@avdar/dev/testing/media';

// -re makes a transcode last as long as its video, on any machine.
const FFMPEG_WRAPPER = `#!/bin/sh
case "$*" in *libx264*) echo $PPID > "$0.pid" ;; esac
exec "$WRAPPED_FFMPEG_PATH" -re "$@"
`;

export interface MediaVolume {
  environment: NodeJS.ProcessEnv;
  setWritable(isWritable: boolean): Promise<void>;
  /** Returns the process id of the replica that started the latest transcode, or 0. */
  readTranscoderPid(): Promise<number>;
  close(): Promise<void>;
}

export async function createMediaVolume(): Promise<MediaVolume> {
  const directory = await mkdtemp(path.join(tmpdir(), 'avdar-faults-'));
  const getPath = (name: string): string => path.join(directory, name);

  // Root ignores permission bits, so the symbolic link is atomically pointed at a regular file instead.
  async function setWritable(isWritable: boolean): Promise<void> {
    await symlink(isWritable ? 'files' : 'regular-file', getPath('next-link'));
    await rename(getPath('next-link'), getPath('media'));
  }

  await mkdir(getPath('files'));
  await writeFile(getPath('regular-file'), '');
  await writeFile(getPath('ffmpeg'), FFMPEG_WRAPPER, { mode: 0o755 });
  await setWritable(true);

  return {
    environment: {
      MEDIA_DIRECTORY: getPath('media'),
      FFMPEG_PATH: getPath('ffmpeg'),
      WRAPPED_FFMPEG_PATH: FFMPEG_PATHS.ffmpegPath,
      FFPROBE_PATH: FFMPEG_PATHS.ffprobePath,
    },
    setWritable,
    readTranscoderPid: () =>
      readFile(getPath('ffmpeg.pid'), 'utf8').then(Number, () => 0),
    close: () => rm(directory, { recursive: true, force: true }),
  };
}
