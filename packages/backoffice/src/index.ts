export { MAX_AMOUNT } from './import/cells/numbers';
export { MAX_IMAGE_MEGABYTES } from './import/importers/products/images';
export {
  MAX_CSV_MEGABYTES,
  MAX_XLSX_MEGABYTES,
} from './import/reader/readSheet';
export { MAX_ROW_COUNT } from './import/reader/sheet';
export { storeProductImage } from './productImages';
export { runCommand } from './runCommand';
export { StoreClient } from './store/StoreClient';
export type * from './store/types';
export { Terminal } from './terminal/Terminal';
