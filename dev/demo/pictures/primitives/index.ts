export * from './curved';
export * from './cushion';
export * from './details';
export * from './flat';
export * from './geometry';
export * from './paint';
export * from './prisms';
