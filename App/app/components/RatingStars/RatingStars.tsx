import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@app/components/Icon';

const STAR_NUMBERS = [1, 2, 3, 4, 5];

interface RatingStarsProps {
  rating: number;
  size?: number;
}

function getStarIcon(rating: number, starNumber: number): IconName {
  if (rating >= starNumber - 0.25) return 'star';
  return rating >= starNumber - 0.75 ? 'star-half-full' : 'star-outline';
}

export default function RatingStars({
  rating,
  size = 16,
}: RatingStarsProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View
      accessible
      role="img"
      aria-label={t('rating.label', { rating: Number(rating.toFixed(1)) })}
      style={styles.stars}
    >
      {STAR_NUMBERS.map(starNumber => (
        <Icon
          key={starNumber}
          name={getStarIcon(rating, starNumber)}
          size={size}
          color="star"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row' } });
