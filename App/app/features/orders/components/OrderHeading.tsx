import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatOrderNumber, type OrderSummary } from '@avdar/domain';

import Badge from '@app/components/Badge';
import Text from '@app/components/Text';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { SPACING } from '@app/theme';
import { formatDateTime } from '@app/utils/dates';

import { getOrderMethod } from '../getOrderMethod';
import StatusBadge from './StatusBadge';

export default function OrderHeading({
  order,
}: {
  order: OrderSummary;
}): ReactElement {
  const { t } = useTranslation('orders');
  const { isWide } = useBreakpoint();
  return (
    <View style={[styles.heading, isWide && styles.wideHeading]}>
      <View>
        <Text weight="semibold">{`№ ${formatOrderNumber(order.number)}`}</Text>
        <Text variant="footnote" color="secondaryText">
          {formatDateTime(order.createdAt)} ·{' '}
          {t(`methods.${getOrderMethod(order)}`)}
        </Text>
      </View>
      <View style={styles.badges}>
        <StatusBadge status={order.status} />
        {order.refunds.some(refund => !refund.settledAt) && (
          <Badge label={t('refund.badge')} tone="warning" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
  wideHeading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
