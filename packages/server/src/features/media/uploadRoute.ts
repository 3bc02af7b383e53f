import multipart from '@fastify/multipart';

import {
  ERROR_STATUSES,
  MAX_MEDIA_BYTES,
  postMediaSchema,
} from '@avdar/domain';

import type { Api, ServerContext } from '../../context';
import { getUserId } from '../../http/access';
import { ApiError } from '../../http/errors';
import type { TranscodeJob } from './transcodeJob';
import { createUploader } from './uploader';

export const MAX_UPLOADS_PER_DAY = 200;
const MAX_FORM_FIELDS = 10;
const MAX_FORM_FIELD_BYTES = 1024;

export async function registerUploadRoute(
  api: Api,
  context: ServerContext,
  transcodeJob: TranscodeJob,
): Promise<void> {
  const storeUpload = createUploader(context, transcodeJob);
  const quota = context.createRateLimiter({
    name: 'uploads_per_user',
    maxCount: MAX_UPLOADS_PER_DAY,
    windowSeconds: 24 * 3600,
  });
  await api.register(multipart, {
    limits: {
      // The parser truncates silently; the extra byte lets receiveFile see the excess.
      fileSize: MAX_MEDIA_BYTES.video + 1,
      files: 1,
      fields: MAX_FORM_FIELDS,
      fieldSize: MAX_FORM_FIELD_BYTES,
    },
  });

  api.post(
    '/media',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Upload a photo or video in the multipart field "file"',
        consumes: ['multipart/form-data'],
        response: { 200: postMediaSchema },
      },
    },
    async request => {
      const userId = getUserId(request);
      await quota.consume(userId);
      try {
        return await storeUpload(request, userId);
      } catch (error) {
        if (error instanceof ApiError && ERROR_STATUSES[error.code] >= 500)
          await quota.decrementCount(userId);
        throw error;
      } finally {
        // Browsers and phones read the response only after sending the whole body.
        request.raw.unpipe().resume();
      }
    },
  );
}
