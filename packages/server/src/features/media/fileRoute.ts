import send from '@fastify/send';
import * as z from 'zod';

import { MEDIA_FILE_NAMES, POST_MEDIA_PATH, uuidSchema } from '@avdar/domain';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/errors';

// A shared cache would keep serving a hidden post; the viewer's own cache makes swiping back free.
const CACHE_CONTROL = 'private, max-age=3600';

// @fastify/send marks its ETags weak, and Chromium caches a Range response only with a strong validator.
const WEAK_ETAG_PREFIX = 'W/';

const fileParamsSchema = z.object({
  mediaId: uuidSchema,
  fileName: z.enum(MEDIA_FILE_NAMES),
});

/** Image and video elements send no token, so the random id is what keeps an unpublished upload private. */
export function registerMediaFileRoute({
  root,
  database,
  mediaStorage,
}: ServerContext): void {
  async function isMediaVisible(mediaId: string): Promise<boolean> {
    const media = await database
      .selectFrom('media')
      .leftJoin('posts', 'posts.id', 'media.postId')
      .select('posts.hidden')
      .where('media.id', '=', mediaId)
      .executeTakeFirst();
    return media !== undefined && !media.hidden;
  }

  root.get(`${POST_MEDIA_PATH}/:mediaId/:fileName`, async (request, reply) => {
    const params = fileParamsSchema.safeParse(request.params).data;
    const ifRange = request.raw.headers['if-range'];
    if (typeof ifRange === 'string' && ifRange.startsWith('"'))
      request.raw.headers['if-range'] = WEAK_ETAG_PREFIX + ifRange;
    const file =
      params &&
      (await isMediaVisible(params.mediaId)) &&
      (await send(request.raw, params.fileName, {
        root: mediaStorage.getOutputDirectory(params.mediaId),
        cacheControl: false,
      }));
    if (!file || file.statusCode === 404)
      throw new ApiError('NOT_FOUND', 'media file not found');
    if (file.type === 'error') throw file.metadata.error;
    return reply
      .status(file.statusCode)
      .headers(file.headers)
      .header('etag', file.headers.ETag?.replace(WEAK_ETAG_PREFIX, ''))
      .header('cache-control', CACHE_CONTROL)
      .send(file.stream);
  });
}
