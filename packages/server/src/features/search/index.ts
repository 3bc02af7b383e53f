import type { Feature } from '../../context';

export const registerSearchFeature: Feature = () => {};
