import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useScrollToTop } from '@react-navigation/native';

import EmptyState from '@app/components/EmptyState';
import ErrorState from '@app/components/ErrorState';
import Spinner from '@app/components/Spinner';
import { useAppSelector } from '@app/redux';

import FeedFrame from '../components/FeedFrame';
import PostPager from '../components/PostPager';
import { useFeed } from '../hooks/useFeed';
import { useOpenComposer } from '../hooks/useOpenComposer';

function FeedContent(): ReactElement {
  const { t } = useTranslation('feed');
  const feed = useFeed();
  const openComposer = useOpenComposer();

  // Pressing the active tab refreshes.
  const scrollableRef = useRef<{ scrollToTop(): void }>(null);
  useImperativeHandle(scrollableRef, () => ({ scrollToTop: feed.refresh }));
  useScrollToTop(scrollableRef);

  if (feed.posts.length > 0) return <PostPager feed={feed} />;
  if (feed.continuation === 'loading') return <Spinner size="large" />;
  if (feed.continuation === 'failed')
    return <ErrorState error={feed.error} onRetry={feed.loadMore} />;
  return (
    <EmptyState
      icon="play-box-multiple-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('newPost'), onPress: openComposer }}
    />
  );
}

export default function FeedScreen(): ReactElement {
  // Publishing restarts the feed at its top.
  const publishedPostId = useAppSelector(
    state => state.feed.lastPublishedPostId,
  );
  return (
    <FeedFrame>
      <FeedContent key={publishedPostId} />
    </FeedFrame>
  );
}
