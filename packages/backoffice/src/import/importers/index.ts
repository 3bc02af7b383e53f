export { productImporter } from './products';
export * from './referenceTables';
export { stockImporter } from './stock';
