import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@app/api';
import EmptyState from '@app/components/EmptyState';
import ListSkeleton from '@app/components/ListSkeleton';
import QueryBoundary from '@app/components/QueryBoundary';
import Screen from '@app/components/Screen';
import Skeleton from '@app/components/Skeleton';
import { useWatchedProducts } from '@app/features/realtime';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useLocalize } from '@app/i18n';
import type { ScreenProps } from '@app/navigation';

import ProductDetails from '../components/product/ProductDetails';
import PurchaseBar from '../components/product/PurchaseBar';
import { useProduct } from '../hooks/useProduct';

export default function ProductScreen({
  navigation,
  route,
}: ScreenProps<'Product'>): ReactElement {
  const { productId } = route.params;
  const { t } = useTranslation('catalog');
  const { isWide } = useBreakpoint();
  const localize = useLocalize();
  const query = useProduct(productId);
  useWatchedProducts([productId]);

  const title = query.data && localize(query.data.name);
  const category = query.data?.categoryPath?.at(-1);
  const headerTitle = category ? localize(category.name) : '';
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title, headerTitle });
  }, [navigation, title, headerTitle]);

  if (getErrorCode(query.error) === 'NOT_FOUND') {
    return (
      <Screen>
        <EmptyState
          icon="package-variant"
          title={t('product.notFoundTitle')}
          message={t('product.notFoundMessage')}
          action={{
            label: t('home.browse'),
            onPress: () => navigation.replace('Categories'),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      key={productId}
      maxWidth="wide"
      footer={!isWide && query.data && <PurchaseBar product={query.data} />}
    >
      <QueryBoundary
        query={query}
        skeleton={
          <>
            <Skeleton height={300} />
            <ListSkeleton />
          </>
        }
      >
        {product => (
          <ProductDetails
            product={product}
            error={query.error}
            onRetry={query.refetch}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
