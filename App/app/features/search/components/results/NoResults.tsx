import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '@app/components/EmptyState';
import { useAppNavigation } from '@app/navigation';

import {
  clearFilters,
  listFilters,
  type ListingControl,
} from '../../utils/listingParams';

export default function NoResults({
  params,
  onChange,
}: ListingControl): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useAppNavigation();
  const isFiltered = listFilters(params).length > 0;
  return (
    <EmptyState
      icon="magnify"
      title={t('empty.title')}
      message={t(isFiltered ? 'empty.filtered' : 'empty.unfiltered')}
      action={
        isFiltered
          ? {
              label: t('filters.clear'),
              onPress: () => onChange(clearFilters(params)),
            }
          : {
              label: t('empty.browse'),
              onPress: () => navigation.navigate('Categories'),
            }
      }
    />
  );
}
