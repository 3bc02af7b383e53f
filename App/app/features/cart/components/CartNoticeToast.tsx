import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@app/components/OverlayProvider';
import { createTabAction, navigationRef } from '@app/navigation';
import { useAppSelector } from '@app/redux';

function openCart(): void {
  navigationRef.dispatch(createTabAction('Cart', 'Cart'));
}

/** Reports a new rejection or merge adjustment, whose notice at the top of the cart may be off screen. */
export default function CartNoticeToast(): null {
  const { t } = useTranslation('cart');
  const showToast = useToast();
  const rejectedId = useAppSelector(
    state => state.cart.rejections.at(-1)?.operation.id,
  );
  const hasAdjustments = useAppSelector(
    state => state.cart.adjustments.length > 0,
  );

  const showNotice = useEffectEvent((notice: 'rejected' | 'adjusted') => {
    if (!navigationRef.isReady()) return;
    const isCartOpen = navigationRef.getCurrentRoute()?.name === 'Cart';
    showToast({
      icon: 'alert-outline',
      message: t(`toast.${notice}`),
      action: isCartOpen
        ? undefined
        : { label: t('toast.viewCart'), onPress: openCart },
    });
  });

  useEffect(() => {
    if (rejectedId) showNotice('rejected');
  }, [rejectedId]);
  useEffect(() => {
    if (hasAdjustments) showNotice('adjusted');
  }, [hasAdjustments]);
  return null;
}
