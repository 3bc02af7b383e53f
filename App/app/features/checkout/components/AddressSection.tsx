import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Address, formatMoney, formatPhone } from '@avdar/domain';

import ListSection from '@app/components/ListSection';
import RadioRow from '@app/components/RadioRow';
import SwitchRow from '@app/components/SwitchRow';
import { AddressFields, useFormatAddress } from '@app/features/addresses';
import { useGetDeliveryZonesQuery } from '@app/features/catalog';
import { useCurrentUser } from '@app/features/session';
import { useAppDispatch, useAppSelector } from '@app/redux';

import type { Checkout } from '../hooks/useCheckout';
import { NEW_ADDRESS_ID, selectionChanged, selectSelection } from '../slice';

function useDeliveryTerms(
  province: string | null | undefined,
): string | undefined {
  const { t } = useTranslation('checkout');
  const zone = useGetDeliveryZonesQuery().data?.find(
    candidate => candidate.province === province,
  );
  if (!zone) return undefined;
  return [
    zone.etaDays > 0
      ? t('address.eta', { count: zone.etaDays })
      : t('address.sameDay'),
    zone.fee > 0 &&
      zone.freeOver &&
      t('address.freeOver', { amount: formatMoney(zone.freeOver) }),
  ]
    .filter(Boolean)
    .join(' ');
}

export default function AddressSection({
  checkout,
  addresses,
}: {
  checkout: Checkout;
  addresses: Address[];
}): ReactElement {
  const { t } = useTranslation('checkout');
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const formatAddress = useFormatAddress();
  const { shouldSaveAddress } = useAppSelector(selectSelection);
  const { isNewAddress, request, savedAddressId } = checkout.destination;
  const deliveryTerms = useDeliveryTerms(request?.province);
  const hasSavedAddresses = addresses.length > 0;

  return (
    <>
      {hasSavedAddresses && (
        <ListSection
          title={t('address.title')}
          role="radiogroup"
          footnote={isNewAddress ? undefined : deliveryTerms}
        >
          {addresses.map(address => (
            <RadioRow
              key={address.id}
              title={address.label || formatAddress(address)}
              subtitle={[
                address.label && formatAddress(address),
                formatPhone(address.phone),
              ]
                .filter(Boolean)
                .join('\n')}
              isSelected={address.id === savedAddressId}
              onPress={() =>
                dispatch(selectionChanged({ addressId: address.id }))
              }
            />
          ))}
          <RadioRow
            title={t('address.new')}
            isSelected={isNewAddress}
            onPress={() =>
              dispatch(selectionChanged({ addressId: NEW_ADDRESS_ID }))
            }
          />
        </ListSection>
      )}
      {isNewAddress && (
        <ListSection
          title={t(hasSavedAddresses ? 'address.new' : 'address.title')}
          isPadded
          footnote={deliveryTerms}
        >
          <AddressFields control={checkout.form.control} name="address" />
        </ListSection>
      )}
      {isNewAddress && user && (
        <ListSection>
          <SwitchRow
            title={t('address.save')}
            isOn={shouldSaveAddress}
            onChange={isOn =>
              dispatch(selectionChanged({ shouldSaveAddress: isOn }))
            }
          />
        </ListSection>
      )}
    </>
  );
}
