import type { InfiniteData } from '@reduxjs/toolkit/query';

import { getErrorCode, queryRequested } from '@app/api';
import { ownerChanged } from '@app/features/session';
import type { FeatureContext } from '@app/redux';

import { createBoundedCache } from './boundedCache';
import { type QueryEntry, restoreEntries } from './queryEntries';

const PUBLIC_SCOPE = 'public';
// A restored list refetches each of its pages in turn.
const MAX_PERSISTED_PAGES = 5;

function isInfiniteData(data: unknown): data is InfiniteData<unknown, unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function countPages(data: unknown): number {
  return isInfiniteData(data) ? data.pages.length : 0;
}

function limitPages(data: unknown): unknown {
  return isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGES),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGES),
      }
    : data;
}

/** Shows the stored result of a `persist` endpoint while its request runs, then stores the new one. */
export function startQueryPersistence({
  startListening,
  services,
}: FeatureContext): void {
  const cache = createBoundedCache(services.cacheStorage);
  // A refetch of an infinite query sends one HTTP request per page under one id.
  const activeRequestIds = new Set<string>();

  startListening({
    actionCreator: queryRequested,
    async effect({ payload }, { dispatch, getState, condition }) {
      const { userId, ownerVersion } = getState().session;
      const getEntry = (): QueryEntry | undefined =>
        getState().session.ownerVersion === ownerVersion
          ? getState().api.queries[payload.cacheKey]
          : undefined;
      const requestId = getEntry()?.requestId;
      if (!payload.persist || !requestId || activeRequestIds.has(requestId))
        return;
      activeRequestIds.add(requestId);

      const scope =
        payload.access === 'public' ? PUBLIC_SCOPE : (userId ?? 'guest');
      const key = `${scope}:${payload.cacheKey}`;
      const isDeleted = (): boolean =>
        getErrorCode(getEntry()?.error) === 'NOT_FOUND';
      const isSettled = (): boolean => getEntry()?.status !== 'pending';

      const previousPageCount = countPages(getEntry()?.data);
      if (getEntry()?.data === undefined) {
        const data = await cache.read(key);
        const entry = getEntry();
        if (
          data !== undefined &&
          entry &&
          entry.data === undefined &&
          !isDeleted()
        ) {
          dispatch(restoreEntries([{ ...entry, data } as QueryEntry]));
        }
      }

      if (!isSettled()) await condition(isSettled);
      activeRequestIds.delete(requestId);
      if (getEntry()?.status === 'fulfilled') {
        const data = getEntry()?.data;
        const isUnstoredPage =
          previousPageCount >= MAX_PERSISTED_PAGES &&
          countPages(data) > previousPageCount;
        if (!isUnstoredPage) await cache.write(key, limitPages(data));
      } else if (isDeleted()) {
        await cache.removeWhere(candidate => candidate === key);
      }
    },
  });

  startListening({
    actionCreator: ownerChanged,
    effect: () => cache.removeWhere(key => !key.startsWith(`${PUBLIC_SCOPE}:`)),
  });
}
