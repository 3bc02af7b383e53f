import { useEffect } from 'react';

import {
  type Address,
  type CartLine,
  type QuoteRequest,
  WAREHOUSE_ID,
} from '@avdar/domain';

import { useGetAddressesQuery } from '@app/features/addresses';
import { selectRegion, useGetStoresQuery } from '@app/features/catalog';
import { useCurrentUser } from '@app/features/session';
import { useAppDispatch, useAppSelector } from '@app/redux';

import { NEW_ADDRESS_ID, selectionChanged, selectSelection } from '../slice';
import { listStoreOptions, type StoreOption } from '../utils/listStoreOptions';

interface OptionsQuery<Option> {
  data: Option[] | undefined;
  error?: unknown;
  refetch(): unknown;
}

export interface Destination {
  /** The destination's part of a quote request; null until there is one. */
  request: Pick<
    QuoteRequest,
    'fulfilment' | 'storeId' | 'address' | 'province'
  > | null;
  /** The stock location that supplies the order. */
  locationId: string | null;
  savedAddressId?: string;
  isNewAddress: boolean;
  addresses: OptionsQuery<Address>;
  stores: OptionsQuery<StoreOption>;
}

function findSelectedAddress(
  addresses: Address[],
  addressId: string | null,
): Address | undefined {
  if (addressId === NEW_ADDRESS_ID) return undefined;
  return (
    addresses.find(({ id }) => id === addressId) ??
    addresses.find(({ isDefault }) => isDefault)
  );
}

/** Resolves the buyer's selection against their saved addresses and the open stores. */
export function useDestination(
  lines: CartLine[],
  typedProvince: string,
): Destination {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const region = useAppSelector(selectRegion);
  const { fulfilment, storeId, addressId } = useAppSelector(selectSelection);
  const addressesQuery = useGetAddressesQuery(undefined, { skip: !user });
  const storesQuery = useGetStoresQuery();

  const addresses = user ? addressesQuery.currentData : [];
  const storeOptions =
    storesQuery.data &&
    listStoreOptions(storesQuery.data, lines, { region, selectedId: storeId });
  const optionQueries = {
    addresses: { ...addressesQuery, data: addresses },
    stores: { ...storesQuery, data: storeOptions },
  };

  // Stored rather than derived, so that a stock change never moves the order to another store.
  const suggestedStoreId = storeOptions?.find(
    ({ store }) => store.province === region,
  )?.store.id;
  useEffect(() => {
    if (fulfilment === 'pickup' && !storeId && suggestedStoreId)
      dispatch(selectionChanged({ storeId: suggestedStoreId }));
  }, [dispatch, fulfilment, storeId, suggestedStoreId]);

  if (fulfilment === 'pickup') {
    const isOpen = storeOptions?.some(({ store }) => store.id === storeId);
    return {
      ...optionQueries,
      request: isOpen ? { fulfilment, storeId } : null,
      locationId: isOpen ? storeId : null,
      isNewAddress: false,
    };
  }

  const address = addresses && findSelectedAddress(addresses, addressId);
  return {
    ...optionQueries,
    request: addresses
      ? {
          fulfilment,
          // Not its id, because another device may have edited or deleted the address on screen.
          address,
          province: address?.province ?? typedProvince,
        }
      : null,
    locationId: WAREHOUSE_ID,
    savedAddressId: address?.id,
    isNewAddress: !!addresses && !address,
  };
}
