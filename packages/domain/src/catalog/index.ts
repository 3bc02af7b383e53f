export * from './errors';
export * from './product';
export * from './productImages';
export * from './store';
