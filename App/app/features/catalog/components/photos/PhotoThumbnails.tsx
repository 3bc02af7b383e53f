import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import ProductImage from '@app/components/ProductImage';
import Touchable from '@app/components/Touchable';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { createThemedStyles, RADIUS, SPACING } from '@app/theme';

interface PhotoThumbnailsProps {
  urls: string[];
  index: number;
  onIndexChange: (index: number) => void;
}

export default function PhotoThumbnails({
  urls,
  index,
  onIndexChange,
}: PhotoThumbnailsProps): ReactElement | null {
  const { t } = useTranslation('catalog');
  const styles = useStyles();
  const { isWide } = useBreakpoint();
  if (urls.length < 2) return null;

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {urls.map((url, photoIndex) => (
        <Touchable
          key={photoIndex}
          role="tab"
          aria-selected={photoIndex === index}
          aria-label={t('photos.label', {
            number: photoIndex + 1,
            total: urls.length,
          })}
          onPress={() => onIndexChange(photoIndex)}
          style={[
            styles.thumbnail,
            photoIndex === index && styles.selectedThumbnail,
          ]}
        >
          <ProductImage url={url} size={isWide ? 64 : 44} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  thumbnail: {
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.md + 2,
  },
  selectedThumbnail: { borderColor: colors.accentText },
}));
