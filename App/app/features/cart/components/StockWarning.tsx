import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type CartLine, getMaxAvailableQty } from '@avdar/domain';

import Notice from '@app/components/Notice';

interface StockWarningProps {
  line: CartLine;
  onChange: (qty: number) => void;
  onRemove: () => void;
}

export default function StockWarning({
  line,
  onChange,
  onRemove,
}: StockWarningProps): ReactElement | null {
  const { t } = useTranslation('cart');
  const qty = getMaxAvailableQty(line);
  if (qty >= line.qty) return null;

  return qty > 0 ? (
    <Notice
      tone="warning"
      message={t('line.limited', { qty })}
      action={{
        label: t('line.changeTo', { qty }),
        onPress: () => onChange(qty),
      }}
    />
  ) : (
    <Notice
      tone="danger"
      message={t(line.active ? 'line.soldOut' : 'line.inactive')}
      action={{ label: t('line.removeFromCart'), onPress: onRemove }}
    />
  );
}
