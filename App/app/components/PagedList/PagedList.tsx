import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';

import Button from '@app/components/Button';
import ErrorState from '@app/components/ErrorState';
import ListSkeleton from '@app/components/ListSkeleton';
import Spinner from '@app/components/Spinner';
import StaleDataNotice from '@app/components/StaleDataNotice';
import { useContentFrame } from '@app/hooks/useContentFrame';
import { usePullToRefresh } from '@app/hooks/usePullToRefresh';
import { type ContentWidth, SPACING } from '@app/theme';

import { getCellOrderProps } from './cellOrder';
import ListActivity from './ListActivity';

/** The part of an RTK Query infinite query's result that paging needs. */
export interface PagedQuery {
  error?: unknown;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: (options?: { refetchCachedPages: boolean }) => unknown;
}

interface PagedListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'ListHeaderComponent'
> {
  query: PagedQuery;
  /** The items of all loaded pages; undefined until the first page arrives. */
  items: readonly Item[] | undefined;
  header?: ReactNode;
  emptyState: ReactElement;
  skeleton?: ReactElement;
  maxWidth?: ContentWidth;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** A virtualised list that loads pages as it scrolls. Its `Screen` needs `isScrollable={false}`. */
export default function PagedList<Item>({
  query,
  items,
  header,
  emptyState,
  skeleton = <ListSkeleton />,
  maxWidth = 'narrow',
  contentContainerStyle,
  ref,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation('common');
  const { gutter } = useContentFrame(maxWidth);
  // A pull starts at the top, and each further cached page would cost a round trip.
  const refreshProps = usePullToRefresh(() =>
    query.refetch({ refetchCachedPages: false }),
  );
  const hasFailed = Boolean(query.error) && !query.isFetching;
  const hasStaleItems = !!items && hasFailed && !query.isFetchNextPageError;
  const pendingState = hasFailed ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );

  // FlashList reports its end once, so a report during a refetch must wait for that to finish.
  const isPageDeferredRef = useRef(false);
  const loadNextPage = (): void => {
    isPageDeferredRef.current = query.isFetching;
    if (!query.isFetching && query.hasNextPage) query.fetchNextPage();
  };
  useEffect(() => {
    if (isPageDeferredRef.current) loadNextPage();
  });

  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;

  return (
    <ListActivity listRef={listRef}>
      <FlashList
        ref={listRef}
        data={items}
        contentInsetAdjustmentBehavior="automatic"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        ListHeaderComponent={
          <View style={hasStaleItems && styles.staleHeader}>
            {hasStaleItems && (
              <StaleDataNotice error={query.error} onRetry={query.refetch} />
            )}
            <View>{header}</View>
          </View>
        }
        ListEmptyComponent={items ? emptyState : pendingState}
        ListFooterComponent={
          query.hasNextPage ? (
            <View style={styles.footer}>
              {hasFailed ? (
                <Button
                  variant="secondary"
                  size="small"
                  icon="refresh"
                  label={t('actions.retry')}
                  onPress={loadNextPage}
                />
              ) : (
                <Spinner />
              )}
            </View>
          ) : null
        }
        {...getCellOrderProps(listRef)}
        {...refreshProps}
        {...listProps}
        contentContainerStyle={[
          styles.content,
          { paddingLeft: gutter, paddingRight: gutter },
          contentContainerStyle,
        ]}
      />
    </ListActivity>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.lg },
  staleHeader: { gap: SPACING.md },
  footer: { alignItems: 'center', justifyContent: 'center', height: 72 },
});
