import type { ModalParamList, ScreenName, TabStackParamList } from './types';

export const MODAL_PARENTS: Record<
  keyof ModalParamList,
  keyof TabStackParamList
> = {
  SignIn: 'Account',
  ProductGallery: 'Product',
  WriteReview: 'Product',
  AddressForm: 'Addresses',
  NewPost: 'Feed',
};

/** The screen beneath each screen after a deep link; null for the first screen of a tab. */
export const PARENT_SCREENS: Record<
  ScreenName,
  keyof TabStackParamList | null
> = {
  Home: null,
  Categories: 'Home',
  Category: 'Home',
  Product: 'Home',
  Reviews: 'Product',
  NotFound: 'Home',
  Search: null,
  Feed: null,
  Post: 'Feed',
  Cart: null,
  Checkout: 'Cart',
  Payment: 'Cart',
  OrderConfirmed: 'Cart',
  Account: null,
  Profile: 'Account',
  Orders: 'Account',
  Order: 'Orders',
  OrderLookup: 'Account',
  Points: 'Account',
  Warranties: 'Account',
  Addresses: 'Account',
  Wishlist: 'Account',
  ...MODAL_PARENTS,
};
