import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootParamList, ScreenParamList } from './types';

/** For code outside the screens. Usable after the `navigationReady` action. */
export const navigationRef = createNavigationContainerRef<
  ScreenParamList & RootParamList
>();
