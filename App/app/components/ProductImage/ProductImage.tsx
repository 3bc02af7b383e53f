import { type ReactElement, useState } from 'react';
import {
  Image,
  PixelRatio,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { getProductImageUrl } from '@avdar/domain';

import { useResolveMediaUrl } from '@app/api';
import Icon from '@app/components/Icon';
import Ornament from '@app/components/Ornament';
import { useIsOnline } from '@app/features/connectivity';
import { BRAND_COLORS, createThemedStyles, RADIUS, SPACING } from '@app/theme';

/** A third device pixel per point is not visible in a photo, and would select a rendition six times larger. */
const MAX_PIXEL_RATIO = 2;
/** Lists have already cached this rendition, so it stands in until a larger one loads. */
const PREVIEW_WIDTH = 480;

interface ProductImageProps {
  /** Usually `product.images[0]`. */
  url: string | null | undefined;
  /** The side of the square in points, which selects the rendition. */
  size: number;

  style?: StyleProp<ViewStyle>;
}

/**
 * A native image view shows its previous photo until the next one loads, so a recycled cell needs a new view.
 * A browser clears it at once, and mounting an image there forces a layout.
 */
function getLayerKey(uri: string, isPreview: boolean): string {
  if (Platform.OS !== 'web') return uri;
  return isPreview ? 'preview' : 'full';
}

export default function ProductImage({
  url,
  size,
  style,
}: ProductImageProps): ReactElement {
  const styles = useStyles();
  const resolveMediaUrl = useResolveMediaUrl();
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  const [failedUris, setFailedUris] = useState<string[]>([]);
  // A photo that failed without a connection is requested again once there is one.
  const isOnline = useIsOnline();
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline) setFailedUris([]);
  }

  const pixelWidth = size * Math.min(PixelRatio.get(), MAX_PIXEL_RATIO);
  const [previewUri, uri] = [
    Math.min(pixelWidth, PREVIEW_WIDTH),
    pixelWidth,
  ].map(width => url && resolveMediaUrl(getProductImageUrl(url, width)));
  const hasPreview = previewUri !== uri && loadedUri !== uri;
  const layerUris = (hasPreview ? [previewUri, uri] : [uri]).filter(
    (layerUri): layerUri is string =>
      !!layerUri && !failedUris.includes(layerUri),
  );

  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size }, style]}
    >
      {layerUris.map(layerUri => (
        <Image
          key={getLayerKey(layerUri, layerUri === previewUri)}
          source={{ uri: layerUri }}
          resizeMode="contain"
          onLoad={
            layerUri === previewUri ? undefined : () => setLoadedUri(layerUri)
          }
          onError={() => setFailedUris(uris => [...uris.slice(-1), layerUri])}
          style={StyleSheet.absoluteFill}
        />
      ))}
      {layerUris.length === 0 && (
        <View style={styles.fallback}>
          <Icon
            name="package-variant-closed"
            size={size * 0.36}
            color="accent"
          />
          <Ornament
            width={size * 0.4}
            height={size * 0.06}
            color={BRAND_COLORS.orange}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: colors.imageTile,
  },
  fallback: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    opacity: 0.55,
    backgroundColor: BRAND_COLORS.cream,
  },
}));
