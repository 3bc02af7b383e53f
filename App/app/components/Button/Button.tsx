import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Icon, { type IconName } from '@app/components/Icon';
import Spinner from '@app/components/Spinner';
import Text from '@app/components/Text';
import Touchable, { type TouchableProps } from '@app/components/Touchable';
import {
  type ColorName,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  useTheme,
} from '@app/theme';

type ButtonVariant =
  'primary' | 'secondary' | 'neutral' | 'plain' | 'destructive';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName; active?: ColorName }
> = {
  primary: {
    foreground: 'onAccent',
    background: 'accent',
    active: 'accentActive',
  },
  secondary: { foreground: 'accentText', background: 'accentSoft' },
  neutral: { foreground: 'text', background: 'fill', active: 'separator' },
  plain: { foreground: 'accentText', active: 'accentSoft' },
  destructive: { foreground: 'danger', background: 'dangerSoft' },
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export default function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, active } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      activeColor={active}
      onPress={isLoading ? undefined : onPress}
      {...touchableProps}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading ? (
        <Spinner color={foreground} />
      ) : (
        icon && <Icon name={icon} size={20} color={foreground} />
      )}
      <Text
        variant={size === 'small' ? 'callout' : 'body'}
        weight="semibold"
        align="center"
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  regular: { minHeight: 50, paddingHorizontal: SPACING.lg },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
