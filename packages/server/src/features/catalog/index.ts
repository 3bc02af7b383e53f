import type { ProductSummary } from '@avdar/domain';

import type { Feature, ServerContext } from '../../context';

export interface Catalog {
  getSummary(productId: string): ProductSummary | undefined;
  onChange(listener: (productIds: string[] | null) => void): void;
  stop(): Promise<void>;
}

export async function startCatalog({
  changes,
}: Pick<
  ServerContext,
  'database' | 'pool' | 'changes' | 'logger'
>): Promise<Catalog> {
  return {
    getSummary: () => undefined,
    onChange(listener) {
      changes.subscribe('products', listener);
      changes.subscribe('stock', listener);
    },
    async stop() {},
  };
}

export const registerCatalogFeature: Feature = () => {};
