import type {
  CompositeNavigationProp,
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** The query parameters of `GET /products`, as they appear in the URL. */
export type ListingRouteParams = Record<string, string | string[] | undefined>;

/** Every tab has this stack, so these screens open inside the current tab. */
export type TabStackParamList = {
  Home: undefined;
  Categories: undefined;
  Category: { categoryId: string } & ListingRouteParams;
  Search: ListingRouteParams | undefined;
  Product: { productId: string };
  Reviews: { productId: string };
  Feed: undefined;
  Post: { postId: string };
  Cart: undefined;
  Checkout: undefined;
  Payment: { orderId: string };
  OrderConfirmed: { orderId: string };
  Account: undefined;
  Profile: undefined;
  Orders: undefined;
  Order: { orderId: string };
  OrderLookup: undefined;
  Points: undefined;
  Warranties: undefined;
  Addresses: undefined;
  Wishlist: undefined;
  NotFound: undefined;
};

export type ModalParamList = {
  SignIn: undefined;
  ProductGallery: { productId: string; index?: number };
  WriteReview: { productId: string };
  AddressForm: { addressId?: string } | undefined;
  NewPost: undefined;
};

export type TabRootName = 'Home' | 'Search' | 'Feed' | 'Cart' | 'Account';

export type TabParamList = Record<
  `${TabRootName}Tab`,
  NavigatorScreenParams<TabStackParamList> | undefined
>;

export type RootParamList = ModalParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type ScreenParamList = TabStackParamList & ModalParamList;
export type ScreenName = keyof ScreenParamList;

export type AppNavigation<Name extends ScreenName = ScreenName> =
  CompositeNavigationProp<
    NativeStackNavigationProp<ScreenParamList, Name>,
    NativeStackNavigationProp<Pick<RootParamList, 'Tabs'>>
  >;

export interface ScreenProps<Name extends ScreenName> {
  navigation: AppNavigation<Name>;
  route: RouteProp<ScreenParamList, Name>;
}
