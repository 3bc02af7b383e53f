export * from './hooks/useCart';
export * from './hooks/useCartActions';
export * from './hooks/useLiveCart';
export type { DisplayedCart } from './selectors';
export { deleteStoredCart, syncCart } from './sync/startCartSync';
