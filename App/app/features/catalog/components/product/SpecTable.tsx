import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SpecRow } from '@avdar/domain';

import ListSection from '@app/components/ListSection';
import Text from '@app/components/Text';
import { useLocalize } from '@app/i18n';
import { SPACING } from '@app/theme';

function TableRow({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="callout" color="secondaryText" style={styles.cell}>
        {label}
      </Text>
      <Text selectable variant="callout" weight="medium" style={styles.cell}>
        {value}
      </Text>
    </View>
  );
}

interface SpecTableProps {
  brandName: string;
  rows: SpecRow[];
}

export default function SpecTable({
  brandName,
  rows,
}: SpecTableProps): ReactElement {
  const { t } = useTranslation('catalog');
  const localize = useLocalize();
  return (
    <ListSection title={t('product.specifications')} titleSize="large">
      <TableRow label={t('product.brand')} value={brandName} />
      {rows.map(({ key, label, value }) => (
        <TableRow key={key} label={localize(label)} value={localize(value)} />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  cell: { flex: 1 },
});
