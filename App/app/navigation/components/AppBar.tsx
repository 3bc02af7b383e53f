import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Appbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { NativeStackHeaderProps } from '@react-navigation/native-stack';

import IconButton from '@app/components/IconButton';
import Text from '@app/components/Text';
import { useContentFrame } from '@app/hooks/useContentFrame';
import { type ContentWidth, createThemedStyles, SPACING } from '@app/theme';

const BAR_HEIGHT = 56;

interface AppBarProps extends NativeStackHeaderProps {
  maxWidth: ContentWidth;
}

/** The header on Android and the website; iOS has its native one. */
export default function AppBar({
  navigation,
  options,
  back,
  maxWidth,
}: AppBarProps): ReactElement {
  const { t } = useTranslation('common');
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  const { gutter } = useContentFrame(maxWidth);
  // Aligns the title, or the glyph inside a button, with the content.
  const padding = gutter - SPACING.md;
  const canGoBack = Boolean(back) && options.headerBackVisible !== false;
  const leadingButton =
    options.headerLeft?.({ canGoBack }) ??
    (canGoBack && (
      <IconButton
        icon="arrow-left"
        label={t('actions.back')}
        onPress={() => navigation.goBack()}
      />
    ));

  return (
    <Appbar
      style={[styles.bar, { height: BAR_HEIGHT + top }]}
      safeAreaInsets={{ top, left: padding, right: padding }}
    >
      {leadingButton}
      <Text
        variant={leadingButton ? 'heading' : 'title'}
        headingLevel={1}
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        style={styles.title}
      >
        {typeof options.headerTitle === 'string'
          ? options.headerTitle
          : options.title}
      </Text>
      {options.headerRight?.({ canGoBack })}
    </Appbar>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { backgroundColor: colors.page },
  // Two lines fit in the bar at the largest text size.
  title: { flex: 1, lineHeight: 24, paddingHorizontal: SPACING.md },
}));
