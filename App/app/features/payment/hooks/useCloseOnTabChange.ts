import { useEffect } from 'react';

import { useAppNavigation } from '@app/navigation';

/** For a payment's outcome, on which the Cart tab would otherwise reopen. */
export function useCloseOnTabChange(): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    const tab = navigation.getParent();
    // A modal blurs the tab too, but leaves it selected.
    return tab?.addListener('blur', ({ target }) => {
      const { routes, index } = tab.getState();
      if (routes[index]?.key !== target) navigation.popToTop();
    });
  }, [navigation]);
}
