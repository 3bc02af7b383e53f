import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderSummary } from '@avdar/domain';

import Icon from '@app/components/Icon';
import Price from '@app/components/Price';
import ProductImage from '@app/components/ProductImage';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useScreenLink } from '@app/hooks/useScreenLink';
import { useLocalize } from '@app/i18n';
import { createThemedStyles, RADIUS, SPACING } from '@app/theme';

import OrderHeading from './OrderHeading';

export default function OrderCard({
  order,
}: {
  order: OrderSummary;
}): ReactElement {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const localize = useLocalize();
  const link = useScreenLink('Order', { orderId: order.id });
  const [firstLine] = order.lines;

  return (
    <Touchable {...link} activeColor="fill" style={styles.card}>
      <OrderHeading order={order} />
      <View style={styles.row}>
        <ProductImage url={firstLine?.imageUrl} size={64} />
        <View style={styles.details}>
          <Text variant="callout" numberOfLines={5}>
            {firstLine && localize(firstLine.name)}
          </Text>
          {order.lines.length > 1 && (
            <Text variant="footnote" color="secondaryText">
              {t('otherLines', { count: order.lines.length - 1 })}
            </Text>
          )}
          <Price amount={order.total} />
        </View>
        <Icon name="chevron-right" color="outline" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACING.md,
    marginBottom: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1, gap: 2 },
}));
