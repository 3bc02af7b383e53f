import type { ReactElement } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';

import CanvasImage from '../browser/CanvasImage';
import type { MediaFit } from '../utils/layout';

interface PosterProps {
  uri: string;
  fit: MediaFit;
  isAbovePlayer: boolean;
}

export default function Poster({
  uri,
  fit,
  isAbovePlayer,
}: PosterProps): ReactElement {
  return (
    <View
      aria-hidden
      testID="video-poster"
      style={[StyleSheet.absoluteFill, isAbovePlayer && styles.abovePlayer]}
    >
      {Platform.OS === 'web' ? (
        <CanvasImage uri={uri} fit={fit} />
      ) : (
        <Image
          source={{ uri }}
          resizeMode={fit}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Until its first frame, Android's player is an opaque black surface.
  abovePlayer: { zIndex: 1 },
});
