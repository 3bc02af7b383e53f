import { CommonActions, type NavigationAction } from '@react-navigation/native';

import type { TabRootName, TabStackParamList } from './types';

/** Returns the action that closes any modal and shows `screen` in the tab of `rootName`, above its first screen. */
export function createTabAction<Name extends keyof TabStackParamList>(
  rootName: TabRootName,
  screen: Name,
  params?: TabStackParamList[Name],
): NavigationAction {
  return CommonActions.navigate(
    'Tabs',
    {
      screen: `${rootName}Tab`,
      params: { screen, params, initial: screen === rootName, pop: true },
    },
    { pop: true },
  );
}
