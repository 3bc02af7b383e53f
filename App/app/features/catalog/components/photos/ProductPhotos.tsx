import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import type { ProductSummary } from '@avdar/domain';

import IconButton from '@app/components/IconButton';
import ProductImage from '@app/components/ProductImage';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useAppNavigation } from '@app/navigation';
import { createThemedStyles, RADIUS, SPACING } from '@app/theme';

import PhotoPager from './PhotoPager';
import PhotoThumbnails from './PhotoThumbnails';

/** Fractions of the window's height. On a phone, the price must fit below the photo. */
const MAX_HEIGHT_RATIOS = { narrow: 0.38, wide: 0.65 };

interface ProductPhotosProps {
  product: ProductSummary;
  width: number;
}

export default function ProductPhotos({
  product,
  width,
}: ProductPhotosProps): ReactElement {
  const { t } = useTranslation('catalog');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [index, setIndex] = useState(0);
  const urls = product.images;
  const heightRatio =
    MAX_HEIGHT_RATIOS[useBreakpoint().isWide ? 'wide' : 'narrow'];
  const height = Math.min(
    width,
    Math.round(useWindowDimensions().height * heightRatio),
  );

  const openGallery = (): void =>
    navigation.navigate('ProductGallery', { productId: product.id, index });

  if (urls.length === 0)
    return <ProductImage url={null} size={height * 0.6} style={{ width }} />;

  return (
    <View style={styles.photos}>
      <View style={styles.frame}>
        <PhotoPager
          urls={urls}
          index={index}
          onIndexChange={setIndex}
          width={width}
          height={height}
          renderPhoto={url => (
            <TappablePhoto onTap={openGallery}>
              <ProductImage url={url} size={height} style={{ width }} />
            </TappablePhoto>
          )}
        />
        <IconButton
          variant="filled"
          icon="magnify-plus-outline"
          label={t('photos.open', { number: index + 1 })}
          onPress={openGallery}
          style={styles.openButton}
        />
      </View>
      <PhotoThumbnails urls={urls} index={index} onIndexChange={setIndex} />
    </View>
  );
}

// A Pressable would also fire at the end of a swipe with a mouse.
function TappablePhoto({
  onTap,
  children,
}: {
  onTap: () => void;
  children: ReactElement;
}): ReactElement {
  const tapGesture = useTapGesture({
    maxDistance: 8,
    disableReanimated: true,
    onActivate: onTap,
  });
  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View>{children}</View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  photos: { gap: SPACING.sm },
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: colors.imageTile,
  },
  openButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
