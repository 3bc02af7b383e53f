export * from './createTabAction';
export * from './hooks';
export * from './navigationRef';
export type * from './types';
export * from './useFormDismissal';
