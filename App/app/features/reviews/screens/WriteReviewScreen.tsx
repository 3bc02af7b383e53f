import type { ReactElement } from 'react';

import { SignInGate } from '@app/features/account';
import type { ScreenProps } from '@app/navigation';

import ReviewForm from '../components/ReviewForm';

export default function WriteReviewScreen({
  route,
}: ScreenProps<'WriteReview'>): ReactElement {
  return (
    <SignInGate icon="star-outline">
      {user => (
        <ReviewForm
          productId={route.params.productId}
          authorName={user.displayName}
        />
      )}
    </SignInGate>
  );
}
