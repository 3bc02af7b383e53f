import type { ReactElement } from 'react';

import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';
import ProductImage from '@app/components/ProductImage';
import { useGetProductQuery } from '@app/features/catalog';
import { useLocalize } from '@app/i18n';

export default function ReviewedProduct({
  productId,
}: {
  productId: string;
}): ReactElement | null {
  const localize = useLocalize();
  const product = useGetProductQuery(productId).currentData;
  if (!product) return null;

  return (
    <ListSection>
      <ListRow
        leading={<ProductImage url={product.images[0]} size={56} />}
        title={localize(product.name)}
      />
    </ListSection>
  );
}
