export { type DemoCatalog, generateCatalog } from './catalog/generateCatalog';
export { insertCatalog } from './catalog/insertCatalog';
export { registerDemoPictures } from './pictures/registerDemoPictures';
export { DEMO_CATALOG_OPTIONS, seedDemoData } from './seedDemoData';
export { seedLargeData } from './seedLargeData';
