import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { chunk } from 'es-toolkit/array';

import Logo from '@app/components/Logo';
import SectionHeading from '@app/components/SectionHeading';
import SearchableScreen from '@app/features/search/components/SearchableScreen';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useContentFrame } from '@app/hooks/useContentFrame';

import { useGetCategoriesQuery, useGetPromotedProductsQuery } from '../api';
import FeaturedCategories from '../components/FeaturedCategories';
import GridSkeleton from '../components/GridSkeleton';
import FeedLink from '../components/home/FeedLink';
import HomeBanner from '../components/home/HomeBanner';
import ServiceList from '../components/home/ServiceList';
import SiteFooter from '../components/home/SiteFooter';
import ProductGridRow from '../components/ProductGridRow';
import { calculateProductGrid } from '../utils/grid';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation('catalog');
  const { isWide } = useBreakpoint();
  const grid = calculateProductGrid(useContentFrame('wide').contentWidth);
  const categoriesQuery = useGetCategoriesQuery();
  const promotedQuery = useGetPromotedProductsQuery();

  const promotedProducts = promotedQuery.data ?? [];
  const bannerProductCount = isWide ? Math.floor(grid.columnCount / 2) : 0;
  const rows = chunk(promotedProducts, grid.columnCount);

  return (
    <SearchableScreen
      leading={<Logo size={44} hasWordmark={false} />}
      onRefresh={() =>
        Promise.all([categoriesQuery.refetch(), promotedQuery.refetch()])
      }
    >
      <HomeBanner products={promotedProducts.slice(0, bannerProductCount)} />
      <FeaturedCategories />
      <FeedLink />
      {(promotedQuery.isLoading || rows.length > 0) && (
        <View>
          <SectionHeading title={t('home.promoted')} />
          {rows.length === 0 && <GridSkeleton grid={grid} />}
          {rows.map((products, rowIndex) => (
            <ProductGridRow
              key={rowIndex}
              products={products}
              cardWidth={grid.cellWidth}
            />
          ))}
        </View>
      )}
      <ServiceList />
      {isWide && <SiteFooter />}
    </SearchableScreen>
  );
}
