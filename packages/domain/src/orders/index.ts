export * from './checkout';
export * from './errors';
export * from './invoice';
export * from './order';
export * from './orderNumber';
export * from './points';
export * from './status';
export * from './warranty';
