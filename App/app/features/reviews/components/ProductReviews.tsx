import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { truncateCharacters } from '@avdar/domain';

import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';
import ListSkeleton from '@app/components/ListSkeleton';
import RetryNotice from '@app/components/RetryNotice';
import { useScreenLink } from '@app/hooks/useScreenLink';

import { useGetReviewsInfiniteQuery } from '../api';
import RatingSummary from './RatingSummary';
import ReviewCard from './ReviewCard';

const PREVIEW_REVIEW_COUNT = 3;
const EXCERPT_LENGTH = 300;

function getExcerpt(text: string): string {
  return truncateCharacters(text.replace(/\s+/g, ' '), EXCERPT_LENGTH);
}

/** The product page's section: the average rating and the newest reviews. */
export default function ProductReviews({
  productId,
}: {
  productId: string;
}): ReactElement {
  const { t } = useTranslation('reviews');
  const { currentData, error, refetch } = useGetReviewsInfiniteQuery(productId);
  const reviewsLink = useScreenLink('Reviews', { productId });
  const page = currentData?.pages[0];
  const isAbridged = page?.items.some(
    ({ text }, index) =>
      index >= PREVIEW_REVIEW_COUNT || getExcerpt(text) !== text,
  );

  const pendingState = error ? (
    <RetryNotice error={error} onRetry={refetch} />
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
        <ReviewCard
          key={review.id}
          review={{ ...review, text: getExcerpt(review.text) }}
        />
      ))}
      {isAbridged && <ListRow {...reviewsLink} title={t('seeAll')} />}
    </ListSection>
  );
}
