import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  persistReducer,
} from 'redux-persist';

import type { PersistedSlice } from './types';

interface PersistenceOptions<State> {
  fields: (keyof State & string)[];
  /** Increment it, and add a migration, when a persisted field changes shape. */
  version: number;
  migrations?: MigrationManifest;
}

export function persistSlice<State>(
  { name, reducer }: { name: string; reducer: Reducer<State> },
  { fields, version, migrations = {} }: PersistenceOptions<State>,
): PersistedSlice {
  return {
    name,
    createReducer: storage =>
      persistReducer(
        {
          key: name,
          storage,
          version,
          whitelist: fields,
          migrate: createMigrate(migrations),
          // After a timeout, redux-persist would overwrite the stored state with the initial state.
          timeout: 0,
        },
        reducer,
      ),
  };
}
