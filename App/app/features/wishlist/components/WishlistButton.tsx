import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '@app/components/IconButton';
import { useRequireSignIn } from '@app/features/session';
import { useServices } from '@app/services';

import { useWishlistItem } from '../hooks/useWishlistItem';

export default function WishlistButton({
  productId,
}: {
  productId: string;
}): ReactElement {
  const { t } = useTranslation('wishlist');
  const { hapticService } = useServices();
  const requireSignIn = useRequireSignIn();
  const { isSaved, isSaving, setIsSaved } = useWishlistItem(productId);

  const toggleItem = (): void => {
    hapticService.trigger('selection');
    void setIsSaved(!isSaved);
  };

  return (
    <IconButton
      variant="filled"
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'danger' : 'text'}
      label={t(isSaved ? 'remove' : 'add')}
      aria-busy={isSaving}
      onPress={() => requireSignIn(toggleItem)}
    />
  );
}
