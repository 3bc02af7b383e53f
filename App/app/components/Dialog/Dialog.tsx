import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '@app/theme';

interface DialogProps {
  label: string;
  maxWidth: number;
  onClose: () => void;
  children: ReactNode;
}

/** A centred modal surface, open for as long as it is mounted. */
export default function Dialog({
  label,
  maxWidth,
  onClose,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={[styles.surface, { maxWidth }]}>{children}</View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
    cursor: 'auto',
  },
  surface: {
    zIndex: 1,
    width: '100%',
    maxHeight: '85%',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.sheet,
  },
}));
