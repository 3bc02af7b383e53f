export * from './language';
export * from './money';
export * from './pagination';
export * from './phone';
export * from './scalars';
