import {
  Activity,
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
} from 'react';
import { Platform } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

interface FocusActivityProps {
  children: ReactNode;
  /** Called on the website after the children's effects have started or resumed. */
  onShow: () => void;
}

/**
 * Pauses its children's effects while the website hides their screen with `display: none`.
 * A virtualised list would otherwise measure every row as empty, load all pages and lose its position.
 */
export default function FocusActivity({
  children,
  onShow,
}: FocusActivityProps): ReactElement {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  const handleShow = useEffectEvent(onShow);
  useEffect(() => {
    if (!isHidden && Platform.OS === 'web') handleShow();
  }, [isHidden]);
  return <Activity mode={isHidden ? 'hidden' : 'visible'}>{children}</Activity>;
}
