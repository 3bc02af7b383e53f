import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post } from '@avdar/domain';

import { getErrorCode } from '@app/api';
import EmptyState from '@app/components/EmptyState';
import QueryBoundary from '@app/components/QueryBoundary';
import Spinner from '@app/components/Spinner';
import { type ScreenProps, useOpenTab } from '@app/navigation';

import { useGetPostQuery } from '../api';
import FeedFrame from '../components/FeedFrame';
import PostPager from '../components/PostPager';
import { useFeed } from '../hooks/useFeed';

interface LinkedFeedProps {
  post: Post;
  onBack: () => void;
}

/** The post of a shared link, followed by the feed. */
function LinkedFeed({ post, onBack }: LinkedFeedProps): ReactElement {
  return <PostPager feed={useFeed(post)} onBack={onBack} />;
}

export default function PostScreen({
  route,
}: ScreenProps<'Post'>): ReactElement {
  const { t } = useTranslation('feed');
  const openTab = useOpenTab();
  const query = useGetPostQuery(route.params.postId);
  const errorCode = getErrorCode(query.error);
  const openFeed = (): void => openTab('Feed');

  return (
    <FeedFrame>
      {errorCode === 'NOT_FOUND' || errorCode === 'INVALID_REQUEST' ? (
        <EmptyState
          icon="eye-off-outline"
          tone="neutral"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('unavailable.action'), onPress: openFeed }}
        />
      ) : (
        <QueryBoundary
          query={{ ...query, data: query.currentData }}
          skeleton={<Spinner size="large" />}
        >
          {post => <LinkedFeed key={post.id} post={post} onBack={openFeed} />}
        </QueryBoundary>
      )}
    </FeedFrame>
  );
}
