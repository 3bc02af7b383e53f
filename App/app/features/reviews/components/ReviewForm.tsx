import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { zodResolver } from '@hookform/resolvers/zod';

import { MAX_REVIEW_LENGTH, reviewInputSchema } from '@avdar/domain';

import Button from '@app/components/Button';
import ListSection from '@app/components/ListSection';
import Notice from '@app/components/Notice';
import { useToast } from '@app/components/OverlayProvider';
import RequestErrorNotice from '@app/components/RequestErrorNotice';
import Screen from '@app/components/Screen';
import TextField from '@app/components/TextField';
import { useFormDismissal } from '@app/navigation';

import { useCreateReviewMutation, useGetReviewEligibilityQuery } from '../api';
import ReviewedProduct from './ReviewedProduct';
import StarInput from './StarInput';

const REFUSAL_CODES = {
  not_purchased: 'REVIEW_NOT_ALLOWED',
  already_reviewed: 'REVIEW_ALREADY_EXISTS',
} as const;

interface ReviewFormProps {
  productId: string;
  authorName: string;
}

export default function ReviewForm({
  productId,
  authorName,
}: ReviewFormProps): ReactElement {
  const { t } = useTranslation('reviews');
  const showToast = useToast();
  const status =
    useGetReviewEligibilityQuery(productId).data?.status ?? 'eligible';
  const [createReview, { error, isLoading, isSuccess }] =
    useCreateReviewMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reviewInputSchema),
    defaultValues: { stars: 0, text: '' },
  });
  const stars = useController({ control, name: 'stars' });

  useFormDismissal({ isDirty: formState.isDirty, isFinished: isSuccess });

  const publishReview = handleSubmit(async values => {
    const { data } = await createReview({ ...values, productId });
    if (data) showToast({ message: t('form.published'), icon: 'check-circle' });
  });

  return (
    <Screen
      footer={
        status === 'eligible' || isSuccess ? (
          <>
            <RequestErrorNotice error={error} />
            <Button
              label={t('form.publish')}
              isLoading={isLoading}
              onPress={() => void publishReview()}
            />
          </>
        ) : (
          <Notice message={t(`errors.${REFUSAL_CODES[status]}`)} />
        )
      }
    >
      <ReviewedProduct productId={productId} />
      <ListSection
        isPadded
        footnote={t('form.authorNote', {
          name: authorName || t('unnamedAuthor'),
        })}
      >
        <StarInput
          value={stars.field.value}
          isInvalid={stars.fieldState.invalid}
          onChange={stars.field.onChange}
        />
        <TextField
          control={control}
          name="text"
          multiline
          label={t('form.text')}
          placeholder={t('form.textPlaceholder')}
          errorMessage={t('form.textTooLong', { maxLength: MAX_REVIEW_LENGTH })}
        />
      </ListSection>
    </Screen>
  );
}
