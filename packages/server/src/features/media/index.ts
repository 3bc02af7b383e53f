import type { Feature } from '../../context';
import { deleteUnusedMedia } from './cleanup';
import { registerMediaFileRoute } from './fileRoute';
import { defineTranscodeJob } from './transcodeJob';
import { registerUploadRoute } from './uploadRoute';

export { createMediaItem, parseMediaId } from './mediaItem';
export { createDirectoryStorage, type MediaStorage } from './storage';

export const registerMediaFeature: Feature = async (api, context) => {
  const shutdown = new AbortController();
  api.addHook('preClose', async () => shutdown.abort());

  const transcodeJob = defineTranscodeJob(context, shutdown.signal);
  await registerUploadRoute(api, context, transcodeJob);
  registerMediaFileRoute(context);
  context.jobs.defineJob({
    name: 'delete-unused-media',
    cron: '*/5 * * * *',
    expireInSeconds: 240,
    run: () => deleteUnusedMedia(context.database, context.mediaStorage),
  });
};
