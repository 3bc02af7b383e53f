import { type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';

import IconButton from '@app/components/IconButton';
import OfflineBanner from '@app/components/OfflineBanner';
import { useToastPosition } from '@app/components/OverlayProvider';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useKeyboardShortcuts } from '@app/hooks/useKeyboardShortcuts';
import { useAppDispatch, useAppSelector } from '@app/redux';
import { MIN_TARGET_SIZE, SPACING } from '@app/theme';

import { useOpenComposer } from '../hooks/useOpenComposer';
import { selectIsMuted, soundToggled } from '../slice';

interface FeedHeaderProps {
  /** Shows a back button instead of New post. */
  onBack?: () => void;
  children?: ReactNode;
}

export default function FeedHeader({
  onBack,
  children,
}: FeedHeaderProps): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const isMuted = useAppSelector(selectIsMuted);
  const openComposer = useOpenComposer();
  const toggleSound = (): void => void dispatch(soundToggled());
  useKeyboardShortcuts({ KeyM: toggleSound });
  // At the bottom, a toast would cover Share and the caption.
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const headerTop = useBreakpoint().isWide ? tabBarHeight + SPACING.lg : top;
  useToastPosition({
    edge: 'top',
    offset: headerTop + SPACING.md + MIN_TARGET_SIZE,
  });

  return (
    <View style={[styles.header, { top }]}>
      <View style={styles.buttons}>
        <IconButton
          variant="overlay"
          icon={onBack ? 'arrow-left' : 'plus'}
          label={t(onBack ? 'common:actions.back' : 'newPost')}
          onPress={onBack ?? openComposer}
        />
        <IconButton
          variant="overlay"
          icon={isMuted ? 'volume-off' : 'volume-high'}
          label={t(isMuted ? 'sound.turnOn' : 'sound.turnOff')}
          onPress={toggleSound}
        />
      </View>
      <OfflineBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
});
