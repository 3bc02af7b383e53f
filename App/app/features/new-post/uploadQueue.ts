import type { PostMedia } from '@avdar/domain';

import { sendRequest } from '@app/api';
import { selectIsOnline } from '@app/features/connectivity';
import type { AppThunk, FeatureContext, RootState } from '@app/redux';

import type { DraftItem } from './draftItem';
import { uploadChanged, uploadProgressed } from './slice';

const MAX_CONCURRENT_UPLOADS = 2;
// 100 MB at 1 Mbit/s.
const UPLOAD_TIMEOUT_MS = 15 * 60_000;

function selectNextItem(state: RootState): DraftItem | undefined {
  const { items } = state.draft;
  const runningCount = items.filter(
    item => item.upload.status === 'uploading',
  ).length;
  return runningCount < MAX_CONCURRENT_UPLOADS && selectIsOnline(state)
    ? items.find(item => item.upload.status === 'queued')
    : undefined;
}

function uploadItem(
  { id, source }: DraftItem,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(uploadChanged({ id, upload: { status: 'uploading' } }));
    const form = new FormData();
    form.append('file', source?.file as Blob);
    const { data, error } = await dispatch(
      sendRequest<PostMedia>({
        url: '/media',
        method: 'POST',
        access: 'customer',
        data: form,
        // Android refuses a form under axios' default content type.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeoutMs: UPLOAD_TIMEOUT_MS,
        signal,
        onUploadProgress: ({ progress = 0 }) =>
          dispatch(uploadProgressed({ id, fraction: progress })),
      }),
    );
    dispatch(
      uploadChanged({
        id,
        upload: error
          ? { status: 'failed', error }
          : { status: 'uploaded', media: data },
      }),
    );
  };
}

/** Uploads items as soon as they are picked, so that transcoding overlaps with writing the caption. */
export function startUploadQueue({ startListening }: FeatureContext): void {
  startListening({
    predicate: (_action, state) => selectNextItem(state) !== undefined,
    async effect(_action, { dispatch, getState, condition, signal }) {
      const item = selectNextItem(getState());
      if (!item) return;
      // The listener's signal aborts when this effect returns, which cancels a removed item's request.
      await Promise.race([
        dispatch(uploadItem(item, signal)),
        condition((_, state) =>
          state.draft.items.every(({ id }) => id !== item.id),
        ),
      ]);
    },
  });
}
