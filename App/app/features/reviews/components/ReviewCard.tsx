import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Review } from '@avdar/domain';

import Card from '@app/components/Card';
import RatingStars from '@app/components/RatingStars';
import Text from '@app/components/Text';
import { SPACING } from '@app/theme';
import { formatDate } from '@app/utils/dates';

export default function ReviewCard({
  review,
}: {
  review: Review;
}): ReactElement {
  const { t } = useTranslation('reviews');
  return (
    <Card style={styles.card}>
      <View style={styles.byline}>
        <Text
          variant="callout"
          weight="semibold"
          numberOfLines={1}
          style={styles.author}
        >
          {review.authorName || t('unnamedAuthor')}
        </Text>
        <Text variant="footnote" color="secondaryText">
          {formatDate(review.createdAt)}
        </Text>
      </View>
      <RatingStars rating={review.stars} />
      {review.text !== '' && <Text variant="callout">{review.text}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  byline: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  author: { flex: 1 },
});
