import { useState } from 'react';
import pLimit from 'p-limit';

import { useCurrentUser } from '@app/features/session';
import { useErrorToast } from '@app/hooks/useErrorToast';

import { useGetWishlistQuery, useSetWishlistItemMutation } from '../api';

// Two requests in flight could reach the server in either order.
const runInOrder = pLimit(1);

interface WishlistItemState {
  isSaved: boolean;
  isSaving: boolean;
  /** Resolves to whether the server accepted the change; a failure is shown to the user. */
  setIsSaved: (isSaved: boolean) => Promise<boolean>;
}

export function useWishlistItem(productId: string): WishlistItemState {
  const user = useCurrentUser();
  const showError = useErrorToast();
  const {
    currentData,
    fulfilledTimeStamp = 0,
    isFetching,
  } = useGetWishlistQuery(undefined, { skip: !user });
  const [setWishlistItem, mutation] = useSetWishlistItemMutation();
  const [pendingChange, setPendingChange] = useState<{ isSaved: boolean }>();

  // The requested state shows at once, and until the list has been fetched again.
  const isAwaitingList =
    mutation.isSuccess &&
    isFetching &&
    fulfilledTimeStamp <= mutation.fulfilledTimeStamp;
  const lastChange =
    pendingChange ?? (isAwaitingList ? mutation.originalArgs : undefined);
  const isListed = currentData?.some(item => item.productId === productId);

  return {
    isSaved: Boolean(user && (lastChange?.isSaved ?? isListed)),
    isSaving: !!pendingChange,
    async setIsSaved(isSaved) {
      const change = { productId, isSaved };
      setPendingChange(change);
      const { error } = await runInOrder(setWishlistItem, change);
      setPendingChange(latest => (latest === change ? undefined : latest));
      if (error) showError(error);
      return !error;
    },
  };
}
