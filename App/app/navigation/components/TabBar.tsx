import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';

import Logo from '@app/components/Logo';
import Touchable from '@app/components/Touchable';
import { LanguageButton } from '@app/features/language';
import SearchBox from '@app/features/search/components/SearchBox';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useContentFrame } from '@app/hooks/useContentFrame';
import { createThemedStyles, MIN_TARGET_SIZE, SPACING } from '@app/theme';

import { useOpenTab } from '../hooks';
import { TAB_ROOT_NAMES } from '../screens';
import TabButton from './TabButton';

/** The tabs: at the bottom of a phone, and in a site header with the logo and search when wide. */
export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('app');
  const styles = useStyles();
  const { isWide } = useBreakpoint();
  const { gutter } = useContentFrame('wide');
  const openTab = useOpenTab();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  const selectTab = (index: number): void => {
    const { key, name } = state.routes[index]!;
    // On this event the selected tab's stack returns to its first screen.
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (index !== state.index && !event.defaultPrevented)
      navigation.navigate(name);
  };

  return (
    <View
      role="navigation"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={
        isWide
          ? [
              styles.siteHeader,
              { paddingTop: insets.top, paddingHorizontal: gutter },
            ]
          : [
              styles.bottomBar,
              {
                paddingBottom: insets.bottom,
                paddingLeft: insets.left,
                paddingRight: insets.right,
              },
            ]
      }
    >
      {isWide && (
        <>
          <Touchable
            aria-label={t('homeLink')}
            onPress={() => openTab('Home')}
            style={styles.logo}
          >
            <Logo />
          </Touchable>
          <View style={styles.search}>
            <SearchBox />
          </View>
        </>
      )}
      <View role="tablist" style={[styles.tabs, isWide && styles.wideTabs]}>
        {TAB_ROOT_NAMES.map((name, index) => (
          <TabButton
            key={name}
            name={name}
            isSelected={index === state.index}
            onPress={() => selectTab(index)}
          />
        ))}
      </View>
      {isWide && <LanguageButton />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bottomBar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  siteHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    // The search suggestions overflow onto the screen.
    zIndex: 1,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  logo: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
  search: { flex: 1 },
  tabs: { flexDirection: 'row' },
  wideTabs: { width: 350, paddingVertical: SPACING.sm },
}));
