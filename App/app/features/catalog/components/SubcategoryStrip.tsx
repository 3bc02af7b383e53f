import type { ReactElement } from 'react';

import type { Category } from '@avdar/domain';

import Chip from '@app/components/Chip';
import ChipRow from '@app/components/ChipRow';
import ProductImage from '@app/components/ProductImage';
import { useScreenLink } from '@app/hooks/useScreenLink';
import { useLocalize } from '@app/i18n';

function SubcategoryChip({ category }: { category: Category }): ReactElement {
  const localize = useLocalize();
  const link = useScreenLink('Category', { categoryId: category.id });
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
}: {
  categories: Category[];
}): ReactElement | null {
  if (categories.length === 0) return null;
  return (
    <ChipRow>
      {categories.map(category => (
        <SubcategoryChip key={category.id} category={category} />
      ))}
    </ChipRow>
  );
}
