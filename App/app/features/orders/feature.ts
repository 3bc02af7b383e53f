import type { AppFeature } from '@app/redux';

export const ordersFeature: AppFeature = {};
