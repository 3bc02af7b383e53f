import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import Text from '@app/components/Text';
import { createThemedStyles, RADIUS, SPACING } from '@app/theme';

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a form control, and the hint or error below it. */
export default function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldLabels & { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={styles.frame}>
      <Text variant="footnote" weight="medium" color="secondaryText">
        {label}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="footnote" color="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="footnote" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(colors => ({
  frame: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  focusedBox: {
    borderColor: colors.accentText,
    boxShadow: `0 0 0 1px ${colors.accentText}`,
  },
  invalidBox: { borderColor: colors.danger },
  focusedInvalidBox: { boxShadow: `0 0 0 1px ${colors.danger}` },
}));
