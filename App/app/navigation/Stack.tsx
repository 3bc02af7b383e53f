import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useBreakpoint } from '@app/hooks/useBreakpoint';

import ScreenErrorBoundary from './components/ScreenErrorBoundary';
import { createScreenOptions } from './createScreenOptions';
import type { ScreenDefinition } from './screens';
import type { ScreenName } from './types';

export const Stack = createNativeStackNavigator();

/** Returns a `Stack.Screen` element for each definition. */
export function useStackScreens(
  definitions: Partial<Record<ScreenName, ScreenDefinition>>,
): ReactElement[] {
  const { t } = useTranslation('app');
  const { isWide } = useBreakpoint();
  const entries = Object.entries(definitions) as [
    ScreenName,
    ScreenDefinition,
  ][];

  return entries.map(([name, definition]) => (
    <Stack.Screen
      key={name}
      name={name}
      component={definition.component as ComponentType}
      layout={({ children }) => (
        <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
      )}
      options={createScreenOptions(definition, t(`titles.${name}`), isWide)}
    />
  ));
}
