export { registerCatalogFeature } from './routes';
export { type Catalog, startCatalog } from './startCatalog';
