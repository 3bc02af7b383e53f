import { type ReactElement, type RefObject, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Video, {
  type ReactVideoSource,
  type VideoRef,
} from 'react-native-video';

import { useAppDispatch, useAppSelector } from '@app/redux';

import { useVideoElement } from '../browser/useVideoElement';
import { selectIsMuted, soundSuspended } from '../slice';
import type { MediaFit } from '../utils/layout';

const BUFFER_SECONDS = 10;

const SOURCE_OPTIONS = {
  // iOS; it requires $RNVideoUseVideoCaching in the Podfile.
  shouldCache: true,
  // Android; by default each player would buffer 50 s, and wait for 2.5 s of it.
  bufferConfig: {
    cacheSizeMB: 200,
    minBufferMs: (BUFFER_SECONDS * 1000) / 2,
    maxBufferMs: BUFFER_SECONDS * 1000,
    bufferForPlaybackMs: 250,
    bufferForPlaybackAfterRebufferMs: 1500,
  },
} satisfies ReactVideoSource;

export interface PlayerEvents {
  onFirstFrame: () => void;
  onBuffer: (isBuffering: boolean) => void;
  onProgress: (seconds: number) => void;
  onError: () => void;
}

interface VideoPlayerProps extends PlayerEvents {
  videoRef: RefObject<VideoRef | null>;
  /** Read once; give the element a new key to change it. */
  uri: string;
  getStartSeconds: () => number;
  fit: MediaFit;
  isPlaying: boolean;
  /** The system or the browser stopped playback. */
  onInterrupt: () => void;
}

export default function VideoPlayer({
  videoRef,
  uri,
  getStartSeconds,
  fit,
  isPlaying,
  onInterrupt,
  ...events
}: VideoPlayerProps): ReactElement {
  const dispatch = useAppDispatch();
  const isMuted = useAppSelector(selectIsMuted);
  const [source] = useState(() => ({
    ...SOURCE_OPTIONS,
    uri,
    startPosition: Math.round(getStartSeconds() * 1000) || undefined,
  }));
  const suspendSound = (): void => void dispatch(soundSuspended());
  useVideoElement(videoRef, {
    isPlaying,
    isMuted,
    onAutoplayRefused: isMuted ? onInterrupt : suspendSound,
  });

  return (
    <Video
      ref={videoRef}
      source={source}
      repeat
      paused={Platform.OS === 'web' || !isPlaying}
      muted={isMuted}
      // Android: taking the audio focus stops the user's music. iOS mixes while every player is muted.
      disableFocus={isMuted}
      ignoreSilentSwitch="ignore"
      preferredForwardBufferDuration={BUFFER_SECONDS}
      preventsDisplaySleepDuringVideoPlayback={isPlaying}
      resizeMode={fit}
      onReadyForDisplay={events.onFirstFrame}
      onBuffer={event => events.onBuffer(event.isBuffering)}
      onProgress={event => events.onProgress(event.currentTime)}
      onError={events.onError}
      onAudioBecomingNoisy={suspendSound}
      onAudioFocusChanged={({ hasAudioFocus }) => {
        if (isPlaying && !hasAudioFocus) onInterrupt();
      }}
      style={styles[fit]}
    />
  );
}

// The web build ignores resizeMode.
const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, objectFit: 'cover' },
  contain: { position: 'absolute', inset: 0, objectFit: 'contain' },
});
