import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@app/components/Button';
import EmptyState from '@app/components/EmptyState';
import PagedList from '@app/components/PagedList';
import Screen from '@app/components/Screen';
import { SignInButton } from '@app/features/account';
import { useScreenLink } from '@app/hooks/useScreenLink';
import { useOpenTab } from '@app/navigation';

import { useGetOrdersInfiniteQuery } from '../api';
import OrderCard from '../components/OrderCard';

export default function OrdersScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const openTab = useOpenTab();
  const lookupLink = useScreenLink('OrderLookup');
  const query = useGetOrdersInfiniteQuery();

  return (
    <Screen isScrollable={false}>
      <PagedList
        query={query}
        items={query.currentData?.pages.flatMap(page => page.items)}
        keyExtractor={order => order.id}
        renderItem={({ item }) => <OrderCard order={item} />}
        emptyState={
          <EmptyState
            icon="package-variant"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('browse'), onPress: () => openTab('Home') }}
          >
            <SignInButton />
            <Button
              {...lookupLink}
              variant="plain"
              size="small"
              label={t('empty.lookup')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
