import type { ReactElement } from 'react';

import Chip from '@app/components/Chip';
import ChipRow from '@app/components/ChipRow';
import { useLocalize } from '@app/i18n';

import { setParam } from '../../utils/listingParams';
import type { FilterProps } from '../filters/types';

const MAX_CHIP_COUNT = 5;

/** Narrows a search to one product type, since sorting by price would put its accessories first. */
export default function CategoryChips({
  params,
  onChange,
  facets,
}: FilterProps): ReactElement | null {
  const localize = useLocalize();
  const categories = facets?.categories.slice(0, MAX_CHIP_COUNT) ?? [];
  if (categories.length < 2 || 'category' in params) return null;
  return (
    <ChipRow>
      {categories.map(({ value, label, count }) => (
        <Chip
          key={value}
          label={`${localize(label)} · ${count}`}
          onPress={() => onChange(setParam(params, 'category', value))}
        />
      ))}
    </ChipRow>
  );
}
