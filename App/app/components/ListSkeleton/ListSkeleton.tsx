import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '@app/components/Card';
import Skeleton from '@app/components/Skeleton';
import { SPACING } from '@app/theme';

interface ListSkeletonProps {
  rowCount?: number;
  hasImages?: boolean;
}

export default function ListSkeleton({
  rowCount = 4,
  hasImages = false,
}: ListSkeletonProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Card
      role="progressbar"
      aria-label={t('states.loading')}
      style={styles.card}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasImages && <Skeleton width={72} height={72} />}
          <View style={styles.lines}>
            <Skeleton width="80%" />
            <Skeleton width="45%" height={12} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
