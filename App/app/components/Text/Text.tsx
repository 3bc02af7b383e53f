import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { type ColorName, FONT_FAMILY, useTheme } from '@app/theme';

export type TextVariant = keyof typeof variantStyles;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof weightStyles;
  align?: 'left' | 'center' | 'right';
  /** Makes the text a heading for screen readers. */
  headingLevel?: 1 | 2 | 3;
}

export default function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  headingLevel,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...textProps}
      style={[
        styles.text,
        variantStyles[variant],
        weight && weightStyles[weight],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ text: { fontFamily: FONT_FAMILY } });

const variantStyles = StyleSheet.create({
  display: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '800',
    letterSpacing: -0.5,
  },
  title: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  heading: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  body: { fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  callout: { fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  footnote: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
});

const weightStyles = StyleSheet.create({
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
});
