import { Activity, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

/**
 * Pauses its children's effects while the website hides their screen with `display: none`.
 * A virtualised list would otherwise measure every row as empty, load all pages and lose its position.
 */
export default function FocusActivity({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <Activity mode={isHidden ? 'hidden' : 'visible'}>{children}</Activity>;
}
