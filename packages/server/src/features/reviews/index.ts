import type { Feature } from '../../context';

export const registerReviewsFeature: Feature = () => {};
