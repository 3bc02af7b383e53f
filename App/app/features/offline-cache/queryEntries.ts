import type { UnknownAction } from '@reduxjs/toolkit';

import { api } from '@app/api';
import type { AppThunk, RootState } from '@app/redux';

export type QueryEntry = NonNullable<RootState['api']['queries'][string]>;

// Features inject their endpoints, so the type of `api` declares no endpoint names; hence `never`.

/** Writes each entry's data without disturbing a request in flight. */
export function restoreEntries(entries: QueryEntry[]): UnknownAction {
  return api.util.upsertQueryEntries(
    entries.map(({ endpointName, originalArgs, data }) => ({
      endpointName,
      arg: originalArgs,
      value: data,
    })) as never[],
    { keepRequestState: true },
  );
}

export function refetchEntry({
  endpointName,
  originalArgs,
}: QueryEntry): AppThunk {
  return api.util.prefetch(endpointName as never, originalArgs as never, {
    force: true,
  });
}
