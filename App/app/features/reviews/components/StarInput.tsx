import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_REVIEW_STARS } from '@avdar/domain';

import FieldFrame from '@app/components/FieldFrame';
import IconButton from '@app/components/IconButton';

const STAR_COUNTS = Array.from(
  { length: MAX_REVIEW_STARS },
  (_, index) => index + 1,
);

interface StarInputProps {
  value: number;
  isInvalid: boolean;
  onChange: (stars: number) => void;
}

export default function StarInput({
  value,
  isInvalid,
  onChange,
}: StarInputProps): ReactElement {
  const { t } = useTranslation('reviews');
  return (
    <FieldFrame
      label={t('form.stars')}
      error={isInvalid ? t('form.starsRequired') : undefined}
    >
      <View role="radiogroup" aria-label={t('form.stars')} style={styles.stars}>
        {STAR_COUNTS.map(count => (
          <IconButton
            key={count}
            role="radio"
            aria-checked={count === value}
            label={t('form.starCount', { count })}
            icon={count <= value ? 'star' : 'star-outline'}
            size={36}
            color="star"
            onPress={() => onChange(count)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row' } });
