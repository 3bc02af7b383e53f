import type { Feature } from '../../context';

export const registerOrdersFeature: Feature = () => {};
