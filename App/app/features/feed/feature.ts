import type { AppFeature } from '@app/redux';

export const feedFeature: AppFeature = {};
