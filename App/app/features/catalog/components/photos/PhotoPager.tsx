import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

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

  const configurePanGesture = useCallback(
    (gesture: CarouselPanGesture) => {
      // Leaves vertical drags to the page that contains the pager.
      gesture.activeOffsetX([-10, 10]);
      gesture.config.touchAction = 'pan-y';

      // The carousel undoes a drag that pauses before its release, however long the drag was.
      const completeDrag = (distance: number): void => {
        const nextIndex = index - Math.sign(distance);
        if (
          Math.abs(distance) > width / 2 &&
          nextIndex >= 0 &&
          nextIndex < urls.length
        ) {
          carouselRef.current?.scrollTo({ index: nextIndex, animated: true });
        }
      };
      gesture.onEnd(event => {
        'worklet';
        scheduleOnRN(completeDrag, event.translationX);
      });
    },
    [index, urls.length, width],
  );

  return (
    <View style={styles.pager}>
      <Carousel
        // The carousel keeps its first size, so a rotation or a resize remounts it.
        key={width}
        ref={carouselRef}
        data={urls}
        defaultIndex={index}
        itemSize={width}
        loop={false}
        renderWindowSize={3}
        scrollEnabled={isSwipeEnabled && urls.length > 1}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={onIndexChange}
        renderItem={slide => renderPhoto(slide.item, slide.index)}
        style={{ width, height }}
      />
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
  previousButton: { position: 'absolute', left: SPACING.lg },
  nextButton: { position: 'absolute', right: SPACING.lg },
});
