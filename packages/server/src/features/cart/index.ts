import type { Feature } from '../../context';

export const registerCartFeature: Feature = () => {};
