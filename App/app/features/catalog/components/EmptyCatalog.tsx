import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '@app/components/EmptyState';

export default function EmptyCatalog(): ReactElement {
  const { t } = useTranslation('catalog');
  return (
    <EmptyState
      icon="storefront-outline"
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
    />
  );
}
