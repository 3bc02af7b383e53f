import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { chunk } from 'es-toolkit/array';

import Button from '@app/components/Button';
import QueryBoundary from '@app/components/QueryBoundary';
import SectionHeading from '@app/components/SectionHeading';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useContentFrame } from '@app/hooks/useContentFrame';
import { useScreenLink } from '@app/hooks/useScreenLink';
import { SPACING } from '@app/theme';

import { useGetCategoriesQuery } from '../api';
import { pickFeaturedCategories } from '../utils/categoryTree';
import { calculateGrid } from '../utils/grid';
import CategoryTile from './CategoryTile';
import EmptyCatalog from './EmptyCatalog';
import GridRow from './GridRow';
import GridSkeleton from './GridSkeleton';

const MIN_TILE_COUNT = 8;

export default function FeaturedCategories(): ReactElement {
  const { t } = useTranslation(['catalog', 'common']);
  const query = useGetCategoriesQuery();
  const allCategoriesLink = useScreenLink('Categories');
  const { isWide } = useBreakpoint();
  const grid = calculateGrid(
    useContentFrame('wide').contentWidth,
    isWide ? 170 : 88,
  );
  const tileCount =
    Math.ceil(MIN_TILE_COUNT / grid.columnCount) * grid.columnCount;

  return (
    <View>
      <SectionHeading
        title={t('categories.title')}
        trailing={
          <Button
            {...allCategoriesLink}
            variant="plain"
            size="small"
            label={t('common:actions.seeAll')}
            style={styles.link}
          />
        }
      />
      <QueryBoundary
        query={query}
        skeleton={<GridSkeleton grid={grid} captionHeight={0} />}
        isEmpty={categories => categories.length === 0}
        emptyState={<EmptyCatalog />}
      >
        {categories =>
          chunk(
            pickFeaturedCategories(categories, tileCount),
            grid.columnCount,
          ).map((row, rowIndex) => (
            <GridRow key={rowIndex}>
              {row.map(category => (
                <CategoryTile
                  key={category.id}
                  category={category}
                  width={grid.cellWidth}
                />
              ))}
            </GridRow>
          ))
        }
      </QueryBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -6, marginRight: -SPACING.md },
});
