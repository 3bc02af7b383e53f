import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PostMedia } from '@avdar/domain';

import { useKeyboardShortcuts } from '@app/hooks/useKeyboardShortcuts';
import { MIN_TARGET_SIZE, SPACING } from '@app/theme';

import { useWheelPaging } from '../browser/useWheelPaging';
import Pager, { type PageState } from '../pager/Pager';
import PagerButton from '../pager/PagerButton';
import { usePager } from '../pager/usePager';
import type { PostViewport } from '../utils/layout';
import OverlayLabel from './OverlayLabel';

interface MediaCarouselProps {
  items: PostMedia[];
  index: number;
  viewport: PostViewport;
  isVisible: boolean;
  onIndexChange: (index: number) => void;
  renderItem: (item: PostMedia, state: PageState) => ReactElement;
}

export default function MediaCarousel({
  items,
  index,
  viewport,
  isVisible,
  onIndexChange,
  renderItem,
}: MediaCarouselProps): ReactElement {
  const { t } = useTranslation('feed');
  const { top } = useSafeAreaInsets();
  const pager = usePager({
    axis: 'x',
    pageSize: viewport.width,
    pageCount: items.length,
    index,
    onIndexChange,
  });
  const wheelProps = useWheelPaging(pager);
  useKeyboardShortcuts(
    { ArrowLeft: () => pager.moveBy(-1), ArrowRight: () => pager.moveBy(1) },
    isVisible,
  );

  return (
    <View {...wheelProps} style={StyleSheet.absoluteFill}>
      <Pager
        pager={pager}
        items={items}
        getKey={item => item.url}
        renderItem={renderItem}
      />
      <OverlayLabel
        role="status"
        aria-label={t('itemPosition', {
          position: index + 1,
          total: items.length,
        })}
        style={[styles.position, { top }]}
      >
        {`${index + 1} / ${items.length}`}
      </OverlayLabel>
      {viewport.isColumn && index > 0 && (
        <PagerButton
          pager={pager}
          step={-1}
          style={[styles.button, styles.previous]}
        />
      )}
      {viewport.isColumn && index < items.length - 1 && (
        <PagerButton
          pager={pager}
          step={1}
          style={[styles.button, styles.next]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Level with the header's buttons.
  position: { position: 'absolute', alignSelf: 'center', marginTop: 21 },
  button: { position: 'absolute', top: '50%', marginTop: -MIN_TARGET_SIZE / 2 },
  previous: { left: SPACING.md },
  next: { right: SPACING.md },
});
