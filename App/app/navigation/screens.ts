import type { ReactNode } from 'react';

import HomeScreen from '@app/features/catalog/screens/HomeScreen';
import type { ContentWidth } from '@app/theme';

import NotFoundScreen from './components/NotFoundScreen';
import { createLazyScreen } from './createLazyScreen';
import type {
  ModalParamList,
  ScreenName,
  ScreenProps,
  TabRootName,
  TabStackParamList,
} from './types';

export interface ScreenDefinition<Props = never> {
  component: ((props: Props) => ReactNode) & { preload?(): Promise<void> };
  /** `large`: a large title on iOS. `narrow`: no header in the wide layout. `none`: the screen draws its own. */
  header?: 'large' | 'narrow' | 'none';
  /** The width of the screen's content, which the header aligns with. */
  maxWidth?: ContentWidth;
}

type ScreenDefinitions<Names extends ScreenName> = {
  [Name in Names]: ScreenDefinition<ScreenProps<Name>>;
};

export const TAB_ROOT_NAMES: TabRootName[] = [
  'Home',
  'Search',
  'Feed',
  'Cart',
  'Account',
];

export const STACK_SCREENS: ScreenDefinitions<keyof TabStackParamList> = {
  Home: { component: HomeScreen, header: 'none' },
  Categories: {
    component: createLazyScreen(
      () => import('@app/features/catalog/screens/CategoriesScreen'),
    ),
    maxWidth: 'wide',
    header: 'narrow',
  },
  Category: {
    component: createLazyScreen(
      () => import('@app/features/search/screens/CategoryScreen'),
    ),
    maxWidth: 'wide',
    header: 'narrow',
  },
  Search: {
    component: createLazyScreen(
      () => import('@app/features/search/screens/SearchScreen'),
    ),
    header: 'none',
  },
  Product: {
    component: createLazyScreen(
      () => import('@app/features/catalog/screens/ProductScreen'),
    ),
    maxWidth: 'wide',
    header: 'narrow',
  },
  Reviews: {
    component: createLazyScreen(
      () => import('@app/features/reviews/screens/ReviewsScreen'),
    ),
  },
  Feed: {
    component: createLazyScreen(
      () => import('@app/features/feed/screens/FeedScreen'),
    ),
    header: 'none',
  },
  Post: {
    component: createLazyScreen(
      () => import('@app/features/feed/screens/PostScreen'),
    ),
    header: 'none',
  },
  Cart: {
    component: createLazyScreen(
      () => import('@app/features/cart/screens/CartScreen'),
    ),
    maxWidth: 'wide',
    header: 'large',
  },
  Checkout: {
    component: createLazyScreen(
      () => import('@app/features/checkout/screens/CheckoutScreen'),
    ),
    maxWidth: 'medium',
  },
  Payment: {
    component: createLazyScreen(
      () => import('@app/features/payment/screens/PaymentScreen'),
    ),
  },
  OrderConfirmed: {
    component: createLazyScreen(
      () => import('@app/features/payment/screens/OrderConfirmedScreen'),
    ),
  },
  Account: {
    component: createLazyScreen(
      () => import('@app/features/account/screens/AccountScreen'),
    ),
    header: 'large',
  },
  Profile: {
    component: createLazyScreen(
      () => import('@app/features/account/screens/ProfileScreen'),
    ),
  },
  Orders: {
    component: createLazyScreen(
      () => import('@app/features/orders/screens/OrdersScreen'),
    ),
    header: 'large',
  },
  Order: {
    component: createLazyScreen(
      () => import('@app/features/orders/screens/OrderScreen'),
    ),
  },
  OrderLookup: {
    component: createLazyScreen(
      () => import('@app/features/orders/screens/OrderLookupScreen'),
    ),
  },
  Points: {
    component: createLazyScreen(
      () => import('@app/features/points/screens/PointsScreen'),
    ),
    header: 'large',
  },
  Warranties: {
    component: createLazyScreen(
      () => import('@app/features/warranties/screens/WarrantiesScreen'),
    ),
    header: 'large',
  },
  Addresses: {
    component: createLazyScreen(
      () => import('@app/features/addresses/screens/AddressesScreen'),
    ),
    header: 'large',
  },
  Wishlist: {
    component: createLazyScreen(
      () => import('@app/features/wishlist/screens/WishlistScreen'),
    ),
    header: 'large',
  },
  NotFound: { component: NotFoundScreen },
};

export const MODAL_SCREENS: ScreenDefinitions<keyof ModalParamList> = {
  SignIn: {
    component: createLazyScreen(
      () => import('@app/features/account/screens/SignInScreen'),
    ),
  },
  ProductGallery: {
    component: createLazyScreen(
      () => import('@app/features/catalog/screens/ProductGalleryScreen'),
    ),
    header: 'none',
  },
  WriteReview: {
    component: createLazyScreen(
      () => import('@app/features/reviews/screens/WriteReviewScreen'),
    ),
  },
  AddressForm: {
    component: createLazyScreen(
      () => import('@app/features/addresses/screens/AddressFormScreen'),
    ),
  },
  NewPost: {
    component: createLazyScreen(
      () => import('@app/features/new-post/screens/NewPostScreen'),
    ),
  },
};

/** Loads every screen's code in turn, so that each opens at once, and offline too. */
export async function preloadScreens(): Promise<void> {
  for (const { component } of Object.values({
    ...STACK_SCREENS,
    ...MODAL_SCREENS,
  })) {
    await component.preload?.();
  }
}
