import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderStatus } from '@avdar/domain';

import Badge from '@app/components/Badge';
import type { Tone } from '@app/theme';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  pending_payment: 'warning',
  paid: 'info',
  processing: 'info',
  shipped: 'accent',
  ready_for_pickup: 'accent',
  delivered: 'success',
  picked_up: 'success',
  expired: 'neutral',
  cancelled: 'danger',
};

export default function StatusBadge({
  status,
}: {
  status: OrderStatus;
}): ReactElement {
  const { t } = useTranslation('orders');
  return <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
