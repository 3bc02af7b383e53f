import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import PagedList from '@app/components/PagedList';
import Screen from '@app/components/Screen';
import type { ScreenProps } from '@app/navigation';
import { SPACING } from '@app/theme';

import { useGetReviewsInfiniteQuery } from '../api';
import RatingSummary from '../components/RatingSummary';
import ReviewCard from '../components/ReviewCard';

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
        ListHeaderComponent={
          pages?.[0] && <RatingSummary productId={productId} page={pages[0]} />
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

const styles = StyleSheet.create({ item: { paddingTop: SPACING.md } });
