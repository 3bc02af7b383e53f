import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Warranty } from '@avdar/domain';

import ProductImage from '@app/components/ProductImage';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useScreenLink } from '@app/hooks/useScreenLink';
import { useLocalize } from '@app/i18n';
import { createThemedStyles, RADIUS, SPACING } from '@app/theme';
import { formatDate } from '@app/utils/dates';

import WarrantyTerms from './WarrantyTerms';

/** Links to the order, which is the proof of purchase. */
export default function WarrantyCard({
  warranty,
}: {
  warranty: Warranty;
}): ReactElement {
  const { t } = useTranslation('warranties');
  const styles = useStyles();
  const localize = useLocalize();
  const link = useScreenLink('Order', { orderId: warranty.orderId });

  return (
    <Touchable {...link} activeColor="fill" style={styles.card}>
      <ProductImage url={warranty.imageUrl} size={64} />
      <View style={styles.details}>
        <Text variant="callout" weight="medium">
          {localize(warranty.name)}
          {warranty.qty > 1 && ` × ${warranty.qty}`}
        </Text>
        <Text variant="footnote" color="secondaryText">
          {t('startDate', { date: formatDate(warranty.startsAt) })}
        </Text>
        <WarrantyTerms warranty={warranty} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    gap: SPACING.md,
    marginBottom: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  details: { flex: 1, gap: SPACING.xs },
}));
