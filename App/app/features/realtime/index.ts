export { useWatchedProducts } from './hooks/useWatchedProducts';
export { serverEventReceived } from './slice';
