import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatInteger } from '@avdar/domain';

import Badge from '@app/components/Badge';

const LOW_STOCK_QTY = 3;

export default function QuantityBadge({ qty }: { qty: number }): ReactElement {
  const { t } = useTranslation('catalog');
  if (qty === 0) return <Badge label={t('stock.none')} />;
  if (qty <= LOW_STOCK_QTY)
    return <Badge tone="warning" label={t('stock.low', { qty })} />;
  return (
    <Badge
      tone="success"
      label={t('stock.available', { qty: formatInteger(qty) })}
    />
  );
}
