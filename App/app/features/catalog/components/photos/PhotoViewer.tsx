import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import IconButton from '@app/components/IconButton';
import ProductImage from '@app/components/ProductImage';
import { useKeyboardShortcuts } from '@app/hooks/useKeyboardShortcuts';
import { SPACING } from '@app/theme';

import PhotoPager from './PhotoPager';
import PhotoThumbnails from './PhotoThumbnails';
import ZoomablePhoto from './ZoomablePhoto';

interface PhotoViewerProps {
  urls: string[];
  initialIndex: number;
  onClose: () => void;
}

export default function PhotoViewer({
  urls,
  initialIndex,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation('catalog');
  const [index, setIndex] = useState(
    initialIndex < urls.length ? initialIndex : 0,
  );
  const [isZoomed, setIsZoomed] = useState(false);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const size = frame ? Math.min(frame.width, frame.height) : 0;

  const showPhoto = (photoIndex: number): void => {
    if (photoIndex !== index) setIsZoomed(false);
    setIndex(photoIndex);
  };

  useKeyboardShortcuts({
    Escape: onClose,
    ArrowLeft: () => showPhoto(Math.max(index - 1, 0)),
    ArrowRight: () => showPhoto(Math.min(index + 1, urls.length - 1)),
  });

  return (
    <View style={styles.viewer}>
      <View
        style={styles.frame}
        onLayout={event => setFrame(event.nativeEvent.layout)}
      >
        {frame && (
          <PhotoPager
            urls={urls}
            index={index}
            onIndexChange={showPhoto}
            width={frame.width}
            height={frame.height}
            isSwipeEnabled={!isZoomed}
            renderPhoto={(url, photoIndex) => (
              <ZoomablePhoto
                size={size}
                isZoomed={isZoomed && photoIndex === index}
                onZoomChange={setIsZoomed}
              >
                <ProductImage url={url} size={size} />
              </ZoomablePhoto>
            )}
          />
        )}
        <IconButton
          variant="filled"
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
          onPress={() => setIsZoomed(!isZoomed)}
          style={styles.zoomButton}
        />
      </View>
      <PhotoThumbnails urls={urls} index={index} onIndexChange={showPhoto} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, gap: SPACING.md, paddingBottom: SPACING.lg },
  frame: { flex: 1, overflow: 'hidden' },
  zoomButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.sm },
});
