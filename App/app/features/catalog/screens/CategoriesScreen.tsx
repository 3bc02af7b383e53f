import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ListSkeleton from '@app/components/ListSkeleton';
import QueryBoundary from '@app/components/QueryBoundary';
import Screen from '@app/components/Screen';
import Text from '@app/components/Text';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useContentFrame } from '@app/hooks/useContentFrame';
import { SPACING } from '@app/theme';

import { useGetCategoriesQuery } from '../api';
import CategoryGroup from '../components/CategoryGroup';
import EmptyCatalog from '../components/EmptyCatalog';
import {
  type CategoryBranch,
  listCategoryBranches,
} from '../utils/categoryTree';

const MIN_COLUMN_WIDTH = 360;

function BranchColumns({
  branches,
}: {
  branches: CategoryBranch[];
}): ReactElement {
  const { contentWidth } = useContentFrame('wide');
  const columnCount =
    Math.min(branches.length, Math.floor(contentWidth / MIN_COLUMN_WIDTH)) || 1;
  return (
    <View style={styles.columns}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {branches
            .filter((_branch, index) => index % columnCount === columnIndex)
            .map(branch => (
              <CategoryGroup key={branch.root?.id ?? ''} {...branch} />
            ))}
        </View>
      ))}
    </View>
  );
}

export default function CategoriesScreen(): ReactElement {
  const { t } = useTranslation('catalog');
  const { isWide } = useBreakpoint();
  const query = useGetCategoriesQuery();
  return (
    <Screen maxWidth="wide" onRefresh={query.refetch}>
      {isWide && (
        <Text variant="display" headingLevel={1}>
          {t('categories.title')}
        </Text>
      )}
      <QueryBoundary
        query={query}
        skeleton={<ListSkeleton rowCount={8} />}
        isEmpty={categories => categories.length === 0}
        emptyState={<EmptyCatalog />}
      >
        {categories => (
          <BranchColumns branches={listCategoryBranches(categories)} />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.xl },
  column: { flex: 1, gap: SPACING.xl },
});
