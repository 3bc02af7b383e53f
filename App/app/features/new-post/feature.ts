import type { AppFeature } from '@app/redux';

export const newPostFeature: AppFeature = {};
