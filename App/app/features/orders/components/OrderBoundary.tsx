import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@app/api';
import EmptyState from '@app/components/EmptyState';
import QueryBoundary from '@app/components/QueryBoundary';
import { SignInButton } from '@app/features/account';
import { useAppNavigation } from '@app/navigation';

/** A `QueryBoundary` for one order. A retry cannot open a malformed link or another owner's order. */
export default function OrderBoundary<Data>(
  props: ComponentProps<typeof QueryBoundary<Data>>,
): ReactElement {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const errorCode = getErrorCode(props.query.error);

  if (errorCode !== 'NOT_FOUND' && errorCode !== 'INVALID_REQUEST')
    return <QueryBoundary {...props} />;
  return (
    <EmptyState
      icon="text-box-search-outline"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{
        label: t('lookup.submit'),
        onPress: () => navigation.navigate('OrderLookup'),
      }}
    >
      <SignInButton />
    </EmptyState>
  );
}
