import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StockLevel, Store } from '@avdar/domain';

import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';
import { useLocalize } from '@app/i18n';
import { useAppSelector } from '@app/redux';
import { formatStoreDetails } from '@app/utils/formatStoreDetails';

import { selectRegion } from '../../slice';
import { getStockQty, sortStores } from '../../utils/storeStock';
import QuantityBadge from './QuantityBadge';

const COLLAPSED_STORE_COUNT = 3;

interface StoreSectionProps {
  stores: Store[];
  stock: StockLevel[];
}

export default function StoreSection({
  stores,
  stock,
}: StoreSectionProps): ReactElement {
  const { t } = useTranslation('catalog');
  const localize = useLocalize();
  const region = useAppSelector(selectRegion);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleStores = sortStores(stores, region, stock).slice(
    0,
    isExpanded ? undefined : COLLAPSED_STORE_COUNT,
  );

  return (
    <ListSection title={t('stock.title')} titleSize="large">
      {visibleStores.map(store => (
        <ListRow
          key={store.id}
          testID="store-stock"
          icon="store-outline"
          title={localize(store.name)}
          subtitle={formatStoreDetails(store, localize)}
        >
          <QuantityBadge qty={getStockQty(stock, store.id)} />
        </ListRow>
      ))}
      {visibleStores.length < stores.length && (
        <ListRow
          variant="action"
          icon="chevron-down"
          title={t('stock.showAll', { total: stores.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListSection>
  );
}
