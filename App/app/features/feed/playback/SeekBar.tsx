import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createKeyProps } from '@app/hooks/useKeyboardShortcuts';
import { createThemedStyles, MIN_TARGET_SIZE } from '@app/theme';
import { formatDuration } from '@app/utils/dates';

import OverlayLabel from '../components/OverlayLabel';

const STEP_SECONDS = 3;
// Below the pagers' threshold, so that a drag on the bar seeks instead of changing the item.
const DRAG_THRESHOLD = 4;

interface SeekBarProps {
  seconds: SharedValue<number>;
  durationSeconds: number;
  onSeek: (seconds: number) => void;
}

export default function SeekBar({
  seconds,
  durationSeconds,
  onSeek,
}: SeekBarProps): ReactElement {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [isDragging, setIsDragging] = useState(false);
  const [wholeSeconds, setWholeSeconds] = useState(0);
  useAnimatedReaction(
    () => Math.floor(seconds.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setWholeSeconds, current);
    },
  );

  const seekToPoint = ({ x }: { x: number }): void =>
    onSeek(clamp(x / width, 0, 0.99) * durationSeconds);
  const seekByStep = (direction: number): void =>
    onSeek(clamp(seconds.get() + direction * STEP_SECONDS, 0, durationSeconds));

  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: () => setIsDragging(true),
    onUpdate: seekToPoint,
    onFinalize: () => setIsDragging(false),
  });
  const tap = useTapGesture({ runOnJS: true, onActivate: seekToPoint });
  const gesture = useCompetingGestures(drag, tap);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: Math.min(1, seconds.get() / durationSeconds) }],
  }));
  const timeText = `${formatDuration(wholeSeconds)} / ${formatDuration(durationSeconds)}`;

  return (
    <>
      {isDragging && (
        <OverlayLabel style={styles.time}>{timeText}</OverlayLabel>
      )}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={t('video.position')}
          aria-valuemin={0}
          aria-valuemax={Math.ceil(durationSeconds)}
          aria-valuenow={wholeSeconds}
          aria-valuetext={timeText}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            seekByStep(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          {...createKeyProps({
            ArrowLeft: () => seekByStep(-1),
            ArrowRight: () => seekByStep(1),
          })}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.target}
        >
          <View style={[styles.track, isDragging && styles.draggedTrack]}>
            <Animated.View style={[styles.fill, fillStyle]} />
          </View>
        </View>
      </GestureDetector>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: MIN_TARGET_SIZE,
    justifyContent: 'flex-end',
    outlineOffset: -2,
  },
  track: { height: 3, backgroundColor: 'rgba(255, 255, 255, 0.25)' },
  draggedTrack: { height: 8 },
  fill: {
    flex: 1,
    transformOrigin: 'left',
    backfaceVisibility: 'hidden',
    backgroundColor: colors.onInverse,
  },
  time: { position: 'absolute', bottom: '28%', alignSelf: 'center' },
}));
