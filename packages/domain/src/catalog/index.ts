export * from './category';
export * from './product';
export * from './productImages';
export * from './productQuery';
export * from './searchResult';
export * from './store';
export * from './suggestion';
