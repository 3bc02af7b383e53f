import type { ReactElement } from 'react';

import type { ProductSummary } from '@avdar/domain';

import GridRow from './GridRow';
import ProductCard from './ProductCard';

interface ProductGridRowProps {
  products: ProductSummary[];
  cardWidth: number;
}

export default function ProductGridRow({
  products,
  cardWidth,
}: ProductGridRowProps): ReactElement {
  return (
    <GridRow testID="product-grid-row">
      {/* Keyed by column, so that a recycled row reuses its cards. */}
      {products.map((product, columnIndex) => (
        <ProductCard key={columnIndex} product={product} width={cardWidth} />
      ))}
    </GridRow>
  );
}
