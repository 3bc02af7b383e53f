import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReviewPage } from '@avdar/domain';

import Card from '@app/components/Card';
import RatingStars from '@app/components/RatingStars';
import Text from '@app/components/Text';
import { SPACING } from '@app/theme';

import WriteReviewButton from './WriteReviewButton';

interface RatingSummaryProps {
  productId: string;
  page: ReviewPage;
}

export default function RatingSummary({
  productId,
  page: { ratingAvg, ratingCount },
}: RatingSummaryProps): ReactElement {
  const { t } = useTranslation('reviews');
  return (
    <Card>
      {ratingCount > 0 ? (
        <View style={styles.rating}>
          <Text variant="display">{ratingAvg.toFixed(1)}</Text>
          <View style={styles.details}>
            <RatingStars rating={ratingAvg} size={20} />
            <Text variant="footnote" color="secondaryText">
              {t('count', { count: ratingCount })}
            </Text>
          </View>
        </View>
      ) : (
        <View style={styles.details}>
          <Text weight="semibold">{t('emptyTitle')}</Text>
          <Text variant="footnote" color="secondaryText">
            {t('emptyMessage')}
          </Text>
        </View>
      )}
      <WriteReviewButton productId={productId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  rating: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  details: { flexShrink: 1, gap: SPACING.xs },
});
