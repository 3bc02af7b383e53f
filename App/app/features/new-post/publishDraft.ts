import { v4 as generateUuid } from 'uuid';

import type { Post } from '@avdar/domain';

import { type ApiError, type ApiResult, sendRequest } from '@app/api';
import { postPublished } from '@app/features/feed';
import type { AppThunk } from '@app/redux';

import { listUploadedMedia } from './draftItem';
import { publishStarted, uploadChanged } from './slice';

/** The server names uploads that expired or could not be transcoded. */
function markRefusedUploads(error: ApiError): AppThunk {
  return (dispatch, getState) => {
    const { urls } = error.details;
    if (!Array.isArray(urls)) return;
    for (const { id, upload } of getState().draft.items) {
      if (upload.status === 'uploaded' && urls.includes(upload.media.url))
        dispatch(uploadChanged({ id, upload: { status: 'failed', error } }));
    }
  };
}

/** Clears the draft only once the server has confirmed the post. */
export function publishDraft(): AppThunk<Promise<ApiResult<Post>>> {
  return async (dispatch, getState) => {
    dispatch(publishStarted(generateUuid()));
    const { mode, items, caption, bgColor, idempotencyKey } = getState().draft;
    const content =
      mode === 'text'
        ? { media: [], bgColor }
        : { media: listUploadedMedia(items).map(({ url }) => ({ url })) };

    const result = await dispatch(
      sendRequest<Post>({
        url: '/posts',
        method: 'POST',
        access: 'customer',
        data: { ...content, caption, idempotencyKey },
      }),
    );
    if (result.error) dispatch(markRefusedUploads(result.error));
    else dispatch(postPublished(result.data));
    return result;
  };
}
