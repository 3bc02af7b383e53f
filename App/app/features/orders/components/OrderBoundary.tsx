import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@app/api';
import Button from '@app/components/Button';
import EmptyState from '@app/components/EmptyState';
import QueryBoundary from '@app/components/QueryBoundary';
import { useCurrentUser } from '@app/features/session';
import { useAppNavigation } from '@app/navigation';

/** A `QueryBoundary` for one order. A retry cannot open a malformed link or another owner's order. */
export default function OrderBoundary<Data>(
  props: ComponentProps<typeof QueryBoundary<Data>>,
): ReactElement {
  const { t } = useTranslation(['orders', 'account']);
  const navigation = useAppNavigation();
  const user = useCurrentUser();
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
      {!user && (
        <Button
          variant="plain"
          label={t('account:signIn.action')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </EmptyState>
  );
}
