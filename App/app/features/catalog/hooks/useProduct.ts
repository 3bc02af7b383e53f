import type { Product, ProductSummary } from '@avdar/domain';

import { useAppSelector } from '@app/redux';

import { useGetProductQuery } from '../api';
import { selectOpenedProduct } from '../slice';

/** A product whose details may not have arrived yet. */
export type PartialProduct = ProductSummary & Partial<Product>;

interface ProductResult {
  data?: PartialProduct;
  error?: unknown;
  refetch: () => unknown;
}

export function useProduct(productId: string): ProductResult {
  const { currentData, error, refetch } = useGetProductQuery(productId, {
    refetchOnMountOrArgChange: true,
  });
  const summary = useAppSelector(state =>
    selectOpenedProduct(state, productId),
  );
  return { data: currentData ?? summary, error, refetch };
}
