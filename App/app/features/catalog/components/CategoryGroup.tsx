import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Category, formatInteger } from '@avdar/domain';

import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';
import ProductImage from '@app/components/ProductImage';
import { useScreenLink } from '@app/hooks/useScreenLink';
import { useLocalize } from '@app/i18n';
import { SPACING } from '@app/theme';

import type { CategoryBranch, CategoryNode } from '../utils/categoryTree';

function CategoryRow({ category, depth }: CategoryNode): ReactElement {
  const localize = useLocalize();
  const link = useScreenLink('Category', { categoryId: category.id });
  return (
    <ListRow
      {...link}
      leading={
        <ProductImage
          url={category.image}
          size={40}
          style={{ marginLeft: depth * SPACING.xl }}
        />
      }
      title={localize(category.name)}
      value={formatInteger(category.productCount)}
      style={styles.row}
    />
  );
}

function AllProductsRow({ category }: { category: Category }): ReactElement {
  const { t } = useTranslation('common');
  const link = useScreenLink('Category', { categoryId: category.id });
  return (
    <ListRow
      {...link}
      variant="action"
      title={`${t('actions.seeAll')} (${formatInteger(category.productCount)})`}
    />
  );
}

export default function CategoryGroup({
  root,
  nodes,
}: CategoryBranch): ReactElement {
  const localize = useLocalize();
  return (
    <ListSection
      title={root ? localize(root.name) : undefined}
      titleSize="large"
    >
      {nodes.map(node => (
        <CategoryRow key={node.category.id} {...node} />
      ))}
      {root && <AllProductsRow category={root} />}
    </ListSection>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 6 } });
