import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ListSection from '@app/components/ListSection';
import SwitchRow from '@app/components/SwitchRow';
import { selectRegion, useGetStoresQuery } from '@app/features/catalog';
import { sortStores } from '@app/features/catalog/utils/storeStock';
import { useAppSelector } from '@app/redux';

import { toggleParam } from '../../utils/listingParams';
import FacetOptions from './FacetOptions';
import FilterGroup from './FilterGroup';
import RangeFilter from './RangeFilter';
import SpecFilter from './SpecFilter';
import type { FilterProps } from './types';

const PROMINENT_SPEC_COUNT = 2;

interface FilterFormProps extends FilterProps {
  /** How long after the last keystroke a typed bound takes effect. */
  typingDelayMs: number;
}

export default function FilterForm({
  facets,
  categoryId,
  typingDelayMs,
  ...control
}: FilterFormProps): ReactElement {
  const { params, onChange } = control;
  const { t } = useTranslation('search');
  const region = useAppSelector(selectRegion);
  const { data: stores = [] } = useGetStoresQuery();
  const { brands = [], categories = [], specs = [], price } = facets ?? {};

  return (
    <ListSection>
      <SwitchRow
        title={t('filters.inStock')}
        isOn={'inStock' in params}
        onChange={() => onChange(toggleParam(params, 'inStock', 'true'))}
      />
      <FilterGroup title={t('filters.price')}>
        <RangeFilter
          {...control}
          title={t('filters.price')}
          format="price"
          unit="₮"
          paramNames={{ min: 'minPrice', max: 'maxPrice' }}
          range={price}
          typingDelayMs={typingDelayMs}
        />
      </FilterGroup>
      {brands.length > 0 && (
        <FilterGroup title={t('filters.brand')}>
          <FacetOptions {...control} paramName="brand" options={brands} />
        </FilterGroup>
      )}
      {!categoryId && (categories.length > 1 || 'category' in params) && (
        <FilterGroup title={t('filters.category')}>
          <FacetOptions
            {...control}
            role="radio"
            paramName="category"
            options={categories}
          />
        </FilterGroup>
      )}
      {specs.map((facet, index) => (
        <SpecFilter
          key={facet.key}
          {...control}
          facet={facet}
          isProminent={index < PROMINENT_SPEC_COUNT}
          typingDelayMs={typingDelayMs}
        />
      ))}
      {stores.length > 0 && (
        <FilterGroup
          title={t('filters.store')}
          isInitiallyExpanded={'storeId' in params}
        >
          <FacetOptions
            {...control}
            role="radio"
            paramName="storeId"
            options={sortStores(stores, region).map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
          />
        </FilterGroup>
      )}
    </ListSection>
  );
}
