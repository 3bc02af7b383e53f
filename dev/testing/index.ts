export * from './apiClient';
export * from './eventSocket';
export * from './factories';
export * from './testDatabase';
export * from './testServer';
