export * from './import/importers';
export { importFile } from './import/importFile';
export { storeProductImage } from './productImages';
