import { type ReactElement, useState } from 'react';
import {
  Image,
  PixelRatio,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';

import { getProductImageUrl } from '@avdar/domain';

import { useResolveMediaUrl } from '@app/api';
import Icon from '@app/components/Icon';
import Ornament from '@app/components/Ornament';
import { BRAND_COLORS, createThemedStyles, RADIUS, SPACING } from '@app/theme';

/** A third device pixel per point is not visible in a photo, and would select a rendition six times larger. */
const MAX_PIXEL_RATIO = 2;

interface ProductImageProps {
  /** Usually `product.images[0]`. */
  url: string | null | undefined;
  /** The side of the square in points, which selects the rendition. */
  size: number;
  /** Omit it when the product's name is beside the image. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export default function ProductImage({
  url,
  size,
  label,
  style,
}: ProductImageProps): ReactElement {
  const styles = useStyles();
  const resolveMediaUrl = useResolveMediaUrl();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const pixelWidth = size * Math.min(PixelRatio.get(), MAX_PIXEL_RATIO);
  const uri = url && resolveMediaUrl(getProductImageUrl(url, pixelWidth));

  return (
    <View
      aria-hidden={!label}
      style={[styles.tile, { width: size, height: size }, style]}
    >
      {uri && uri !== failedUri ? (
        // The key stops a recycled list cell from showing the previous product's photo.
        <Image
          key={uri}
          source={{ uri }}
          aria-label={label}
          resizeMode="contain"
          onError={() => setFailedUri(uri)}
          style={styles.image}
        />
      ) : (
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
  image: { width: '100%', height: '100%' },
  fallback: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    opacity: 0.55,
    backgroundColor: BRAND_COLORS.cream,
  },
}));
