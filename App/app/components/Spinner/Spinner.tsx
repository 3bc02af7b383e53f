import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { type ColorName, useTheme } from '@app/theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

export default function Spinner({
  size = 'small',
  color = 'accentText',
}: SpinnerProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('states.loading')}
      size={size}
      color={colors[color]}
    />
  );
}
