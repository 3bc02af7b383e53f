export * from './adjustment';
export * from './cart';
export * from './cartCode';
export * from './operation';
export * from './supply';
