import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useBreakpoint } from '@app/hooks/useBreakpoint';

import DialogFrame from './components/DialogFrame';
import FocusScope from './components/FocusScope';
import ScreenErrorBoundary from './components/ScreenErrorBoundary';
import { createScreenOptions } from './createScreenOptions';
import { MODAL_PARENTS } from './parentScreens';
import type { ScreenDefinition } from './screens';
import type { ScreenName } from './types';

export const Stack = createNativeStackNavigator();

const DIALOG_OPTIONS = {
  presentation: 'transparentModal',
  headerShown: false,
} as const;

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

  return entries.map(([name, definition]) => {
    const title = t(`titles.${name}`);
    // The phones present modals natively.
    const hasDialogFrame =
      Platform.OS === 'web' &&
      name in MODAL_PARENTS &&
      definition.header !== 'none';
    return (
      <Stack.Screen
        key={name}
        name={name}
        component={definition.component as ComponentType}
        layout={({ children }) => {
          const content = (
            <FocusScope>
              <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
            </FocusScope>
          );
          return hasDialogFrame ? (
            <DialogFrame title={title}>{content}</DialogFrame>
          ) : (
            content
          );
        }}
        options={{
          ...createScreenOptions(definition, title, isWide),
          ...(hasDialogFrame && isWide && DIALOG_OPTIONS),
        }}
      />
    );
  });
}
