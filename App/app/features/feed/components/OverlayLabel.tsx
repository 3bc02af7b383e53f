import type { ReactElement } from 'react';

import Text, { type TextProps } from '@app/components/Text';
import { createThemedStyles, RADIUS, SPACING } from '@app/theme';

/** A short text that stays legible on any picture. */
export default function OverlayLabel({
  style,
  ...textProps
}: TextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text
      variant="footnote"
      weight="semibold"
      color="onInverse"
      {...textProps}
      style={[styles.label, style]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  label: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.lg,
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
    fontVariant: ['tabular-nums'],
  },
}));
