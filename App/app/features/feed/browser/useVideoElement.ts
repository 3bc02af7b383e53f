import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
} from 'react';
import type { VideoRef } from 'react-native-video';

interface VideoElementOptions {
  isPlaying: boolean;
  isMuted: boolean;
  onAutoplayRefused: () => void;
}

/**
 * Drives the `<video>` that react-native-video exposes on the web. The library discards the promise
 * of `play()`, which is the only report of a refused autoplay, so its `paused` prop stays true there.
 */
export function useVideoElement(
  videoRef: RefObject<VideoRef | null>,
  { isPlaying, isMuted, onAutoplayRefused }: VideoElementOptions,
): void {
  const handleRefusal = useEffectEvent(onAutoplayRefused);

  useLayoutEffect(() => {
    const element = videoRef.current?.nativeHtmlVideoRef?.current;
    if (!element) return;
    element.preload = 'auto';
    return () =>
      queueMicrotask(() => {
        if (element.isConnected) return;
        // A detached element keeps its download and its decoder until it is garbage collected.
        element.removeAttribute('src');
        element.load();
      });
  }, [videoRef]);

  useEffect(() => {
    const element = videoRef.current?.nativeHtmlVideoRef?.current;
    if (!isPlaying) return element?.pause();
    // Any other rejection is an interrupting pause, or a load failure that onError reports.
    element?.play().catch((error: Error) => {
      if (error.name === 'NotAllowedError') handleRefusal();
    });
  }, [videoRef, isPlaying, isMuted]);
}
