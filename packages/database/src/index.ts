export * from './connection';
export * from './environment';
export * from './errors';
export * from './migrations';
export type * from './schema.generated';
