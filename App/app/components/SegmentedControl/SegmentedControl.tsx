import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon, { type IconName } from '@app/components/Icon';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '@app/theme';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accentText' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <Text
              variant="callout"
              weight="semibold"
              align="center"
              color={color}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADIUS.md + 2,
    backgroundColor: colors.fill,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  selectedSegment: {
    backgroundColor: colors.raisedFill,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)',
  },
  label: { flexShrink: 1 },
}));
