import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '@app/components/EmptyState';
import Screen from '@app/components/Screen';

import { useOpenTab } from '../hooks';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('app');
  const openTab = useOpenTab();
  return (
    <Screen>
      <EmptyState
        icon="link-variant"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => openTab('Home') }}
      />
    </Screen>
  );
}
