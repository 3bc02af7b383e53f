import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useOpenTab } from '@app/navigation';
import { createThemedStyles, RADIUS, SPACING } from '@app/theme';

export default function FeedLink(): ReactElement {
  const { t } = useTranslation('catalog');
  const styles = useStyles();
  const openTab = useOpenTab();
  return (
    <Touchable onPress={() => openTab('Feed')} style={styles.card}>
      <Icon name="play-box-multiple" size={36} color="inverseAccent" />
      <View style={styles.labels}>
        <Text weight="bold" color="onInverse">
          {t('home.feedTitle')}
        </Text>
        <Text variant="footnote" color="onInverse">
          {t('home.feedMessage')}
        </Text>
      </View>
      <Icon name="chevron-right" color="onInverse" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.inverse,
  },
  labels: { flex: 1, gap: 2 },
}));
