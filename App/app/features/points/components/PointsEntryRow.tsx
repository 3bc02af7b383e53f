import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatInteger,
  formatOrderNumber,
  type PointsEntry,
} from '@avdar/domain';

import ListRow from '@app/components/ListRow';
import Separator from '@app/components/Separator';
import Text from '@app/components/Text';
import { useAppNavigation } from '@app/navigation';
import { createThemedStyles, RADIUS } from '@app/theme';
import { formatDate } from '@app/utils/dates';

interface PointsEntryRowProps {
  entry: PointsEntry;
  /** The rows are virtualised, so each draws its own part of the shared card. */
  isFirst: boolean;
  isLast: boolean;
}

export default function PointsEntryRow({
  entry,
  isFirst,
  isLast,
}: PointsEntryRowProps): ReactElement {
  const { t } = useTranslation('points');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { at, delta, orderId, orderNumber, reason } = entry;

  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Separator isInset />}
      <ListRow
        title={t(
          `reasons.${reason === 'refund' && delta < 0 ? 'reversal' : reason}`,
        )}
        subtitle={
          orderNumber ? `№ ${formatOrderNumber(orderNumber)}` : undefined
        }
        onPress={
          orderId ? () => navigation.navigate('Order', { orderId }) : undefined
        }
        trailing={
          <View style={styles.amount}>
            <Text weight="semibold" color={delta > 0 ? 'success' : 'text'}>
              {(delta > 0 ? '+' : '−') + formatInteger(Math.abs(delta))}
            </Text>
            <Text variant="footnote" color="secondaryText">
              {formatDate(at)}
            </Text>
          </View>
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { overflow: 'hidden', backgroundColor: colors.card },
  amount: { alignItems: 'flex-end', gap: 2 },
  first: { borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  last: {
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
  },
}));
