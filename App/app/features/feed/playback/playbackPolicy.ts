import type { Connection } from '@app/services';

/** `adjacent`: one swipe away, and chosen by `selectAdjacentUrls`. */
export type Visibility = 'visible' | 'adjacent' | 'distant';

export interface PlaybackIntent {
  isPausedByUser: boolean;
  /** The user pressed play on this video, on the current connection. */
  isRequestedByUser: boolean;
}

export interface PlaybackInput extends PlaybackIntent {
  connection: Connection;
  visibility: Visibility;
  isAppActive: boolean;
  isScreenFocused: boolean;
}

export interface PlaybackDecision {
  /** Only a `released` player downloads nothing; a `paused` one fills its buffer. */
  player: 'playing' | 'paused' | 'released';
  rendition: 'full' | 'small';
  /** `download` also states the duration and size. */
  playButton: 'none' | 'resume' | 'download';
}

export function decidePlayback({
  connection,
  visibility,
  isAppActive,
  isScreenFocused,
  isPausedByUser,
  isRequestedByUser,
}: PlaybackInput): PlaybackDecision {
  const isWifi = connection.type === 'wifi';
  const isMetered = connection.isMetered || connection.type === 'cellular';
  const rendition = isMetered ? 'small' : 'full';
  const isVisible = visibility === 'visible';

  if (!isWifi && !(isVisible && isRequestedByUser))
    return { player: 'released', rendition, playButton: 'download' };

  const playButton = isVisible && isPausedByUser ? 'resume' : 'none';
  // A suspended app is not told that Wi-Fi ended, so it may not keep even a paused player.
  if (!isAppActive || !isScreenFocused)
    return { player: 'released', rendition, playButton };
  if (isVisible) {
    const player = isPausedByUser ? 'paused' : 'playing';
    return { player, rendition, playButton };
  }
  const isPreloaded = visibility === 'adjacent' && !isMetered;
  return { player: isPreloaded ? 'paused' : 'released', rendition, playButton };
}
