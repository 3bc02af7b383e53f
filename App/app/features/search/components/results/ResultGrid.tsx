import {
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';

import PagedList, { type PagedQuery } from '@app/components/PagedList';
import GridSkeleton from '@app/features/catalog/components/GridSkeleton';
import ProductGridRow from '@app/features/catalog/components/ProductGridRow';
import { calculateProductGrid } from '@app/features/catalog/utils/grid';

import type { ResultPage } from '../../api';
import {
  buildResultRows,
  PARTIAL_MATCH_DIVIDER,
  type ResultRow,
} from '../../utils/resultRows';
import PartialMatchDivider from './PartialMatchDivider';

interface ResultGridProps {
  query: PagedQuery;
  pages: ResultPage[] | undefined;
  isStale: boolean;
  /** The list scrolls to its top when this changes. */
  resetKey: string;
  width: number;
  header: ReactElement;
  emptyState: ReactElement;
  contentStyle: StyleProp<ViewStyle>;
}

function getRowType(row: ResultRow): string {
  return row === PARTIAL_MATCH_DIVIDER ? row : 'products';
}

export default function ResultGrid({
  query,
  pages,
  isStale,
  resetKey,
  width,
  header,
  emptyState,
  contentStyle,
}: ResultGridProps): ReactElement {
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  const grid = calculateProductGrid(width);
  const { columnCount, cellWidth } = grid;
  const rows = useMemo(
    () => pages && buildResultRows(pages, columnCount),
    [pages, columnCount],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  const renderRow = useCallback<ListRenderItem<ResultRow>>(
    ({ item }) =>
      item === PARTIAL_MATCH_DIVIDER ? (
        <PartialMatchDivider />
      ) : (
        <ProductGridRow products={item} cardWidth={cellWidth} />
      ),
    [cellWidth],
  );

  return (
    <View
      collapsable={false}
      aria-busy={isStale}
      style={[styles.grid, isStale && styles.staleGrid]}
    >
      <PagedList
        ref={listRef}
        testID="results"
        maxWidth="wide"
        query={query}
        items={rows}
        renderItem={renderRow}
        getItemType={getRowType}
        header={header}
        skeleton={<GridSkeleton grid={grid} />}
        emptyState={emptyState}
        contentContainerStyle={contentStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  staleGrid: { opacity: 0.6 },
});
