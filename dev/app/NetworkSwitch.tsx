import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { NETWORK_MODES, type SimulatedNetwork } from './createSimulatedNetwork';

const MODE_LABELS = { wifi: 'Wi-Fi', cellular: 'Cellular', offline: 'Offline' };
const MODE_COLORS = {
  wifi: '#8E8E9366',
  cellular: '#F5A623',
  offline: '#E5484D',
};

/** A handle in the left margin that opens the simulated network's modes. */
export default function NetworkSwitch({
  network,
}: {
  network: SimulatedNetwork;
}): ReactNode {
  const currentMode = useSyncExternalStore(
    network.onModeChange,
    network.getMode,
  );
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label="Simulated network"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handleTarget}
      >
        <View
          style={[styles.handle, { backgroundColor: MODE_COLORS[currentMode] }]}
        />
      </Pressable>
      {isOpen && (
        <View role="radiogroup" aria-label="Network mode" style={styles.menu}>
          {NETWORK_MODES.map(mode => (
            <Pressable
              key={mode}
              role="radio"
              aria-checked={mode === currentMode}
              onPress={() => {
                network.setMode(mode);
                setIsOpen(false);
              }}
              style={[
                styles.option,
                mode === currentMode && styles.selectedOption,
              ]}
            >
              <Text style={styles.label}>{MODE_LABELS[mode]}</Text>
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    top: '45%',
    flexDirection: 'row',
  },
  handleTarget: { width: 14, height: 44 },
  handle: {
    flex: 1,
    width: 5,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
  },
  menu: { padding: 4, borderRadius: 8, backgroundColor: '#2C2C2E' },
  option: {
    height: 44,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: 6,
  },
  selectedOption: { backgroundColor: '#55555A' },
  label: { color: '#FFFFFF', fontSize: 15 },
});
