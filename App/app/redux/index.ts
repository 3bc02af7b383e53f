export * from './actions';
export * from './hooks';
export * from './persistSlice';
export type * from './types';
