import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { formatOrderNumber, orderStatusSchema } from '@avdar/domain';

import { useToast } from '@app/components/OverlayProvider';
import { navigationRef } from '@app/navigation';
import { useServices } from '@app/services';

import { openOrder } from '../openOrder';

const announcedStatusSchema = orderStatusSchema.exclude([
  'pending_payment',
  'expired',
]);

function isOrderOnScreen(orderId: string): boolean {
  const params =
    navigationRef.isReady() && navigationRef.getCurrentRoute()?.params;
  return !!params && 'orderId' in params && params.orderId === orderId;
}

/** Shows the push service's order notices as toasts. */
export default function OrderNotices(): null {
  const { t } = useTranslation('orders');
  const { pushService } = useServices();
  const showToast = useToast();

  useEffect(
    () =>
      pushService.onMessage(({ orderId, number, status }) => {
        const announcedStatus = announcedStatusSchema.safeParse(status).data;
        if (!announcedStatus || isOrderOnScreen(orderId)) return;
        showToast({
          icon: 'package-variant-closed',
          message: t('notice', {
            number: formatOrderNumber(number),
            status: t(`statuses.${announcedStatus}`),
          }),
          action: { label: t('view'), onPress: () => openOrder(orderId) },
        });
      }),
    [pushService, showToast, t],
  );
  return null;
}
