import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@avdar/domain';

import EmptyState from '@app/components/EmptyState';
import PagedList from '@app/components/PagedList';
import Screen from '@app/components/Screen';
import { SignInGate } from '@app/features/account';

import { useGetPointsInfiniteQuery } from '../api';
import BalanceCard from '../components/BalanceCard';
import PointsEntryRow from '../components/PointsEntryRow';

export default function PointsScreen(): ReactElement {
  return (
    <SignInGate icon="star-circle-outline">
      {user => <PointsHistory user={user} />}
    </SignInGate>
  );
}

function PointsHistory({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('points');
  const query = useGetPointsInfiniteQuery();
  const entries = query.data?.pages.flatMap(page => page.items);

  return (
    <Screen isScrollable={false}>
      <PagedList
        query={query}
        items={entries}
        keyExtractor={entry => entry.id}
        header={
          <BalanceCard
            balance={query.data?.pages[0]?.balance ?? user.pointsBalance}
          />
        }
        renderItem={({ item, index }) => (
          <PointsEntryRow
            entry={item}
            isFirst={index === 0}
            isLast={index + 1 === entries?.length}
          />
        )}
        emptyState={
          <EmptyState
            icon="history"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}
