export * from './address';
export * from './errors';
export * from './review';
export * from './wishlist';
