import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import QueryBoundary from '@app/components/QueryBoundary';
import SegmentedControl from '@app/components/SegmentedControl';
import { useAppDispatch, useAppSelector } from '@app/redux';

import type { Checkout } from '../hooks/useCheckout';
import { selectionChanged, selectSelection } from '../slice';
import AddressSection from './AddressSection';
import ShortageNotice from './ShortageNotice';
import StoreSection from './StoreSection';

export default function DestinationSection({
  checkout,
}: {
  checkout: Checkout;
}): ReactElement {
  const { t } = useTranslation(['checkout', 'orders']);
  const dispatch = useAppDispatch();
  const { fulfilment } = useAppSelector(selectSelection);
  const { cart, destination, lineSelection } = checkout;

  return (
    <>
      <SegmentedControl
        label={t('method')}
        options={[
          {
            value: 'delivery',
            label: t('orders:methods.delivery'),
            icon: 'truck-delivery-outline',
          },
          {
            value: 'pickup',
            label: t('orders:methods.pickup'),
            icon: 'storefront-outline',
          },
        ]}
        value={fulfilment}
        onChange={value => dispatch(selectionChanged({ fulfilment: value }))}
      />
      {fulfilment === 'pickup' && (
        <QueryBoundary query={destination.stores}>
          {options => (
            <StoreSection options={options} lineCount={cart.lines.length} />
          )}
        </QueryBoundary>
      )}
      <ShortageNotice lineSelection={lineSelection} />
      {fulfilment === 'delivery' && (
        <QueryBoundary query={destination.addresses}>
          {addresses => (
            <AddressSection checkout={checkout} addresses={addresses} />
          )}
        </QueryBoundary>
      )}
    </>
  );
}
