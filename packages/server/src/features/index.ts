import type { Feature } from '../context';
import { registerAccountFeature } from './account';
import { registerAddressesFeature } from './addresses';
import { registerAuthFeature } from './auth';
import { registerCartFeature } from './cart';
import { registerCatalogFeature } from './catalog';
import { registerFeedFeature } from './feed';
import { registerHealthFeature } from './health';
import { registerMediaFeature } from './media';
import { registerOrdersFeature } from './orders';
import { registerPaymentsFeature } from './payments';
import { registerPointsFeature } from './points';
import { registerRealtimeFeature } from './realtime';
import { registerReviewsFeature } from './reviews';
import { registerSearchFeature } from './search';
import { registerWarrantiesFeature } from './warranties';
import { registerWishlistFeature } from './wishlist';

export const FEATURES: Feature[] = [
  registerAccountFeature,
  registerAddressesFeature,
  registerAuthFeature,
  registerCartFeature,
  registerCatalogFeature,
  registerFeedFeature,
  registerHealthFeature,
  registerMediaFeature,
  registerOrdersFeature,
  registerPaymentsFeature,
  registerPointsFeature,
  registerRealtimeFeature,
  registerReviewsFeature,
  registerSearchFeature,
  registerWarrantiesFeature,
  registerWishlistFeature,
];
