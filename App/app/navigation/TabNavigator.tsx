import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  type ParamListBase,
  type TabNavigationState,
} from '@react-navigation/native';

import { useCurrentUser } from '@app/features/session';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { ThemeProvider } from '@app/theme';

import TabBar from './components/TabBar';
import { STACK_SCREENS, TAB_ROOT_NAMES } from './screens';
import { Stack, useStackScreens } from './Stack';
import type { TabParamList, TabRootName } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function TabStack({ rootName }: { rootName: TabRootName }): ReactElement {
  const screens = useStackScreens(STACK_SCREENS);
  return (
    <Stack.Navigator initialRouteName={rootName}>{screens}</Stack.Navigator>
  );
}

function isFeedFocused({
  routes,
  index,
}: TabNavigationState<ParamListBase>): boolean {
  const tab = routes[index]!;
  return ['FeedTab', 'Feed', 'Post'].includes(
    getFocusedRouteNameFromRoute(tab) ?? tab.name,
  );
}

function useSignOutCount(): number {
  const userId = useCurrentUser()?.id;
  const [previous, setPrevious] = useState({ userId, count: 0 });
  if (userId !== previous.userId)
    setPrevious({ userId, count: previous.count + (previous.userId ? 1 : 0) });
  return previous.count;
}

export default function TabNavigator(): ReactElement {
  const { isWide } = useBreakpoint();
  // A new key resets the Cart tab, which may hold the previous customer's payment.
  const cartTabKey = String(useSignOutCount());
  return (
    <Tab.Navigator
      // A browser retraces every tab visit; Android's back button returns to Home.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'top' : 'bottom',
      }}
      tabBar={props => (
        <ThemeProvider scheme={isFeedFocused(props.state) ? 'dark' : undefined}>
          <TabBar {...props} />
        </ThemeProvider>
      )}
    >
      {TAB_ROOT_NAMES.map(name => (
        <Tab.Screen
          key={name}
          name={`${name}Tab`}
          navigationKey={name === 'Cart' ? cartTabKey : undefined}
        >
          {() => <TabStack rootName={name} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
