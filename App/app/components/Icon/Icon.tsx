import { memo, type ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { type ColorName, useTheme } from '@app/theme';

import type { IconName } from './iconNames';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the control that contains an icon carries the label. */
function Icon({
  name,
  size = 22,
  color = 'text',
  style,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}

export default memo(Icon);
