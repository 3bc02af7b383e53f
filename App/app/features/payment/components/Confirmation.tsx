import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatOrderNumber, type Order } from '@avdar/domain';

import Card from '@app/components/Card';
import Icon from '@app/components/Icon';
import Separator from '@app/components/Separator';
import Text from '@app/components/Text';
import {
  FulfilmentSection,
  OrderLines,
  OrderTotals,
  RefundNotices,
} from '@app/features/orders';
import { useServices } from '@app/services';
import { SPACING } from '@app/theme';

export default function Confirmation({
  order,
}: {
  order: Order;
}): ReactElement {
  const { t } = useTranslation(['payment', 'orders']);
  const { hapticService } = useServices();

  useEffect(() => hapticService.trigger('success'), [hapticService]);

  return (
    <>
      <Card>
        <View role="status" style={styles.group}>
          <Icon name="check-circle" size={64} color="success" />
          <Text variant="title" headingLevel={2} align="center">
            {t('confirmed.title')}
          </Text>
          <Text variant="callout" color="secondaryText" align="center">
            {t(`confirmed.${order.fulfilment}`)}
          </Text>
        </View>
        <Separator />
        <View style={styles.group}>
          <Text variant="footnote" color="secondaryText">
            {t('orders:number')}
          </Text>
          <Text variant="heading" selectable>
            {formatOrderNumber(order.number)}
          </Text>
          {!order.userId && (
            <Text variant="footnote" color="secondaryText" align="center">
              {t('confirmed.guestHint')}
            </Text>
          )}
        </View>
      </Card>
      <RefundNotices refunds={order.refunds} />
      <FulfilmentSection order={order} />
      <OrderLines order={order} />
      <OrderTotals amounts={order} />
    </>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'center', gap: SPACING.xs },
});
