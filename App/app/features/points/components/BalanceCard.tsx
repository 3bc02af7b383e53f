import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatInteger } from '@avdar/domain';

import Card from '@app/components/Card';
import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import { SPACING } from '@app/theme';

export default function BalanceCard({
  balance,
}: {
  balance: number;
}): ReactElement {
  const { t } = useTranslation('points');
  return (
    <Card style={styles.card}>
      <Icon name="star-circle-outline" size={40} color="accentText" />
      <Text variant="callout" color="secondaryText">
        {t('balance')}
      </Text>
      <Text variant="display" testID="points-balance">
        {formatInteger(balance)}
      </Text>
      <Text
        variant="footnote"
        color="secondaryText"
        align="center"
        style={styles.rules}
      >
        {t('rules')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.xl },
  rules: { maxWidth: 400 },
});
