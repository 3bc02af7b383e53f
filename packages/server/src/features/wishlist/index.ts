import type { Feature } from '../../context';

export const registerWishlistFeature: Feature = () => {};
