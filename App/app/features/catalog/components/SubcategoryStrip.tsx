import type { ReactElement } from 'react';

import type { Category } from '@avdar/domain';

import Chip from '@app/components/Chip';
import ChipRow from '@app/components/ChipRow';
import ProductImage from '@app/components/ProductImage';
import { useScreenLink } from '@app/hooks/useScreenLink';
import { useLocalize } from '@app/i18n';
import type { ListingRouteParams } from '@app/navigation';

function SubcategoryChip({
  category,
  params,
}: {
  category: Category;
  params: ListingRouteParams;
}): ReactElement {
  const localize = useLocalize();
  const link = useScreenLink('Category', {
    ...params,
    categoryId: category.id,
  });
  return (
    <Chip
      {...link}
      label={localize(category.name)}
      leading={
        category.image && <ProductImage url={category.image} size={28} />
      }
    />
  );
}

export default function SubcategoryStrip({
  categories,
  params,
}: {
  categories: Category[];
  /** The filters and order that a subcategory opens with. */
  params: ListingRouteParams;
}): ReactElement | null {
  if (categories.length === 0) return null;
  return (
    <ChipRow>
      {categories.map(category => (
        <SubcategoryChip
          key={category.id}
          category={category}
          params={params}
        />
      ))}
    </ChipRow>
  );
}
