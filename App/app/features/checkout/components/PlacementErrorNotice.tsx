import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CartLine, QuoteLine } from '@avdar/domain';

import { isApiError } from '@app/api';
import Notice from '@app/components/Notice';
import RequestErrorNotice from '@app/components/RequestErrorNotice';
import { useLocalize } from '@app/i18n';

import { useShortageLabel } from '../hooks/useShortageLabel';

type Shortage = Pick<QuoteLine, 'productId' | 'availableQty'>;

export default function PlacementErrorNotice({
  error,
  lines,
}: {
  error: unknown;
  lines: CartLine[];
}): ReactElement {
  const { t } = useTranslation('checkout');
  const localize = useLocalize();
  const getShortageLabel = useShortageLabel();
  const [shortage, ...otherShortages] =
    isApiError(error) && error.code === 'INSUFFICIENT_STOCK'
      ? (error.details.lines as Shortage[])
      : [];
  const line = lines.find(({ productId }) => productId === shortage?.productId);

  if (!shortage || !line) return <RequestErrorNotice error={error} />;
  return (
    <Notice
      tone="danger"
      title={getShortageLabel(shortage.availableQty)}
      message={[
        localize(line.name),
        otherShortages.length > 0 &&
          t('shortage.others', { count: otherShortages.length }),
      ]
        .filter(Boolean)
        .join('\n')}
    />
  );
}
