import { useCurrentUser } from '@app/features/session';
import { useErrorToast } from '@app/hooks/useErrorToast';

import { useGetWishlistQuery, useSetWishlistItemMutation } from '../api';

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

  // The requested state shows at once, and until the list has been fetched again.
  const isAwaitingList =
    mutation.isLoading ||
    (mutation.isSuccess &&
      isFetching &&
      fulfilledTimeStamp <= mutation.fulfilledTimeStamp);
  const isListed = currentData?.some(item => item.productId === productId);

  return {
    isSaved: Boolean(
      user && (isAwaitingList ? mutation.originalArgs?.isSaved : isListed),
    ),
    isSaving: mutation.isLoading,
    async setIsSaved(isSaved) {
      const { error } = await setWishlistItem({ productId, isSaved });
      if (error) showError(error);
      return !error;
    },
  };
}
