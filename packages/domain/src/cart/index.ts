export * from './adjustment';
export * from './errors';
