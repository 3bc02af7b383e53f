import { useCallback } from 'react';
import { Platform } from 'react-native';

import { useAppNavigation } from '@app/navigation';
import { useAppStore } from '@app/redux';

import { selectUserId } from '../slice';

// iOS cannot present a modal while it dismisses another, and this screen receives no completion event.
const RESUME_DELAY_MS = Platform.OS === 'ios' ? 600 : 0;

/**
 * Returns a function that runs `action` for a customer. For a guest it opens the sign-in modal,
 * and runs `action` when the modal closes after a successful sign-in.
 */
export function useRequireSignIn(): (action?: () => void) => void {
  const navigation = useAppNavigation();
  const store = useAppStore();

  return useCallback(
    action => {
      if (selectUserId(store.getState())) return action?.();
      const removeListener = navigation.addListener('focus', () => {
        removeListener();
        if (action && selectUserId(store.getState())) {
          setTimeout(action, RESUME_DELAY_MS);
        }
      });
      navigation.navigate('SignIn');
    },
    [navigation, store],
  );
}
