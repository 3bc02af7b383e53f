import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findPickupStoreIds,
  partitionLinesBySupply,
  WAREHOUSE_ID,
} from '@avdar/domain';

import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';
import Sheet from '@app/components/Sheet';

import { useCart } from '../hooks/useCart';
import { describeSupply } from '../utils/describeSupply';
import PickupStoreList from './PickupStoreList';

/** How the cart as a whole can be received. */
export default function FulfilmentSection(): ReactElement | null {
  const { t } = useTranslation('cart');
  const { lines } = useCart();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!lines.every(line => line.isStockKnown)) return null;

  const deliverableCount = partitionLinesBySupply(lines, WAREHOUSE_ID)
    .suppliedLines.length;
  const storeCount = findPickupStoreIds(lines).length;

  return (
    <>
      <ListSection footnote={t('fulfilment.feeNote')}>
        <ListRow
          icon="truck-outline"
          title={t('fulfilment.delivery')}
          subtitle={describeSupply(t, deliverableCount, lines.length)}
        />
        <ListRow
          icon="store-outline"
          title={t('fulfilment.pickup')}
          subtitle={
            storeCount > 0
              ? t('fulfilment.stores', { count: storeCount })
              : t('fulfilment.noStore')
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </ListSection>
      <Sheet
        title={t('fulfilment.pickup')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <PickupStoreList lines={lines} />
      </Sheet>
    </>
  );
}
