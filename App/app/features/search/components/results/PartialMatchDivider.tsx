import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import SectionHeading from '@app/components/SectionHeading';
import Text from '@app/components/Text';
import { createThemedStyles, SPACING } from '@app/theme';

export default function PartialMatchDivider(): ReactElement {
  const { t } = useTranslation('search');
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <SectionHeading title={t('notices.partialTitle')} />
      <Text variant="callout" color="secondaryText">
        {t('notices.partialMessage')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  divider: {
    marginTop: SPACING.xl,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
}));
