import common from '@app/components/translations/en';
import account from '@app/features/account/translations/en';
import addresses from '@app/features/addresses/translations/en';
import cart from '@app/features/cart/translations/en';
import catalog from '@app/features/catalog/translations/en';
import checkout from '@app/features/checkout/translations/en';
import feed from '@app/features/feed/translations/en';
import newPost from '@app/features/new-post/translations/en';
import orders from '@app/features/orders/translations/en';
import payment from '@app/features/payment/translations/en';
import points from '@app/features/points/translations/en';
import reviews from '@app/features/reviews/translations/en';
import search from '@app/features/search/translations/en';
import warranties from '@app/features/warranties/translations/en';
import wishlist from '@app/features/wishlist/translations/en';

import app from '../translations/en';

export default {
  app,
  common,
  account,
  addresses,
  cart,
  catalog,
  checkout,
  feed,
  newPost,
  orders,
  payment,
  points,
  reviews,
  search,
  warranties,
  wishlist,
};
