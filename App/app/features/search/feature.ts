import type { AppFeature } from '@app/redux';

export const searchFeature: AppFeature = {};
