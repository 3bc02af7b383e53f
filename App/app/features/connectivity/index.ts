export * from './hooks';
export { reachabilityChanged, selectConnection, selectIsOnline } from './slice';
