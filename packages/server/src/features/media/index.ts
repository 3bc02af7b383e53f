import type { Feature } from '../../context';

export { createDirectoryStorage, type MediaStorage } from './storage';

export const registerMediaFeature: Feature = () => {};
