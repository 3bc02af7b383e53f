import type { Feature } from '../../context';

export const registerFeedFeature: Feature = () => {};
