import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '@app/components/Card';
import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { SPACING } from '@app/theme';

const SERVICES = [
  { name: 'delivery', icon: 'truck-outline' },
  { name: 'pickup', icon: 'store-outline' },
  { name: 'payment', icon: 'qrcode' },
] as const;

export default function ServiceList(): ReactElement {
  const { t } = useTranslation('catalog');
  const { isWide } = useBreakpoint();
  const rows = SERVICES.map(({ name, icon }) => (
    <ListRow
      key={name}
      icon={icon}
      title={t(`services.${name}.title`)}
      subtitle={t(`services.${name}.message`)}
      style={isWide && styles.column}
    />
  ));
  return isWide ? (
    <Card style={styles.columns}>{rows}</Card>
  ) : (
    <ListSection>{rows}</ListSection>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', padding: SPACING.sm },
  column: { flex: 1 },
});
