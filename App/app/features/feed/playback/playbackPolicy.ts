import type { Connection } from '@app/services';

/**
 * - `leaving`, `entering`: partly on the screen, during a drag that is about to turn the page.
 * - `adjacent`: one swipe away, and chosen by `selectAdjacentUrls`.
 */
export type Visibility =
  'visible' | 'leaving' | 'entering' | 'adjacent' | 'distant';

/** A drag can still be cancelled, so a leaving video keeps its position and the user's taps. */
export function isCurrentVideo(visibility: Visibility): boolean {
  return visibility === 'visible' || visibility === 'leaving';
}

export interface PlaybackIntent {
  isPausedByUser: boolean;
  /** The user pressed play on this video, on the current connection. */
  isRequestedByUser: boolean;
}

interface PlaybackInput extends PlaybackIntent {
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
  const isCurrent = isCurrentVideo(visibility);

  if (!isWifi && !(isCurrent && isRequestedByUser))
    return { player: 'released', rendition, playButton: 'download' };

  const playButton = isCurrent && isPausedByUser ? 'resume' : 'none';
  // A suspended app receives no connection events, so it may not keep even a paused player.
  if (!isAppActive || !isScreenFocused)
    return { player: 'released', rendition, playButton };
  const isPreloaded = visibility !== 'distant' && !isMetered;
  if (!isCurrent && !isPreloaded)
    return { player: 'released', rendition, playButton };

  // A player needs about 80 ms to start, which the rest of the drag hides.
  const isPlaying =
    visibility === 'entering' || (visibility === 'visible' && !isPausedByUser);
  return { player: isPlaying ? 'playing' : 'paused', rendition, playButton };
}
