import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import Icon, { type IconName } from '@app/components/Icon';
import Text from '@app/components/Text';
import Touchable, { type TouchableProps } from '@app/components/Touchable';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '@app/theme';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
}

export default function Chip({
  label,
  isSelected = false,
  icon,
  leading,
  trailingIcon,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'text';
  return (
    <Touchable {...touchableProps} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {leading}
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text
          variant="callout"
          weight="medium"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    maxWidth: 288,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS.md,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  selectedChip: {
    borderColor: colors.accentText,
    backgroundColor: colors.accentSoft,
  },
  label: { flexShrink: 1 },
}));
