import type { AppFeature } from '@app/redux';

export const catalogFeature: AppFeature = {};
