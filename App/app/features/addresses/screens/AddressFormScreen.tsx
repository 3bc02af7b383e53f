import { type ReactElement, useEffect, useState } from 'react';

import type { Address, User } from '@avdar/domain';

import { createApiError } from '@app/api';
import ErrorState from '@app/components/ErrorState';
import ListSkeleton from '@app/components/ListSkeleton';
import Screen from '@app/components/Screen';
import { SignInGate } from '@app/features/account';
import type { ScreenProps } from '@app/navigation';

import { useGetAddressesQuery } from '../api';
import AddressForm from '../components/AddressForm';

export default function AddressFormScreen({
  route,
}: ScreenProps<'AddressForm'>): ReactElement {
  const addressId = route.params?.addressId;
  return (
    <SignInGate icon="map-marker-outline">
      {user =>
        addressId ? (
          <SavedAddressForm user={user} addressId={addressId} />
        ) : (
          <AddressForm user={user} />
        )
      }
    </SignInGate>
  );
}

function SavedAddressForm({
  user,
  addressId,
}: {
  user: User;
  addressId: string;
}): ReactElement {
  const { data, error, isFetching, refetch } = useGetAddressesQuery();
  // A cached copy may lack another device's edit, which saving would overwrite.
  const [hasRefetched, setHasRefetched] = useState(false);
  useEffect(() => void refetch().then(() => setHasRefetched(true)), [refetch]);
  // Kept in state, so that the form outlives the refetch after a deletion.
  const [address, setAddress] = useState<Address>();
  const savedAddress = data?.find(({ id }) => id === addressId);
  if (savedAddress && !address && hasRefetched && !error)
    setAddress(savedAddress);

  if (address) return <AddressForm user={user} address={address} />;
  return (
    <Screen>
      {isFetching || !hasRefetched ? (
        <ListSkeleton />
      ) : (
        <ErrorState
          error={error ?? createApiError('NOT_FOUND')}
          onRetry={refetch}
        />
      )}
    </Screen>
  );
}
