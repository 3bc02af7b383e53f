import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import { useIsOnline } from '@app/features/connectivity';
import { createThemedStyles, SPACING } from '@app/theme';

export default function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation('common');
  const styles = useStyles();
  if (useIsOnline()) return null;

  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color="onInverse" />
      <Text variant="footnote" color="onInverse" style={styles.message}>
        {t('states.offlineBanner')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.inverse,
  },
  message: { flexShrink: 1 },
}));
