import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '@app/components/IconButton';
import OfflineBanner from '@app/components/OfflineBanner';
import { useToastPosition } from '@app/components/OverlayProvider';
import { useKeyboardShortcuts } from '@app/hooks/useKeyboardShortcuts';
import { useAppDispatch, useAppSelector } from '@app/redux';
import { SPACING } from '@app/theme';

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
  const buttonsRef = useRef<View>(null);
  const [buttonsBottom, setButtonsBottom] = useState(0);
  useToastPosition({ edge: 'top', offset: buttonsBottom });

  return (
    <View style={[styles.header, { top }]}>
      <View
        ref={buttonsRef}
        onLayout={() =>
          buttonsRef.current?.measureInWindow((_x, y, _width, height) =>
            setButtonsBottom(y + height),
          )
        }
        style={styles.buttons}
      >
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
