import type { ModalParamList, ScreenName, TabStackParamList } from './types';

interface ScreenPath {
  path: string;
  /** The screen beneath this one after a deep link. The chain ends at the first screen of a tab. */
  parent?: keyof TabStackParamList;
}

export const MODAL_PATHS: Record<keyof ModalParamList, ScreenPath> = {
  SignIn: { path: 'sign-in', parent: 'Account' },
  ProductGallery: { path: 'products/:productId/photos', parent: 'Product' },
  WriteReview: { path: 'products/:productId/reviews/new', parent: 'Product' },
  AddressForm: { path: 'addresses/edit/:addressId?', parent: 'Addresses' },
  NewPost: { path: 'feed/new', parent: 'Feed' },
};

export const SCREEN_PATHS: Record<ScreenName, ScreenPath> = {
  Home: { path: '' },
  Categories: { path: 'categories', parent: 'Home' },
  Category: { path: 'categories/:categoryId', parent: 'Home' },
  Product: { path: 'products/:productId', parent: 'Home' },
  Reviews: { path: 'products/:productId/reviews', parent: 'Product' },
  Search: { path: 'search' },
  Feed: { path: 'feed' },
  Post: { path: 'posts/:postId', parent: 'Feed' },
  Cart: { path: 'cart' },
  Checkout: { path: 'checkout', parent: 'Cart' },
  Payment: { path: 'orders/:orderId/payment', parent: 'Cart' },
  OrderConfirmed: { path: 'orders/:orderId/confirmed', parent: 'Cart' },
  Account: { path: 'account' },
  Profile: { path: 'account/profile', parent: 'Account' },
  Orders: { path: 'orders', parent: 'Account' },
  Order: { path: 'orders/:orderId', parent: 'Orders' },
  OrderLookup: { path: 'order-lookup', parent: 'Account' },
  Points: { path: 'points', parent: 'Account' },
  Warranties: { path: 'warranties', parent: 'Account' },
  Addresses: { path: 'addresses', parent: 'Account' },
  Wishlist: { path: 'wishlist', parent: 'Account' },
  NotFound: { path: 'not-found', parent: 'Home' },
  ...MODAL_PATHS,
};
