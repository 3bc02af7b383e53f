import type { MediaType } from '@avdar/domain';

import { ApiError } from '../../http/errors';

export const SIGNATURE_BYTE_COUNT = 12;

// The first match decides. AVIF, HEIC and MP4 share one container and differ in its brand.
const SIGNATURES: [pattern: RegExp, type: MediaType | null][] = [
  [/^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftypavi[fs])/s, 'image'],
  [/^.{4}ftyp(hei[cxms]|m[is]f1)/s, null],
  [/^(.{4}(ftyp|moov|mdat|wide|free)|.\x45\xdf\xa3|RIFF.{4}AVI )/s, 'video'],
];

/** Detects the media type of a file by its first bytes; its name and declared MIME type are ignored. */
export function detectMediaType(signature: Buffer): MediaType {
  const text = signature.toString('latin1', 0, SIGNATURE_BYTE_COUNT);
  const type = SIGNATURES.find(([pattern]) => pattern.test(text))?.[1];
  if (type) return type;
  throw new ApiError(
    'UNSUPPORTED_MEDIA',
    'the file must be a JPEG, PNG, WebP, GIF or AVIF image (not HEIC), or an MP4, MOV, WebM, MKV or AVI video',
  );
}
