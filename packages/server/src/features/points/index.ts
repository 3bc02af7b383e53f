import type { Feature } from '../../context';

export const registerPointsFeature: Feature = () => {};
