import { type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StatusBar } from 'react-native';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';

import { useIsOnline } from '@app/features/connectivity';
import { navigationReady, useAppDispatch } from '@app/redux';
import { useServices } from '@app/services';
import { useTheme } from '@app/theme';

import CloseButton from './components/CloseButton';
import DialogUnderlay from './components/DialogUnderlay';
import { createLinking } from './linking';
import { navigationRef } from './navigationRef';
import { MODAL_SCREENS, preloadScreens } from './screens';
import { Stack, useStackScreens } from './Stack';
import TabNavigator from './TabNavigator';

/** Leaves the network and the main thread to the first screen. */
const PRELOAD_DELAY_MS = 1500;

/** Screens take their margins from the window's width, and an iPad's page sheet is narrower than that. */
const MODAL_PRESENTATION =
  Platform.OS === 'ios' && Platform.isPad ? 'fullScreenModal' : 'modal';

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accentText,
        background: colors.page,
        card: colors.page,
        text: colors.text,
        border: colors.separator,
        notification: colors.accent,
      },
    }),
    [isDark, colors],
  );
}

function useScreenPreloading(): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    // A screen whose code failed to load reports that when it opens.
    const timer = setTimeout(
      () => preloadScreens().catch(() => {}),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isOnline]);
}

export default function RootNavigator(): ReactElement {
  const { t } = useTranslation('app');
  const dispatch = useAppDispatch();
  const theme = useNavigationTheme();
  const { serverUrl } = useServices();
  const linking = useMemo(() => createLinking(serverUrl), [serverUrl]);
  const modalScreens = useStackScreens(MODAL_SCREENS);
  useScreenPreloading();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: options =>
          t('documentTitle', { title: options?.title || t('titles.Home') }),
      }}
      onReady={() => dispatch(navigationReady())}
    >
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator>
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          layout={({ children }) => <DialogUnderlay>{children}</DialogUnderlay>}
          options={{ headerShown: false }}
        />
        <Stack.Group
          screenOptions={{
            presentation: MODAL_PRESENTATION,
            headerLeft: () => <CloseButton />,
          }}
        >
          {modalScreens}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
