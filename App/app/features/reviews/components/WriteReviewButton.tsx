import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@app/components/Button';
import { useCurrentUser } from '@app/features/session';
import { useAppNavigation } from '@app/navigation';

import { useGetReviewEligibilityQuery } from '../api';

/** Appears only for a customer who has received the product and not yet reviewed it. */
export default function WriteReviewButton({
  productId,
}: {
  productId: string;
}): ReactElement | null {
  const { t } = useTranslation('reviews');
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { currentData } = useGetReviewEligibilityQuery(productId, {
    skip: !user,
  });

  if (currentData?.status !== 'eligible') return null;
  return (
    <Button
      variant="secondary"
      icon="pencil-outline"
      label={t('write')}
      onPress={() => navigation.navigate('WriteReview', { productId })}
    />
  );
}
