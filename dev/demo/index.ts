export { type DemoCatalog, generateCatalog } from './catalog/generateCatalog';
export type { DemoProduct } from './catalog/generateProduct';
export { insertCatalog } from './catalog/insertCatalog';
export { registerDemoPictures } from './pictures/registerDemoPictures';
export { DEMO_CATALOG_OPTIONS, seedDemoData } from './seedDemoData';
export { FIRST_CUSTOMER_PHONE_NUMBER, seedLargeData } from './seedLargeData';
