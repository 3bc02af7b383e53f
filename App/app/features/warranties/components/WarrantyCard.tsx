import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Warranty } from '@avdar/domain';

import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';
import ProductImage from '@app/components/ProductImage';
import { useScreenLink } from '@app/hooks/useScreenLink';
import { useLocalize } from '@app/i18n';
import { SPACING } from '@app/theme';
import { formatDate } from '@app/utils/dates';

import WarrantyTerms from './WarrantyTerms';

/** Links to the order, which is the proof of purchase. */
export default function WarrantyCard({
  warranty,
}: {
  warranty: Warranty;
}): ReactElement {
  const { t } = useTranslation('warranties');
  const localize = useLocalize();
  const link = useScreenLink('Order', { orderId: warranty.orderId });

  return (
    <ListSection style={styles.card}>
      <ListRow
        {...link}
        leading={<ProductImage url={warranty.imageUrl} size={64} />}
        title={
          localize(warranty.name) +
          (warranty.qty > 1 ? ` × ${warranty.qty}` : '')
        }
        subtitle={t('startDate', { date: formatDate(warranty.startsAt) })}
        style={styles.row}
      >
        <WarrantyTerms warranty={warranty} />
      </ListRow>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  row: { paddingVertical: SPACING.lg },
});
