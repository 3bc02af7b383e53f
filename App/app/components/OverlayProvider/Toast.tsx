import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import type { Action } from '@app/components/action';
import Icon, { type IconName } from '@app/components/Icon';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import {
  createThemedStyles,
  FLOATING_SHADOW,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '@app/theme';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

// iOS presents modals above the root view.
function Layer({ children }: { children: ReactElement }): ReactElement {
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export interface ToastOptions {
  message: string;
  icon?: IconName;
  action?: Action;
}

export interface ToastPosition {
  edge: 'top' | 'bottom';
  /** The height of the controls at that edge of the window. */
  offset: number;
}

interface ToastProps {
  toast: ToastOptions;
  position: ToastPosition;
  onDismiss: () => void;
}

export default function Toast({
  toast,
  position: { edge, offset },
  onDismiss,
}: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, icon, action } = toast;
  const keyboardHeight = Keyboard.isVisible()
    ? (Keyboard.metrics()?.height ?? 0)
    : 0;
  const minOffset = insets[edge] + (edge === 'bottom' ? keyboardHeight : 0);
  const edgeStyle = { [edge]: Math.max(offset, minOffset) + SPACING.md };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      onDismiss,
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  return (
    <Layer>
      <View style={[styles.container, edgeStyle]}>
        <View role="alert" style={styles.toast}>
          {icon && <Icon name={icon} size={20} color="inverseAccent" />}
          <Text variant="callout" color="onInverse" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Touchable
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
              style={styles.action}
            >
              <Text variant="callout" weight="bold" color="inverseAccent">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </View>
    </Layer>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: 440,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.inverse,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
  },
}));
