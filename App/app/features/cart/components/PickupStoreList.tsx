import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type CartLine,
  partitionLinesBySupply,
  type Store,
} from '@avdar/domain';

import Badge from '@app/components/Badge';
import EmptyState from '@app/components/EmptyState';
import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';
import QueryBoundary from '@app/components/QueryBoundary';
import {
  selectRegion,
  sortStores,
  useGetStoresQuery,
} from '@app/features/catalog';
import { useLocalize } from '@app/i18n';
import { useAppSelector } from '@app/redux';
import { formatStoreDetails } from '@app/utils/formatStoreDetails';

import { describeSupply } from '../utils/describeSupply';

/** The stores that can supply any of `lines`, those with the most first. */
function rankStores(
  stores: Store[],
  lines: CartLine[],
): (Store & { suppliedCount: number })[] {
  return stores
    .map(store => ({
      ...store,
      suppliedCount: partitionLinesBySupply(lines, store.id).suppliedLines
        .length,
    }))
    .filter(store => store.suppliedCount > 0)
    .sort((left, right) => right.suppliedCount - left.suppliedCount);
}

export default function PickupStoreList({
  lines,
}: {
  lines: CartLine[];
}): ReactElement {
  const { t } = useTranslation('cart');
  const localize = useLocalize();
  const query = useGetStoresQuery();
  const region = useAppSelector(selectRegion);
  const stores = rankStores(sortStores(query.data ?? [], region), lines);

  return (
    <QueryBoundary
      query={query}
      isEmpty={() => stores.length === 0}
      emptyState={
        <EmptyState
          icon="store-outline"
          tone="neutral"
          title={t('fulfilment.nothingInStores')}
        />
      }
    >
      {() => (
        <ListSection footnote={t('fulfilment.partialNote')}>
          {stores.map(({ id, name, address, hours, suppliedCount }) => (
            <ListRow
              key={id}
              title={localize(name)}
              subtitle={formatStoreDetails({ address, hours }, localize)}
            >
              <Badge
                tone={suppliedCount === lines.length ? 'success' : 'warning'}
                label={describeSupply(t, suppliedCount, lines.length)}
              />
            </ListRow>
          ))}
        </ListSection>
      )}
    </QueryBoundary>
  );
}
