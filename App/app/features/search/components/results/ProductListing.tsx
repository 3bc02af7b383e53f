import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ChipRow from '@app/components/ChipRow';
import Text from '@app/components/Text';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useContentFrame } from '@app/hooks/useContentFrame';
import { SPACING } from '@app/theme';

import { useListProductsInfiniteQuery } from '../../api';
import {
  listFilters,
  type ListingControl,
  scopeToCategory,
} from '../../utils/listingParams';
import ActiveFilters from '../filters/ActiveFilters';
import FilterButton from '../filters/FilterButton';
import FilterPanel, { FILTER_PANEL_WIDTH } from '../filters/FilterPanel';
import CategoryChips from './CategoryChips';
import NoResults from './NoResults';
import QueryNotices from './QueryNotices';
import ResultCount from './ResultCount';
import ResultGrid from './ResultGrid';
import SortControl from './SortControl';

interface ProductListingProps extends ListingControl {
  title: string;
  /** Limits the list to a category, without showing that as a filter. */
  categoryId?: string;
  breadcrumbs?: ReactNode;
  subcategories?: ReactNode;
}

/** The results of a search or a category, with their filters and order. */
export default function ProductListing({
  title,
  categoryId,
  breadcrumbs,
  subcategories,
  ...control
}: ProductListingProps): ReactElement {
  const { isWide } = useBreakpoint();
  const { contentWidth, gutter } = useContentFrame('wide');

  const query = useListProductsInfiniteQuery(
    scopeToCategory(control.params, categoryId),
  );

  // The previous results stay, dimmed, while those of a changed filter load.
  const pages = (query.currentData ?? (query.isError ? undefined : query.data))
    ?.pages;
  const firstPage = pages?.[0];
  const filterProps = {
    ...control,
    categoryId,
    facets: query.data?.pages[0]?.facets,
  };

  const header = (
    <View style={styles.header}>
      {isWide && breadcrumbs}
      {isWide && (
        <Text variant="display" headingLevel={1} numberOfLines={2}>
          {title}
        </Text>
      )}
      {categoryId ? subcategories : <CategoryChips {...filterProps} />}
      {firstPage && <QueryNotices page={firstPage} />}
      {firstPage?.totalCount !== 0 && (
        <View style={styles.summary}>
          <ResultCount page={firstPage} />
          {isWide && <SortControl {...control} />}
        </View>
      )}
      {isWide && listFilters(control.params).length > 0 && (
        <ChipRow>
          <ActiveFilters {...filterProps} />
        </ChipRow>
      )}
    </View>
  );

  return (
    <View
      style={[
        styles.listing,
        isWide && [styles.wideListing, { paddingLeft: gutter }],
      ]}
    >
      {isWide ? (
        <FilterPanel {...filterProps} />
      ) : (
        <View style={[styles.toolbar, { paddingHorizontal: gutter }]}>
          <ChipRow>
            <FilterButton {...filterProps} />
            <SortControl {...control} />
            <ActiveFilters {...filterProps} />
          </ChipRow>
        </View>
      )}
      <ResultGrid
        query={query}
        pages={pages}
        isStale={!!pages && !query.currentData}
        resetKey={JSON.stringify(control.params)}
        width={
          isWide ? contentWidth - FILTER_PANEL_WIDTH - SPACING.xl : contentWidth
        }
        header={header}
        emptyState={<NoResults {...control} />}
        contentStyle={isWide ? styles.wideContent : styles.narrowContent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  listing: { flex: 1 },
  wideListing: { flexDirection: 'row' },
  toolbar: { paddingVertical: SPACING.xs },
  header: { gap: SPACING.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  wideContent: { paddingLeft: SPACING.xl },
  narrowContent: { paddingTop: 0 },
});
