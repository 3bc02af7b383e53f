import { createAction, prepareAutoBatched } from '@reduxjs/toolkit';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { AccessRule, Page } from '@avdar/domain';

import type { AppDispatch } from '@app/redux';

import { sendRequest } from './sendRequest';
import type { ApiError, ApiRequest } from './types';

interface EndpointOptions {
  /** Keeps the result on the device, and shows it while the next request is pending or failing. */
  persist?: boolean;
}

const REFETCH_AFTER_SECONDS = 30;

/** Tells the offline cache how an endpoint's results may be stored. */
export const queryRequested = createAction(
  'offlineCache/queryRequested',
  prepareAutoBatched<
    EndpointOptions & {
      endpointName: string;
      cacheKey: string;
      access: AccessRule;
    }
  >(),
);

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError, EndpointOptions> = (
  request,
  { dispatch, signal, endpoint, queryCacheKey },
  options?: EndpointOptions,
) => {
  if (queryCacheKey) {
    dispatch(
      queryRequested({
        ...options,
        endpointName: endpoint,
        cacheKey: queryCacheKey,
        access: request.access,
      }),
    );
  }
  return (dispatch as AppDispatch)(sendRequest({ signal, ...request }));
};

/** Features add their tags with `enhanceEndpoints` and their endpoints with `injectEndpoints`. */
export const api = createApi({
  baseQuery,
  refetchOnMountOrArgChange: REFETCH_AFTER_SECONDS,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of a list that returns `{items, nextCursor}`. */
export const cursorPageOptions = {
  initialPageParam: null,
  getNextPageParam: (page: Pick<Page<unknown>, 'nextCursor'>): string | null =>
    page.nextCursor,
};

/** The `transformResponse` of a list that has one page. */
export function getPageItems<Item>(page: Page<Item>): Item[] {
  return page.items;
}
