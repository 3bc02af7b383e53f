import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import PagedList from '@app/components/PagedList';
import Screen from '@app/components/Screen';
import type { ScreenProps } from '@app/navigation';
import { SPACING } from '@app/theme';

import { useGetReviewsInfiniteQuery } from '../api';
import RatingSummary from '../components/RatingSummary';
import ReviewCard from '../components/ReviewCard';
import ReviewedProduct from '../components/ReviewedProduct';

export default function ReviewsScreen({
  route,
}: ScreenProps<'Reviews'>): ReactElement {
  const { productId } = route.params;
  const query = useGetReviewsInfiniteQuery(productId);
  const pages = query.currentData?.pages;

  return (
    <Screen isScrollable={false}>
      <PagedList
        query={query}
        items={pages?.flatMap(page => page.items)}
        keyExtractor={review => review.id}
        header={
          pages?.[0] && (
            <View style={styles.header}>
              <ReviewedProduct productId={productId} />
              <RatingSummary productId={productId} page={pages[0]} />
            </View>
          )
        }
        // The summary already says that there are no reviews.
        emptyState={<View />}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ReviewCard review={item} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  item: { paddingTop: SPACING.md },
});
