import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Availability } from '@avdar/domain';

import Badge from '@app/components/Badge';

const APPEARANCES = {
  deliverable: { tone: 'success', icon: 'truck-outline' },
  stores_only: { tone: 'warning', icon: 'store-outline' },
  sold_out: { tone: 'neutral' },
} as const;

function StockBadge({
  availability,
}: {
  availability: Availability;
}): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Badge
      label={t(`availability.${availability}`)}
      {...APPEARANCES[availability]}
    />
  );
}

export default memo(StockBadge);
