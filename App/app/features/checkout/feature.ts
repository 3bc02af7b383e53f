import type { AppFeature } from '@app/redux';

export const checkoutFeature: AppFeature = {};
