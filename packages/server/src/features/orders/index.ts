import type { Feature } from '../../context';
import { registerCheckoutRoutes } from './checkoutRoutes';
import { registerLookupRoute } from './lookupRoute';
import { registerOrderRoutes } from './orderRoutes';

export const registerOrdersFeature: Feature = (api, context) => {
  registerCheckoutRoutes(api, context);
  registerOrderRoutes(api, context);
  registerLookupRoute(api, context);
};
