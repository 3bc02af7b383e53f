import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useAppNavigation } from '@app/navigation';

/** Dismisses an open overlay when its screen loses focus, and on Android's back button. */
export function useDismissal(isOpen: boolean, onDismiss: () => void): void {
  const navigation = useAppNavigation();
  const dismissOverlay = useEffectEvent(onDismiss);

  useEffect(() => {
    if (isOpen) return navigation.addListener('blur', () => dismissOverlay());
  }, [isOpen, navigation]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        dismissOverlay();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isOpen]);
}
