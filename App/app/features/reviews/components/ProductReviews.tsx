import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';
import ListSkeleton from '@app/components/ListSkeleton';
import { useScreenLink } from '@app/hooks/useScreenLink';
import { useErrorMessage } from '@app/i18n';

import { useGetReviewsInfiniteQuery } from '../api';
import RatingSummary from './RatingSummary';
import ReviewCard from './ReviewCard';

const PREVIEW_REVIEW_COUNT = 3;

/** The product page's section: the average rating and the newest reviews. */
export default function ProductReviews({
  productId,
}: {
  productId: string;
}): ReactElement {
  const { t } = useTranslation(['reviews', 'common']);
  const getErrorMessage = useErrorMessage();
  const { currentData, error, refetch } = useGetReviewsInfiniteQuery(productId);
  const reviewsLink = useScreenLink('Reviews', { productId });
  const page = currentData?.pages[0];

  const pendingState = error ? (
    <ListRow
      variant="action"
      icon="refresh"
      title={t('common:actions.retry')}
      subtitle={getErrorMessage(error)}
      onPress={() => void refetch()}
    />
  ) : (
    <ListSkeleton />
  );

  return (
    <ListSection title={t('title')} titleSize="large">
      {page ? (
        <RatingSummary productId={productId} page={page} />
      ) : (
        pendingState
      )}
      {page?.items.slice(0, PREVIEW_REVIEW_COUNT).map(review => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {page && page.items.length > PREVIEW_REVIEW_COUNT && (
        <ListRow {...reviewsLink} title={t('seeAll')} />
      )}
    </ListSection>
  );
}
