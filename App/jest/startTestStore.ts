import { connectivityFeature } from '@app/features/connectivity/feature';
import { offlineCacheFeature } from '@app/features/offline-cache/feature';
import { sessionFeature } from '@app/features/session/feature';
import { startStore } from '@app/redux/startStore';

const runningStores = [];

afterEach(() => Promise.all(runningStores.splice(0).map(({ stop }) => stop())));

/** Starts a store with the session, connectivity and cache features and `features`, without screens. */
export async function startTestStore(services, features = []) {
  const runningStore = await startStore(services, [
    offlineCacheFeature,
    sessionFeature,
    connectivityFeature,
    ...features,
  ]);
  runningStores.push(runningStore);
  return runningStore;
}
