import type { Selectable } from 'kysely';

import type { Media } from '@avdar/database';
import {
  getMediaUrl,
  POST_MEDIA_PATH,
  type PostMedia,
  uuidSchema,
} from '@avdar/domain';

export function createMediaItem({
  id,
  type,
  width,
  height,
  durationMs,
  byteCount,
  smallByteCount,
}: Selectable<Media>): PostMedia {
  const url = getMediaUrl(id, type);
  if (type === 'image') return { type, url, width, height };
  return {
    type,
    url,
    width,
    height,
    smallUrl: getMediaUrl(id, 'smallVideo'),
    posterUrl: getMediaUrl(id, 'poster'),
    durationMs,
    byteCount,
    smallByteCount,
  };
}

/** Returns the media id in a relative or absolute media URL. */
export function parseMediaId(url: string): string | undefined {
  const [, filePath] = url.split(`${POST_MEDIA_PATH}/`);
  return uuidSchema.safeParse(filePath?.split('/')[0]).data;
}
