import type { JSXElementConstructor, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';

import IconButton from '@app/components/IconButton';
import Text from '@app/components/Text';
import { createThemedStyles, SPACING } from '@app/theme';

export interface SheetContent {
  title: string;
  onClose: () => void;
  /** Stays below the title while the content scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export type SheetPart = 'header' | 'content' | 'footer';

interface SheetLayoutProps extends SheetContent {
  ScrollComponent: JSXElementConstructor<
    ScrollViewProps & { children: ReactNode }
  >;
  bottomInset?: number;
  onMeasure?: (part: SheetPart, height: number) => void;
}

export default function SheetLayout({
  title,
  onClose,
  header,
  footer,
  children,
  ScrollComponent,
  bottomInset = 0,
  onMeasure,
}: SheetLayoutProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  return (
    <>
      <View
        style={styles.header}
        onLayout={event =>
          onMeasure?.('header', event.nativeEvent.layout.height)
        }
      >
        <View style={styles.titleRow}>
          <Text variant="heading" headingLevel={2} style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('actions.close')}
            onPress={onClose}
          />
        </View>
        {header}
      </View>
      <ScrollComponent keyboardShouldPersistTaps="handled">
        <View
          style={styles.content}
          onLayout={event =>
            onMeasure?.('content', event.nativeEvent.layout.height)
          }
        >
          {children}
        </View>
      </ScrollComponent>
      <View
        style={[!!footer && styles.footerBar, { paddingBottom: bottomInset }]}
        onLayout={event =>
          onMeasure?.('footer', event.nativeEvent.layout.height)
        }
      >
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  footerBar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
    backgroundColor: colors.card,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
