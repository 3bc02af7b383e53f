import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ProductSort, productSortSchema } from '@avdar/domain';

import Chip from '@app/components/Chip';
import ChipRow from '@app/components/ChipRow';
import PickerSheet from '@app/components/PickerSheet';
import { useBreakpoint } from '@app/hooks/useBreakpoint';

import {
  getParam,
  type ListingControl,
  setParam,
} from '../../utils/listingParams';

export default function SortControl({
  params,
  onChange,
}: ListingControl): ReactElement {
  const { t } = useTranslation('search');
  const { isWide } = useBreakpoint();
  const [isOpen, setIsOpen] = useState(false);
  const sort =
    productSortSchema.safeParse(getParam(params, 'sort')).data ?? 'relevance';
  const options = productSortSchema.options.map(value => ({
    value,
    label: t(`sort.${value}`),
  }));

  const selectSort = (value: ProductSort): void =>
    onChange(
      setParam(params, 'sort', value === 'relevance' ? undefined : value),
    );

  if (isWide) {
    return (
      <View role="radiogroup" aria-label={t('sort.title')}>
        <ChipRow>
          {options.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              aria-checked={value === sort}
              isSelected={value === sort}
              label={label}
              onPress={() => selectSort(value)}
            />
          ))}
        </ChipRow>
      </View>
    );
  }
  return (
    <>
      <Chip
        icon="swap-vertical"
        aria-label={`${t('sort.title')}: ${t(`sort.${sort}`)}`}
        label={t(sort === 'relevance' ? 'sort.title' : `sort.${sort}`)}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        title={t('sort.title')}
        isOpen={isOpen}
        options={options}
        value={sort}
        onSelect={selectSort}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
