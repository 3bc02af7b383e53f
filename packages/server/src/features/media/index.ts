import type { Feature } from '../../context';

export const registerMediaFeature: Feature = () => {};

export interface MediaStorage {
  directory: string;
}

export function createDirectoryStorage(directory: string): MediaStorage {
  return { directory };
}
