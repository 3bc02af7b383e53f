import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import Text from '@app/components/Text';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { FrameWidthContext } from '@app/hooks/useContentFrame';
import { createThemedStyles, RADIUS, SPACING } from '@app/theme';

import { useAppNavigation } from '../hooks';
import CloseButton from './CloseButton';

const DIALOG_WIDTH = 520;

interface DialogFrameProps {
  title: string;
  children: ReactNode;
}

/**
 * Shows a modal screen of the website as a centred dialog in a wide window.
 * The tree is the same at every width, so a form keeps its input through a resize.
 */
export default function DialogFrame({
  title,
  children,
}: DialogFrameProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isWide } = useBreakpoint();
  const dialogProps = isWide && {
    role: 'dialog' as const,
    'aria-modal': true,
    'aria-label': title,
    // A sheet above this dialog handles Escape itself, even before it has taken the focus.
    onKeyUp: ({ key, currentTarget }: KeyboardEvent) => {
      if (key !== 'Escape') return;
      const topModal = [...document.querySelectorAll('[aria-modal]')].at(-1);
      if (topModal === currentTarget) navigation.goBack();
    },
  };

  return (
    <View style={[styles.fill, isWide && styles.frame]}>
      {isWide && (
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => navigation.goBack()}
          style={styles.backdrop}
        />
      )}
      <View
        {...(dialogProps as object)}
        style={isWide ? styles.dialog : styles.fill}
      >
        {isWide && (
          <View style={styles.header}>
            <Text variant="heading" headingLevel={1} style={styles.fill}>
              {title}
            </Text>
            <CloseButton />
          </View>
        )}
        <FrameWidthContext value={isWide ? DIALOG_WIDTH : null}>
          {children}
        </FrameWidthContext>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: { flex: 1 },
  frame: { alignItems: 'center', justifyContent: 'center' },
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: DIALOG_WIDTH,
    maxHeight: '92%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.page,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
}));
