export { storeProductImage } from './productImages';
export { runCommand } from './runCommand';
export { StoreClient } from './store/StoreClient';
export type * from './store/types';
export { Terminal } from './terminal/Terminal';
