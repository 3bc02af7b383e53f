export * from './createEmitter';
export * from './createSocketPushService';
export * from './ServicesContext';
export type * from './types';
