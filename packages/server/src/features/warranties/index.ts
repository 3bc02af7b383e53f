import type { Feature } from '../../context';

export const registerWarrantiesFeature: Feature = () => {};
