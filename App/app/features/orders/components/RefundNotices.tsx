import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney, type Refund } from '@avdar/domain';

import Notice from '@app/components/Notice';
import { formatDate } from '@app/utils/dates';

export default function RefundNotices({
  refunds,
}: {
  refunds: Refund[];
}): ReactElement[] {
  const { t } = useTranslation('orders');
  return refunds.map(({ id, amount, reason, settledAt }) => (
    <Notice
      key={id}
      icon="cash-refund"
      tone={settledAt ? 'success' : 'warning'}
      title={t(settledAt ? 'refund.settledTitle' : 'refund.dueTitle', {
        amount: formatMoney(amount),
      })}
      message={[
        t(`refund.reasons.${reason}`),
        settledAt
          ? t('refund.settled', { date: formatDate(settledAt) })
          : t('refund.due'),
      ].join(' ')}
    />
  ));
}
