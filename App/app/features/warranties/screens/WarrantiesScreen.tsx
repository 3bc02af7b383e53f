import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '@app/components/EmptyState';
import PagedList from '@app/components/PagedList';
import Screen from '@app/components/Screen';
import { SignInGate } from '@app/features/account';

import { useGetWarrantiesInfiniteQuery } from '../api';
import WarrantyCard from '../components/WarrantyCard';

export default function WarrantiesScreen(): ReactElement {
  return (
    <SignInGate icon="shield-check-outline">
      {() => <WarrantyList />}
    </SignInGate>
  );
}

function WarrantyList(): ReactElement {
  const { t } = useTranslation('warranties');
  const query = useGetWarrantiesInfiniteQuery();
  return (
    <Screen isScrollable={false}>
      <PagedList
        query={query}
        items={query.data?.pages.flatMap(page => page.items)}
        keyExtractor={warranty => warranty.id}
        renderItem={({ item }) => <WarrantyCard warranty={item} />}
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}
