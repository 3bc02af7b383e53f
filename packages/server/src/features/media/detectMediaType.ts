import { fileTypeFromBuffer } from 'file-type';

import type { MediaType } from '@avdar/domain';

import { ApiError } from '../../http/errors';

export const SIGNATURE_BYTE_COUNT = 4100;

const IMAGE_EXTENSION_PATTERN = /^(jpg|a?png|webp|gif|avif)$/;
const VIDEO_EXTENSION_PATTERN = /^(mp4|[fm]4v|3g[p2]|mov|webm|mkv|avi)$/;

/** Detects the media type of a file by its first bytes; its name and declared MIME type are ignored. */
export async function detectMediaType(signature: Buffer): Promise<MediaType> {
  const extension = (await fileTypeFromBuffer(signature))?.ext ?? '';
  if (IMAGE_EXTENSION_PATTERN.test(extension)) return 'image';
  if (VIDEO_EXTENSION_PATTERN.test(extension)) return 'video';
  throw new ApiError(
    'UNSUPPORTED_MEDIA',
    'the file must be a JPEG, PNG, WebP, GIF or AVIF image (not HEIC), or an MP4, MOV, WebM, MKV or AVI video',
  );
}
