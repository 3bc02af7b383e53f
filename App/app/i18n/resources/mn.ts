import common from '@app/components/translations/mn';
import account from '@app/features/account/translations/mn';
import addresses from '@app/features/addresses/translations/mn';
import cart from '@app/features/cart/translations/mn';
import catalog from '@app/features/catalog/translations/mn';
import checkout from '@app/features/checkout/translations/mn';
import feed from '@app/features/feed/translations/mn';
import newPost from '@app/features/new-post/translations/mn';
import orders from '@app/features/orders/translations/mn';
import payment from '@app/features/payment/translations/mn';
import points from '@app/features/points/translations/mn';
import reviews from '@app/features/reviews/translations/mn';
import search from '@app/features/search/translations/mn';
import warranties from '@app/features/warranties/translations/mn';
import wishlist from '@app/features/wishlist/translations/mn';

import app from '../translations/mn';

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
