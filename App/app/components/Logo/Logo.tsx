import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import Text from '@app/components/Text';
import { BRAND_COLORS, SPACING } from '@app/theme';

interface LogoProps {
  size?: number;
  hasWordmark?: boolean;
}

/** The chest with its brass lock. assets/logo.svg holds the same mark for the app icon. */
export default function Logo({
  size = 36,
  hasWordmark = true,
}: LogoProps): ReactElement {
  const { t } = useTranslation('common');
  const { orange, brass, cream } = BRAND_COLORS;
  return (
    <View accessible role="img" aria-label={t('appName')} style={styles.logo}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={14} fill={orange} />
        <Path
          d="M12 15h40a3 3 0 0 1 3 3v6H9v-6a3 3 0 0 1 3-3zM9 26h46v21a2 2 0 0 1-2 2h-1v3h-7v-3H19v3h-7v-3h-1a2 2 0 0 1-2-2z"
          fill={cream}
        />
        <Path
          d="M29 44H14V31h8v8h-4v-4M35 44h15V31h-8v8h4v-4"
          fill="none"
          stroke={orange}
          strokeWidth={2}
        />
        <Circle
          cx={32}
          cy={25}
          r={7}
          fill={brass}
          stroke={orange}
          strokeWidth={2}
        />
        <Path d="M32 22l3 3-3 3-3-3z" fill={orange} />
      </Svg>
      {hasWordmark && (
        <Text variant="title" style={styles.wordmark}>
          {t('appName')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wordmark: { fontWeight: '800', letterSpacing: -0.6 },
});
