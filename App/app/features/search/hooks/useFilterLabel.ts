import { useTranslation } from 'react-i18next';

import {
  type Facets,
  type FacetValue,
  formatMoney,
  type LocalizedText,
  SPEC_PARAM_PREFIXES,
} from '@avdar/domain';

import {
  useGetCategoriesQuery,
  useGetStoresQuery,
} from '@app/features/catalog/api';
import { useLocalize } from '@app/i18n';

import { splitParamName } from '../utils/listingParams';

/** Returns a function that describes one active filter, by its raw value if the catalog has no label for it. */
export function useFilterLabel(
  facets: Facets | undefined,
): (name: string, value: string) => string {
  const { t } = useTranslation('search');
  const localize = useLocalize();
  const { data: stores } = useGetStoresQuery();
  const { data: categories } = useGetCategoriesQuery();

  return (name, value) => {
    const formatText = (
      text: LocalizedText | undefined,
      fallback = value,
    ): string => (text ? localize(text) : fallback);
    const findLabel = (values?: FacetValue[]): string =>
      formatText(values?.find(candidate => candidate.value === value)?.label);

    const { kind, specKey } = splitParamName(name);
    const spec = facets?.specs.find(({ key }) => key === specKey);
    const specLabel = formatText(spec?.label, specKey);

    switch (kind) {
      case 'brand':
        return findLabel(facets?.brands);
      case 'category':
        return formatText(categories?.find(({ id }) => id === value)?.name);
      case 'storeId':
        return formatText(stores?.find(({ id }) => id === value)?.name);
      case 'inStock':
        return t('filters.inStock');
      case 'minPrice':
      case 'maxPrice':
        return t(kind === 'minPrice' ? 'filters.atLeast' : 'filters.atMost', {
          label: t('filters.price'),
          value: formatMoney(Number(value)),
        });
      case SPEC_PARAM_PREFIXES.values:
        return `${specLabel}: ${findLabel(spec?.values)}`;
      default:
        return t(
          kind === SPEC_PARAM_PREFIXES.min
            ? 'filters.atLeast'
            : 'filters.atMost',
          {
            label: specLabel,
            value: `${value} ${formatText(spec?.unit, '')}`.trim(),
          },
        );
    }
  };
}
