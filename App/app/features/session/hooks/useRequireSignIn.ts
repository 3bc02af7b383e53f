import { useCallback } from 'react';

import { useAppNavigation } from '@app/navigation';
import { useAppStore } from '@app/redux';

import { selectUserId } from '../slice';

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
        if (selectUserId(store.getState())) action?.();
      });
      navigation.navigate('SignIn');
    },
    [navigation, store],
  );
}
