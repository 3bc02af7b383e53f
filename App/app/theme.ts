import { createElement, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  ThemeProvider as PaperThemeProvider,
  useTheme as usePaperTheme,
} from 'react-native-paper';

const LIGHT_COLORS = {
  page: '#F2F2F6',
  card: '#FFFFFF',
  sheet: '#F2F2F6',
  fill: '#E9E9EE',
  raisedFill: '#FFFFFF',
  separator: '#D9D9DE',
  outline: '#8A8A8E',
  text: '#17171A',
  secondaryText: '#626268',
  accent: '#CC4A00',
  accentActive: '#AD3E00',
  onAccent: '#FFFFFF',
  accentText: '#B03E00',
  accentSoft: '#FFEDE0',
  success: '#16703A',
  successSoft: '#E2F5E8',
  warning: '#855400',
  warningSoft: '#FFF2D1',
  danger: '#BE1F2B',
  dangerSoft: '#FDE9EA',
  info: '#0E6080',
  infoSoft: '#E0F1F8',
  star: '#C77F00',
  inverse: '#242428',
  onInverse: '#FFFFFF',
  inverseAccent: '#FFB27F',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  // Product photos are shot on white, so their tiles stay white in both themes.
  imageTile: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  page: '#000000',
  card: '#1C1C1E',
  sheet: '#101012',
  fill: '#2C2C2F',
  raisedFill: '#414145',
  separator: '#3E3E40',
  outline: '#75757B',
  text: '#F5F5F7',
  secondaryText: '#A0A0A7',
  accentText: '#FF9A57',
  accentSoft: '#3A2010',
  success: '#5FD38A',
  successSoft: '#12301D',
  warning: '#F5C04F',
  warningSoft: '#362A0C',
  danger: '#FF8087',
  dangerSoft: '#3D171A',
  info: '#6EC6EA',
  infoSoft: '#0F2C38',
  star: '#F5B82E',
  inverse: '#3A3A3E',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

/** The colours of the logo and the ornament, which do not follow the theme. */
export const BRAND_COLORS = {
  orange: '#E85D0C',
  brass: '#FFC857',
  cream: '#FFF6EA',
};

export const TONES = {
  neutral: { foreground: 'secondaryText', background: 'fill' },
  accent: { foreground: 'accentText', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  info: { foreground: 'info', background: 'infoSoft' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { sm: 4, md: 8, lg: 16, full: 999 };
export const FLOATING_SHADOW = '0 6px 20px rgba(0, 0, 0, 0.14)';
export const MIN_TARGET_SIZE = 44;
export const CONTENT_WIDTHS = { narrow: 640, medium: 960, wide: 1200 };
export type ContentWidth = keyof typeof CONTENT_WIDTHS;

export const FONT_FAMILY = Platform.select({
  web: '"Inter Variable", system-ui, sans-serif',
});

interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

type PaperTheme = MD3Theme & { app: Theme };

function createPaperTheme(base: MD3Theme, app: Theme): PaperTheme {
  const { colors } = app;
  return {
    ...base,
    app,
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.fill,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      error: colors.danger,
    },
  };
}

const PAPER_LIGHT_THEME = createPaperTheme(MD3LightTheme, LIGHT_THEME);
const PAPER_DARK_THEME = createPaperTheme(MD3DarkTheme, DARK_THEME);

interface ThemeProviderProps {
  /** Overrides the inherited scheme for a subtree, such as the feed. */
  scheme?: 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({
  scheme,
  children,
}: ThemeProviderProps): ReactElement {
  const inheritedTheme = usePaperTheme();
  const isDark = scheme ? scheme === 'dark' : inheritedTheme.dark;
  const theme = isDark ? PAPER_DARK_THEME : PAPER_LIGHT_THEME;
  return createElement(PaperThemeProvider, { theme, children });
}

/** The only reader of the system's scheme: in Chromium, a second one can consume its change event. */
export function SystemThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return createElement(ThemeProvider, { scheme, children });
}

export function useTheme(): Theme {
  return usePaperTheme<PaperTheme>().app;
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  defineStyles: (
    colors: Colors,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create<Styles>(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create<Styles>(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
