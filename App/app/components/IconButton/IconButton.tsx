import type { ReactElement } from 'react';

import Icon, { type IconName } from '@app/components/Icon';
import Touchable, { type TouchableProps } from '@app/components/Touchable';
import {
  type ColorName,
  createThemedStyles,
  MIN_TARGET_SIZE,
  RADIUS,
} from '@app/theme';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** `overlay` stays legible on a photo or a video. */
  variant?: 'plain' | 'filled' | 'overlay';
  color?: ColorName;
  size?: number;
}

export default function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'overlay' ? 'onInverse' : 'text',
  size = 24,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      activeColor={variant === 'plain' ? 'fill' : undefined}
      {...touchableProps}
      style={[styles.plain, styles[variant], style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  plain: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  filled: { backgroundColor: colors.fill },
  overlay: { backgroundColor: colors.backdrop },
}));
