import type { ReactElement } from 'react';

import { SPEC_PARAM_PREFIXES, type SpecFacet } from '@avdar/domain';

import { useLocalize } from '@app/i18n';

import type { ListingControl } from '../../utils/listingParams';
import FacetOptions from './FacetOptions';
import FilterGroup from './FilterGroup';
import RangeFilter from './RangeFilter';

interface SpecFilterProps extends ListingControl {
  facet: SpecFacet;
  isProminent: boolean;
  typingDelayMs: number;
}

export default function SpecFilter({
  facet,
  isProminent,
  typingDelayMs,
  ...control
}: SpecFilterProps): ReactElement {
  const localize = useLocalize();
  const title = localize(facet.label);
  const { min, max, values } = SPEC_PARAM_PREFIXES;
  const isActive = [min, max, values].some(
    prefix => prefix + facet.key in control.params,
  );

  return (
    <FilterGroup title={title} isInitiallyExpanded={isProminent || isActive}>
      {facet.range && (
        <RangeFilter
          {...control}
          title={title}
          format="measure"
          unit={localize(facet.unit)}
          paramNames={{ min: min + facet.key, max: max + facet.key }}
          range={facet.range}
          typingDelayMs={typingDelayMs}
        />
      )}
      <FacetOptions
        {...control}
        paramName={values + facet.key}
        options={facet.values}
      />
    </FilterGroup>
  );
}
