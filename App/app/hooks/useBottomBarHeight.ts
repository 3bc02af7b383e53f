import { useContext } from 'react';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';

import { useBreakpoint } from './useBreakpoint';

/** Zero in a modal, and in a wide window, whose tab bar is at the top. */
export function useBottomBarHeight(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  return useBreakpoint().isWide ? 0 : tabBarHeight;
}
