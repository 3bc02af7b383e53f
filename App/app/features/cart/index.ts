export * from './hooks/useCart';
export * from './hooks/useCartActions';
export * from './hooks/useLiveCart';
export { type DisplayedCart, selectCart } from './selectors';
export type { DisplayedLine } from './sync/applyPendingOperations';
export { deleteStoredCart, syncCart } from './sync/startCartSync';
