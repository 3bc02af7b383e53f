import { useState } from 'react';
import { Platform } from 'react-native';

import { useAppSelector } from '@app/redux';

import { selectIsMuted } from '../slice';

/**
 * On Android, counts how often sound was turned on after this video had played muted. A player that
 * started with `disableFocus` never requests the audio focus again, so the count belongs in its key.
 */
export function useUnmuteCount(isPlaying: boolean): number {
  const isMuted = useAppSelector(selectIsMuted);
  const [hasPlayedMuted, setHasPlayedMuted] = useState(false);
  const [unmuteCount, setUnmuteCount] = useState(0);
  if (Platform.OS !== 'android') return 0;

  if (isMuted && isPlaying && !hasPlayedMuted) setHasPlayedMuted(true);
  if (!isMuted && hasPlayedMuted) {
    setHasPlayedMuted(false);
    setUnmuteCount(unmuteCount + 1);
  }
  return unmuteCount;
}
