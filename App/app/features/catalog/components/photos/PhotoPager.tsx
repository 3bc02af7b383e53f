import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import IconButton from '@app/components/IconButton';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { SPACING } from '@app/theme';

interface PhotoPagerProps {
  urls: string[];
  index: number;
  onIndexChange: (index: number) => void;
  width: number;
  height: number;
  isSwipeEnabled?: boolean;
  renderPhoto: (url: string, index: number) => ReactElement;
}

/** The seconds of release velocity added to a drag: a flick turns one page, and rarely two. */
const SNAP_MOMENTUM = 0.12;

// Leaves vertical drags to the page that contains the pager.
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]);
  gesture.config.touchAction = 'pan-y';
}

export default function PhotoPager({
  urls,
  index,
  onIndexChange,
  width,
  height,
  isSwipeEnabled = true,
  renderPhoto,
}: PhotoPagerProps): ReactElement {
  const { t } = useTranslation('catalog');
  const { isWide } = useBreakpoint();
  const carouselRef = useRef<CarouselRef>(null);

  useEffect(() => {
    if (carouselRef.current?.getCurrentIndex() !== index)
      carouselRef.current?.scrollTo({ index, animated: true });
  }, [index]);

  return (
    <View style={styles.pager}>
      <View
        accessible
        role="img"
        aria-label={t('photos.label', {
          number: index + 1,
          total: urls.length,
        })}
      >
        <Carousel
          // The carousel keeps its first size, so a rotation or a resize remounts it.
          key={width}
          ref={carouselRef}
          data={urls}
          defaultIndex={index}
          itemSize={width}
          loop={false}
          // The `page` mode undoes a drag that pauses before its release, however long it was.
          snapMode="nearest"
          snapMomentum={SNAP_MOMENTUM}
          renderWindowSize={3}
          scrollEnabled={isSwipeEnabled && urls.length > 1}
          onConfigurePanGesture={configurePanGesture}
          onSnapToItem={onIndexChange}
          renderItem={slide => (
            <View testID={`photo-${slide.index}`} style={styles.slide}>
              {renderPhoto(slide.item, slide.index)}
            </View>
          )}
          style={{ width, height }}
        />
      </View>
      {isWide && index > 0 && (
        <IconButton
          variant="filled"
          icon="chevron-left"
          label={t('photos.previous')}
          onPress={() => onIndexChange(index - 1)}
          style={styles.previousButton}
        />
      )}
      {isWide && index < urls.length - 1 && (
        <IconButton
          variant="filled"
          icon="chevron-right"
          label={t('photos.next')}
          onPress={() => onIndexChange(index + 1)}
          style={styles.nextButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { justifyContent: 'center' },
  slide: { flex: 1 },
  previousButton: { position: 'absolute', left: SPACING.lg },
  nextButton: { position: 'absolute', right: SPACING.lg },
});
