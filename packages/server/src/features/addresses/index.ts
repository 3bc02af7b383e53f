import type { Feature } from '../../context';

export const registerAddressesFeature: Feature = () => {};
