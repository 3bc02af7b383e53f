import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '@app/components/Screen';
import { useGetCategoriesQuery } from '@app/features/catalog/api';
import Breadcrumbs from '@app/features/catalog/components/Breadcrumbs';
import SubcategoryStrip from '@app/features/catalog/components/SubcategoryStrip';
import {
  getCategoryPath,
  listChildCategories,
} from '@app/features/catalog/utils/categoryTree';
import { useLocalize } from '@app/i18n';
import type { ScreenProps } from '@app/navigation';
import NotFoundScreen from '@app/navigation/components/NotFoundScreen';

import ProductListing from '../components/results/ProductListing';
import { omitSpecFilters, parseRouteParams } from '../utils/listingParams';

export default function CategoryScreen({
  navigation,
  route,
}: ScreenProps<'Category'>): ReactElement {
  const { categoryId } = route.params;
  const { t } = useTranslation('search');
  const localize = useLocalize();
  const {
    data: categories = [],
    isSuccess,
    isFetching,
  } = useGetCategoriesQuery();
  const path = getCategoryPath(categories, categoryId);
  const category = path.at(-1);
  const title = category ? localize(category.name) : t('filters.category');

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (!category && isSuccess && !isFetching) return <NotFoundScreen />;
  const params = parseRouteParams({ ...route.params, category: undefined });
  return (
    <Screen isScrollable={false}>
      <ProductListing
        key={categoryId}
        title={title}
        categoryId={categoryId}
        breadcrumbs={<Breadcrumbs path={path.slice(0, -1)} />}
        subcategories={
          <SubcategoryStrip
            categories={listChildCategories(categories, categoryId)}
            params={omitSpecFilters(params)}
          />
        }
        params={params}
        onChange={params => navigation.replaceParams({ ...params, categoryId })}
      />
    </Screen>
  );
}
