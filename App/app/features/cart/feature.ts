import type { AppFeature } from '@app/redux';

export const cartFeature: AppFeature = {};
