import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useKeyboardShortcuts } from '@app/hooks/useKeyboardShortcuts';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '@app/theme';

import { useWheelPaging } from '../browser/useWheelPaging';
import type { Feed } from '../hooks/useFeed';
import Pager from '../pager/Pager';
import PagerButton from '../pager/PagerButton';
import PullIndicator from '../pager/PullIndicator';
import { usePager } from '../pager/usePager';
import {
  type ItemIndexes,
  selectAdjacentUrls,
} from '../playback/selectAdjacentUrls';
import { getPostViewport, type Size } from '../utils/layout';
import FeedEnd from './FeedEnd';
import FeedHeader from './FeedHeader';
import PostPage from './PostPage';

interface PostPagerProps {
  feed: Feed;
  onBack?: () => void;
}

export default function PostPager({
  feed,
  onBack,
}: PostPagerProps): ReactElement {
  const { t } = useTranslation('app');
  const { posts, index } = feed;
  const styles = useStyles();
  const [screenSize, setScreenSize] = useState<Size>(useWindowDimensions());
  const [itemIndexes, setItemIndexes] = useState<ItemIndexes>({});
  const viewport = getPostViewport(screenSize);
  const adjacentUrls = selectAdjacentUrls(posts, index, itemIndexes);

  const pager = usePager({
    axis: 'y',
    pageSize: viewport.height,
    pageCount: posts.length,
    index,
    onIndexChange: feed.setIndex,
    onPull: feed.refresh,
  });
  const wheelProps = useWheelPaging(pager);
  const showPrevious = (): void => pager.moveBy(-1);
  const showNext = (): void => pager.moveBy(1);
  useKeyboardShortcuts({
    ArrowUp: showPrevious,
    PageUp: showPrevious,
    ArrowDown: showNext,
    PageDown: showNext,
  });

  return (
    <View
      role="region"
      aria-label={t('titles.Feed')}
      {...wheelProps}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen beneath another has no size on the web.
        if (layout.height > 0) setScreenSize(layout);
      }}
      style={styles.screen}
    >
      <View style={{ width: viewport.width, height: viewport.height }}>
        <View style={[styles.viewport, viewport.isColumn && styles.column]}>
          <Pager
            pager={pager}
            items={posts}
            getKey={post => post.id}
            renderItem={(post, state) => (
              <PostPage
                post={post}
                viewport={viewport}
                state={state}
                itemIndex={itemIndexes[post.id] ?? 0}
                adjacentUrls={adjacentUrls}
                onItemIndexChange={itemIndex =>
                  setItemIndexes({ ...itemIndexes, [post.id]: itemIndex })
                }
              />
            )}
          />
          <FeedHeader onBack={onBack}>
            {index > 0 && index === posts.length - 1 && <FeedEnd feed={feed} />}
            <PullIndicator pager={pager} isRefreshing={feed.isRefreshing} />
          </FeedHeader>
        </View>
        <View
          style={
            viewport.isColumn ? styles.sideButtons : styles.screenReaderOnly
          }
        >
          <PagerButton pager={pager} step={-1} />
          <PagerButton pager={pager} step={1} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  viewport: { flex: 1, backgroundColor: colors.page },
  column: {
    borderRadius: RADIUS.lg,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  sideButtons: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -MIN_TARGET_SIZE - SPACING.xl,
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  // A screen reader consumes swipes, so the buttons remain, beneath the posts.
  screenReaderOnly: { position: 'absolute', top: '40%', right: 0, zIndex: -1 },
}));
