import type { AppFeature } from '@app/redux';

import { accountFeature } from './account/feature';
import { cartFeature } from './cart/feature';
import { catalogFeature } from './catalog/feature';
import { checkoutFeature } from './checkout/feature';
import { connectivityFeature } from './connectivity/feature';
import { feedFeature } from './feed/feature';
import { languageFeature } from './language/feature';
import { newPostFeature } from './new-post/feature';
import { offlineCacheFeature } from './offline-cache/feature';
import { ordersFeature } from './orders/feature';
import { paymentFeature } from './payment/feature';
import { pushFeature } from './push/feature';
import { realtimeFeature } from './realtime/feature';
import { reviewsFeature } from './reviews/feature';
import { searchFeature } from './search/feature';
import { sessionFeature } from './session/feature';
import { wishlistFeature } from './wishlist/feature';

/** In start order. The cache is first, so that it resets before others react to an owner change. */
export const FEATURES: AppFeature[] = [
  offlineCacheFeature,
  sessionFeature,
  connectivityFeature,
  languageFeature,
  realtimeFeature,
  pushFeature,
  accountFeature,
  catalogFeature,
  searchFeature,
  cartFeature,
  checkoutFeature,
  paymentFeature,
  ordersFeature,
  reviewsFeature,
  wishlistFeature,
  feedFeature,
  newPostFeature,
];
