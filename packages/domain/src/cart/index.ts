export * from './adjustment';
export * from './cart';
export * from './operation';
export * from './storeCode';
export * from './supply';
