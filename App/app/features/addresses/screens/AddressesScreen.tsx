import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '@avdar/domain';

import Badge from '@app/components/Badge';
import Button from '@app/components/Button';
import EmptyState from '@app/components/EmptyState';
import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';
import QueryBoundary from '@app/components/QueryBoundary';
import Screen from '@app/components/Screen';
import Text from '@app/components/Text';
import { SignInGate } from '@app/features/account';
import { useAppNavigation } from '@app/navigation';

import { useGetAddressesQuery } from '../api';
import { useFormatAddress } from '../hooks/useFormatAddress';

export default function AddressesScreen(): ReactElement {
  return (
    <SignInGate icon="map-marker-outline">{() => <AddressList />}</SignInGate>
  );
}

function AddressList(): ReactElement {
  const { t } = useTranslation('addresses');
  const navigation = useAppNavigation();
  const formatAddress = useFormatAddress();
  const query = useGetAddressesQuery();
  const addAction = {
    label: t('add'),
    onPress: () => navigation.navigate('AddressForm'),
  };

  return (
    <Screen onRefresh={query.refetch}>
      <QueryBoundary
        query={query}
        isEmpty={addresses => addresses.length === 0}
        emptyState={
          <EmptyState
            icon="map-marker-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={addAction}
          />
        }
      >
        {addresses => (
          <>
            <ListSection>
              {addresses.map(address => (
                <ListRow
                  key={address.id}
                  icon="map-marker-outline"
                  title={address.label || formatAddress(address)}
                  subtitle={address.label && formatAddress(address)}
                  onPress={() =>
                    navigation.navigate('AddressForm', {
                      addressId: address.id,
                    })
                  }
                >
                  <Text variant="footnote" color="secondaryText">
                    {formatPhone(address.phone)}
                  </Text>
                  {address.isDefault && (
                    <Badge label={t('default')} tone="accent" />
                  )}
                </ListRow>
              ))}
            </ListSection>
            <Button {...addAction} variant="secondary" icon="plus" />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
