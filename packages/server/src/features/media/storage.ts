import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { ApiError } from '../../http/errors';

/** Where uploads live. The paths are local because sharp and FFmpeg need seekable files. */
export interface MediaStorage {
  /** Holds the files that are served. */
  getOutputDirectory(mediaId: string): string;
  /** Holds the original and unfinished renditions, which are never served. */
  getWorkDirectory(mediaId: string): string;
  getOriginalPath(mediaId: string): string;
  createDirectories(mediaId: string): Promise<void>;
  removeWorkDirectory(mediaId: string): Promise<void>;
  removeMedia(mediaId: string): Promise<void>;
}

const removeDirectory = (directory: string): Promise<void> =>
  rm(directory, { recursive: true, force: true });

export function createDirectoryStorage(directory: string): MediaStorage {
  // The id's first two digits spread the entries over 256 directories.
  const getOutputDirectory = (mediaId: string): string =>
    path.join(directory, 'posts', mediaId.slice(0, 2), mediaId);
  const getWorkDirectory = (mediaId: string): string =>
    path.join(directory, 'uploads', mediaId);

  return {
    getOutputDirectory,
    getWorkDirectory,
    getOriginalPath: mediaId =>
      path.join(getWorkDirectory(mediaId), 'original'),
    async createDirectories(mediaId) {
      await mkdir(getWorkDirectory(mediaId), { recursive: true });
      await mkdir(getOutputDirectory(mediaId), { recursive: true });
    },
    removeWorkDirectory: mediaId => removeDirectory(getWorkDirectory(mediaId)),
    async removeMedia(mediaId) {
      await removeDirectory(getWorkDirectory(mediaId));
      await removeDirectory(getOutputDirectory(mediaId));
    },
  };
}

/** `cause` is an errno name or its description. */
export function createStorageError(cause: string): ApiError {
  return new ApiError(
    'MEDIA_STORAGE_UNAVAILABLE',
    `MEDIA_DIRECTORY is not writable: ${cause}`,
  );
}
