export type * from './accessRule';
export * from './errors';
export * from './signIn';
export * from './user';
