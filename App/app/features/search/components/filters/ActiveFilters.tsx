import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '@app/components/Chip';

import { useFilterLabel } from '../../hooks/useFilterLabel';
import { listFilters, toggleParam } from '../../utils/listingParams';
import type { FilterProps } from './types';

export default function ActiveFilters({
  params,
  onChange,
  facets,
}: FilterProps): ReactElement[] {
  const { t } = useTranslation('search');
  const getFilterLabel = useFilterLabel(facets);

  return listFilters(params).map(([name, value]) => {
    const label = getFilterLabel(name, value);
    return (
      <Chip
        key={`${name}=${value}`}
        isSelected
        label={label}
        aria-label={t('filters.remove', { label })}
        trailingIcon="close"
        onPress={() => onChange(toggleParam(params, name, value))}
      />
    );
  });
}
