import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VideoMedia } from '@avdar/domain';

import { useResolveMediaUrl } from '@app/api';
import Spinner from '@app/components/Spinner';
import { useDebounce } from '@app/hooks/useDebounce';
import { useKeyboardShortcuts } from '@app/hooks/useKeyboardShortcuts';

import LoadFailure from '../components/LoadFailure';
import TapSurface from '../components/TapSurface';
import { SETTLE_DURATION_MS } from '../pager/usePager';
import type { MediaFit } from '../utils/layout';
import { isCurrentVideo, type Visibility } from './playbackPolicy';
import PlayButton from './PlayButton';
import Poster from './Poster';
import SeekBar from './SeekBar';
import { usePlayback } from './usePlayback';
import { usePlayerState } from './usePlayerState';
import { useUnmuteCount } from './useUnmuteCount';
import VideoPlayer from './VideoPlayer';

// Looping and seeking stall for a moment, which should not flash the spinner.
const SPINNER_DELAY_MS = 300;

interface VideoItemProps {
  media: VideoMedia;
  fit: MediaFit;
  visibility: Visibility;
  onDoubleTap: () => void;
}

export default function VideoItem({
  media,
  fit,
  visibility,
  onDoubleTap,
}: VideoItemProps): ReactElement {
  const { t } = useTranslation('feed');
  const resolveMediaUrl = useResolveMediaUrl();
  const { player, rendition, playButton, play, pause } =
    usePlayback(visibility);
  const [retryCount, setRetryCount] = useState(0);
  const [url, byteCount] =
    rendition === 'small'
      ? [media.smallUrl, media.smallByteCount]
      : [media.url, media.byteCount];

  const isShown = isCurrentVideo(visibility) || visibility === 'entering';
  const isOnScreen = useDebounce(isShown, SETTLE_DURATION_MS) || isShown;
  const unmuteCount = useUnmuteCount(player === 'playing');
  const playerKey =
    player === 'released' ? null : `${url}:${retryCount}:${unmuteCount}`;
  const state = usePlayerState(playerKey, isOnScreen);
  const isPlaying = player === 'playing' && !state.hasFailed;
  const hasPicture = state.hasFrame && !state.hasFailed;
  const isStalled = isPlaying && (state.isBuffering || !state.hasFrame);
  const showsSpinner = useDebounce(isStalled, SPINNER_DELAY_MS) && isStalled;

  // Only the play button, which states the size, starts a download.
  const togglePlayback =
    playButton === 'download' ? undefined : isPlaying ? pause : play;
  useKeyboardShortcuts(
    { ' ': togglePlayback ?? play },
    visibility === 'visible',
  );

  return (
    <>
      <View style={styles.picture}>
        <Poster
          uri={resolveMediaUrl(media.posterUrl)}
          fit={fit}
          isAbovePlayer={!hasPicture}
        />
        {playerKey && (
          <VideoPlayer
            key={playerKey}
            videoRef={state.videoRef}
            uri={resolveMediaUrl(url)}
            getStartSeconds={state.getSeconds}
            fit={fit}
            isPlaying={isPlaying}
            onInterrupt={pause}
            {...state.events}
          />
        )}
      </View>
      <TapSurface
        tapLabel={isPlaying ? t('video.pause') : undefined}
        onTap={togglePlayback}
        onDoubleTap={onDoubleTap}
      >
        {showsSpinner && <Spinner size="large" color="onInverse" />}
        {state.hasFailed && (
          <LoadFailure
            message={t('video.failed')}
            onRetry={() => {
              setRetryCount(retryCount + 1);
              play();
            }}
          />
        )}
        {!state.hasFailed && playButton !== 'none' && (
          <PlayButton
            download={
              playButton === 'download'
                ? { durationMs: media.durationMs, byteCount }
                : undefined
            }
            onPress={play}
          />
        )}
      </TapSurface>
      {hasPicture && (
        <SeekBar
          seconds={state.animatedSeconds}
          durationSeconds={media.durationMs / 1000}
          onSeek={state.seekTo}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', inset: 0, zIndex: 0, pointerEvents: 'none' },
});
