import { type RefObject, useEffect, useRef, useState } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { VideoRef } from 'react-native-video';

import type { PlayerEvents } from './VideoPlayer';

const INITIAL_STATUS = {
  hasFrame: false,
  isBuffering: false,
  hasFailed: false,
};
type PlayerStatus = typeof INITIAL_STATUS;

// Players report their position four times a second.
const PROGRESS_ANIMATION = { duration: 250, easing: Easing.linear };

interface PlayerState extends PlayerStatus {
  videoRef: RefObject<VideoRef | null>;
  animatedSeconds: SharedValue<number>;
  events: PlayerEvents;
  getSeconds: () => number;
  seekTo: (seconds: number) => void;
}

/**
 * Tracks the player that `playerKey` identifies. The position outlives it, so a video continues after
 * a tab change or a change of rendition. A video that was swiped away starts again.
 */
export function usePlayerState(
  playerKey: string | null,
  isOnScreen: boolean,
): PlayerState {
  const videoRef = useRef<VideoRef>(null);
  const secondsRef = useRef(0);
  const animatedSeconds = useSharedValue(0);
  const [status, setStatus] = useState({ ...INITIAL_STATUS, playerKey });
  if (status.playerKey !== playerKey)
    setStatus({ ...INITIAL_STATUS, playerKey });

  const updateStatus = (change: Partial<PlayerStatus>): void =>
    setStatus(current => ({ ...current, ...change }));

  useEffect(() => {
    if (isOnScreen || secondsRef.current === 0) return;
    secondsRef.current = 0;
    animatedSeconds.set(0);
    if (status.hasFrame) videoRef.current?.seek(0);
  }, [isOnScreen, status.hasFrame, animatedSeconds]);

  return {
    ...status,
    videoRef,
    animatedSeconds,
    getSeconds: () => secondsRef.current,
    seekTo(seconds) {
      secondsRef.current = seconds;
      animatedSeconds.set(seconds);
      videoRef.current?.seek(seconds);
    },
    events: {
      onFirstFrame: () => updateStatus({ hasFrame: true }),
      onBuffer: isBuffering => updateStatus({ isBuffering }),
      onError: () => updateStatus({ hasFailed: true }),
      onProgress(seconds) {
        const hasLooped = seconds < secondsRef.current;
        secondsRef.current = seconds;
        animatedSeconds.set(
          hasLooped ? seconds : withTiming(seconds, PROGRESS_ANIMATION),
        );
      },
    },
  };
}
