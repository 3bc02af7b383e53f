import { useState } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { useConnection } from '@app/features/connectivity';
import { useIsAppActive } from '@app/hooks/useIsAppActive';

import {
  decidePlayback,
  isCurrentVideo,
  type PlaybackDecision,
  type PlaybackIntent,
  type Visibility,
} from './playbackPolicy';

const NO_INTENT: PlaybackIntent = {
  isPausedByUser: false,
  isRequestedByUser: false,
};

interface Playback extends PlaybackDecision {
  play: () => void;
  pause: () => void;
}

/** Applies the playback policy to one video, and remembers the user's taps on it. */
export function usePlayback(visibility: Visibility): Playback {
  const connection = useConnection();
  const isAppActive = useIsAppActive();
  const isScreenFocused = useIsFocused();
  const scope = {
    isCurrent: isCurrentVideo(visibility),
    connectionType: connection.type,
  };
  const [intent, setIntent] = useState({ ...NO_INTENT, ...scope });

  // Adjusted while rendering, so that no player is ever committed with an outdated request.
  if (intent.isCurrent !== scope.isCurrent) {
    setIntent({ ...NO_INTENT, ...scope });
  } else if (intent.connectionType !== connection.type) {
    setIntent({ ...intent, ...scope, isRequestedByUser: false });
  }

  return {
    ...decidePlayback({
      ...intent,
      connection,
      visibility,
      isAppActive,
      isScreenFocused,
    }),
    play: () =>
      setIntent({ ...scope, isPausedByUser: false, isRequestedByUser: true }),
    pause: () => setIntent(current => ({ ...current, isPausedByUser: true })),
  };
}
