import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { type ColorName, createThemedStyles, FONT_FAMILY } from '@app/theme';

export type TextVariant = keyof typeof variantStyles;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof weightStyles;
  align?: keyof typeof alignStyles;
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
  const colorStyles = useColorStyles();
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...textProps}
      style={[
        styles.text,
        variantStyles[variant],
        weight && weightStyles[weight],
        colorStyles[color],
        align && alignStyles[align],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ text: { fontFamily: FONT_FAMILY } });

// An inline style would bypass react-native-web's style cache on every text.
const useColorStyles = createThemedStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);

const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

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
