import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  canSupplyLine,
  findPickupStoreIds,
  formatMoney,
  WAREHOUSE_ID,
} from '@avdar/domain';

import Badge from '@app/components/Badge';
import Text from '@app/components/Text';
import { useServices } from '@app/services';
import { SPACING } from '@app/theme';

import type { DisplayedLine } from '../sync/applyPendingOperations';
import IconLabel from './IconLabel';

const CHANNEL_ICONS = {
  app: 'cellphone',
  web: 'web',
  store: 'storefront-outline',
} as const;

export default function LineDetails({
  line,
}: {
  line: DisplayedLine;
}): ReactElement {
  const { t } = useTranslation('cart');
  const { channel } = useServices();
  const isCheaper = line.price < line.priceAtAdd;
  const isDeliverable = canSupplyLine(line, WAREHOUSE_ID);
  const storeCount = findPickupStoreIds([line]).length;

  return (
    <>
      <Text variant="footnote" color="secondaryText">
        {t('line.unitPrice', { price: formatMoney(line.price) })}
      </Text>
      {line.price !== line.priceAtAdd && (
        <IconLabel
          icon={isCheaper ? 'trending-down' : 'trending-up'}
          color={isCheaper ? 'success' : 'warning'}
          label={t(isCheaper ? 'line.priceDecreased' : 'line.priceIncreased', {
            price: formatMoney(line.priceAtAdd),
          })}
        />
      )}
      {(isDeliverable || storeCount > 0) && (
        <View style={styles.methods}>
          <IconLabel
            icon="truck-outline"
            color={isDeliverable ? 'secondaryText' : 'warning'}
            label={t(isDeliverable ? 'line.delivery' : 'line.noDelivery')}
          />
          <IconLabel
            icon="store-outline"
            color={storeCount > 0 ? 'secondaryText' : 'warning'}
            label={
              storeCount > 0
                ? t('line.pickup', { count: storeCount })
                : t('line.noPickup')
            }
          />
        </View>
      )}
      {line.channel !== channel && (
        <Badge
          tone="info"
          icon={CHANNEL_ICONS[line.channel]}
          label={t(`line.channel.${line.channel}`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  methods: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
