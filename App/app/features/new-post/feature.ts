import { type AppFeature, persistSlice } from '@app/redux';

import { draftRestored, draftSlice } from './slice';
import { startUploadQueue } from './uploadQueue';

export const newPostFeature: AppFeature = {
  slices: [
    persistSlice(draftSlice, {
      version: 1,
      fields: [
        'mode',
        'caption',
        'bgColor',
        'items',
        'idempotencyKey',
        'suspendedUserId',
      ],
    }),
  ],
  start(context) {
    context.store.dispatch(draftRestored());
    startUploadQueue(context);
  },
};
