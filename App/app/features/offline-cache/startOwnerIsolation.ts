import type { AccessRule } from '@avdar/domain';

import { api, queryRequested } from '@app/api';
import { ownerChanged } from '@app/features/session';
import type { FeatureContext } from '@app/redux';

import { type QueryEntry, refetchEntry, restoreEntries } from './queryEntries';

/**
 * Drops the previous owner's query results from memory. Results without private data are put back
 * at once, so the screen beneath the sign-in modal keeps its content and scroll position.
 */
export function startOwnerIsolation({ startListening }: FeatureContext): void {
  const accessByEndpoint = new Map<string | undefined, AccessRule>();

  startListening({
    actionCreator: queryRequested,
    effect: ({ payload }) =>
      void accessByEndpoint.set(payload.endpointName, payload.access),
  });

  startListening({
    actionCreator: ownerChanged,
    effect({ payload }, { dispatch, getState }) {
      const findEntries = (access: AccessRule): QueryEntry[] =>
        Object.values(getState().api.queries).filter(
          (entry): entry is QueryEntry =>
            entry?.data !== undefined &&
            accessByEndpoint.get(entry.endpointName) === access,
        );
      const publicEntries = findEntries('public');
      const anonymousEntries = payload.previousUserId
        ? []
        : findEntries('optional');
      const interruptedEntries = publicEntries.filter(
        entry => entry.status !== 'fulfilled',
      );

      dispatch(api.util.resetApiState());
      dispatch(restoreEntries([...publicEntries, ...anonymousEntries]));
      for (const entry of [...interruptedEntries, ...anonymousEntries]) {
        dispatch(refetchEntry(entry));
      }
    },
  });
}
