import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, Image, Linking, View } from 'react-native';

import type { BankLink } from '@avdar/domain';

import Icon from '@app/components/Icon';
import { useToast } from '@app/components/OverlayProvider';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useLocalize } from '@app/i18n';
import { createThemedStyles, RADIUS, SPACING } from '@app/theme';

const LOGO_SIZE = 48;

export default function BankButton({
  bank,
  width,
}: {
  bank: BankLink;
  width: DimensionValue;
}): ReactElement {
  const { t } = useTranslation('payment');
  const styles = useStyles();
  const showToast = useToast();
  const name = useLocalize()({
    mn: bank.description || bank.name,
    en: bank.name,
  });
  const [hasLogo, setHasLogo] = useState(bank.logo !== '');

  const openBankApp = (): Promise<void> =>
    Linking.openURL(bank.link).catch(() =>
      showToast({
        icon: 'alert-circle-outline',
        message: t('bankAppMissing', { name }),
      }),
    );

  return (
    <Touchable
      aria-label={name}
      activeColor="fill"
      onPress={openBankApp}
      style={[styles.button, { width }]}
    >
      <View aria-hidden style={styles.tile}>
        {hasLogo ? (
          <Image
            source={{ uri: bank.logo }}
            onError={() => setHasLogo(false)}
            style={styles.logo}
          />
        ) : (
          <Icon name="bank-outline" color="secondaryText" />
        )}
      </View>
      <Text variant="caption" align="center">
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    overflow: 'hidden',
    borderRadius: LOGO_SIZE / 4,
    backgroundColor: colors.fill,
  },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
}));
