export * from './deliveryAddress';
export * from './deliveryZone';
export * from './provinces';
