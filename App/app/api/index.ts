export * from './api';
export * from './errors';
export * from './sendRequest';
export type * from './types';
export * from './useResolveMediaUrl';
