import { nanoid } from '@reduxjs/toolkit';

import {
  BYTES_PER_MEGABYTE,
  MAX_MEDIA_BYTES,
  MAX_VIDEO_DURATION_MS,
  MAX_VIDEO_SECONDS,
  MEDIA_TOO_LARGE_CODES,
  type MediaType,
  type PostMedia,
} from '@avdar/domain';

import type { ApiError } from '@app/api';
import type { PickedMedia } from '@app/services';

// Sending the same file again would give the same answer.
const PERMANENT_ERROR_CODES: ApiError['code'][] = [
  'IMAGE_TOO_LARGE',
  'VIDEO_TOO_LARGE',
  'VIDEO_TOO_LONG',
  'TOO_MANY_PIXELS',
  'UNSUPPORTED_MEDIA',
  'MEDIA_UNREADABLE',
];

export type Upload =
  | { status: 'queued' | 'uploading' }
  | { status: 'uploaded'; media: PostMedia }
  | { status: 'failed'; error: ApiError };

export interface DraftItem {
  id: string;
  type: MediaType;
  /** Null after a page reload, which ends a browser's access to the file. */
  source: Pick<PickedMedia, 'uri' | 'file'> | null;
  upload: Upload;
}

/** Saves an upload that is certain to be refused. What the picker does not report, the server checks. */
function findLimitError({
  type,
  byteCount,
  durationSeconds,
}: PickedMedia): ApiError | null {
  if ((byteCount ?? 0) > MAX_MEDIA_BYTES[type]) {
    const maxMegabytes = MAX_MEDIA_BYTES[type] / BYTES_PER_MEGABYTE;
    return {
      code: MEDIA_TOO_LARGE_CODES[type],
      status: null,
      details: { maxMegabytes },
    };
  }
  if ((durationSeconds ?? 0) * 1000 > MAX_VIDEO_DURATION_MS)
    return {
      code: 'VIDEO_TOO_LONG',
      status: null,
      details: { maxSeconds: MAX_VIDEO_SECONDS },
    };
  return null;
}

export function createDraftItem(picked: PickedMedia): DraftItem {
  const error = findLimitError(picked);
  return {
    id: nanoid(),
    type: picked.type,
    source: { uri: picked.uri, file: picked.file },
    upload: error ? { status: 'failed', error } : { status: 'queued' },
  };
}

export function isPermanentError(error: ApiError): boolean {
  return PERMANENT_ERROR_CODES.includes(error.code);
}

export function listUploadedMedia(items: DraftItem[]): PostMedia[] {
  return items.flatMap(({ upload }) =>
    upload.status === 'uploaded' ? [upload.media] : [],
  );
}
