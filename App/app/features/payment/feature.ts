import type { AppFeature } from '@app/redux';

export const paymentFeature: AppFeature = {};
