import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Switch } from 'react-native-paper';

import ListRow, { type ListRowProps } from '@app/components/ListRow';
import { createThemedStyles, RADIUS } from '@app/theme';

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control; the switch only shows its state. */
export default function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          {/* The web Switch contains a focusable input, which must not be nested in a control. */}
          {Platform.OS === 'web' ? (
            <View style={[styles.track, isOn && styles.activeTrack]}>
              <View style={styles.thumb} />
            </View>
          ) : (
            <Switch value={isOn} />
          )}
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  indicator: { pointerEvents: 'none' },
  track: {
    width: 46,
    padding: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.outline,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.full,
    backgroundColor: colors.onAccent,
  },
}));
