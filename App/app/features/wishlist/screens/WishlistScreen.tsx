import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '@app/components/EmptyState';
import ListSection from '@app/components/ListSection';
import QueryBoundary from '@app/components/QueryBoundary';
import Screen from '@app/components/Screen';
import { SignInGate } from '@app/features/account';
import { useWatchedProducts } from '@app/features/realtime';
import { useOpenTab } from '@app/navigation';

import { useGetWishlistQuery } from '../api';
import WishlistRow from '../components/WishlistRow';

export default function WishlistScreen(): ReactElement {
  return <SignInGate icon="heart-outline">{() => <Wishlist />}</SignInGate>;
}

function Wishlist(): ReactElement {
  const { t } = useTranslation('wishlist');
  const openTab = useOpenTab();
  const query = useGetWishlistQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  useWatchedProducts(query.data?.map(item => item.productId) ?? []);

  return (
    <Screen onRefresh={query.refetch}>
      <QueryBoundary
        query={query}
        isEmpty={items => items.length === 0}
        emptyState={
          <EmptyState
            icon="heart-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('browse'), onPress: () => openTab('Home') }}
          />
        }
      >
        {items => (
          <ListSection>
            {items.map(({ product }) => (
              <WishlistRow key={product.id} product={product} />
            ))}
          </ListSection>
        )}
      </QueryBoundary>
    </Screen>
  );
}
