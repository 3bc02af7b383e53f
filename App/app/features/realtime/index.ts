export { useWatchedProducts } from './hooks/useWatchedProducts';
export { invalidateOnEvents } from './invalidateOnEvents';
export { serverEventReceived } from './slice';
