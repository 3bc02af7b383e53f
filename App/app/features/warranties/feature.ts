import type { AppFeature } from '@app/redux';

export const warrantiesFeature: AppFeature = {};
