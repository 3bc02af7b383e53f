import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ProductSummary, WAREHOUSE_ID } from '@avdar/domain';

import StaleDataNotice from '@app/components/StaleDataNotice';

import {
  useGetDeliveryZonesQuery,
  useGetProductStockQuery,
  useGetStoresQuery,
} from '../../api';
import { getStockQty } from '../../utils/storeStock';
import DeliverySection from './DeliverySection';
import PendingSection from './PendingSection';
import StoreSection from './StoreSection';

export default function ProductAvailability({
  product,
}: {
  product: ProductSummary;
}): ReactElement {
  const { t } = useTranslation('catalog');
  const queries = [
    useGetProductStockQuery(product.id, { refetchOnMountOrArgChange: true }),
    useGetStoresQuery(),
    useGetDeliveryZonesQuery(),
  ] as const;
  const [{ currentData: stock }, { data: stores }, { data: zones }] = queries;

  const errorProps = {
    error: queries.find(query => query.error)?.error,
    onRetry: () => queries.forEach(query => query.refetch()),
  };

  if (!stock || !stores || !zones)
    return <PendingSection title={t('stock.title')} {...errorProps} />;
  return (
    <>
      <StaleDataNotice {...errorProps} />
      <DeliverySection
        zones={zones}
        price={product.price}
        warehouseQty={getStockQty(stock, WAREHOUSE_ID)}
      />
      {stores.length > 0 && <StoreSection stores={stores} stock={stock} />}
    </>
  );
}
