import type { Feature } from '../../context';

export const registerAccountFeature: Feature = () => {};
