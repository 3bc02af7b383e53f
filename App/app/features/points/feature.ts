import type { AppFeature } from '@app/redux';

export const pointsFeature: AppFeature = {};
