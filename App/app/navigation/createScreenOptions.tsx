import { Platform } from 'react-native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import AppBar from './components/AppBar';
import type { ScreenDefinition } from './screens';

export function createScreenOptions(
  { header, maxWidth = 'narrow' }: ScreenDefinition,
  title: string,
  isWide: boolean,
): NativeStackNavigationOptions {
  return {
    title,
    headerShown: header !== 'none' && !(header === 'narrow' && isWide),
    ...(Platform.OS === 'ios'
      ? {
          headerLargeTitleEnabled: header === 'large',
          headerBackButtonDisplayMode: 'minimal',
          headerShadowVisible: false,
        }
      : { header: props => <AppBar {...props} maxWidth={maxWidth} /> }),
  };
}
