import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatInteger, type NumberRange } from '@avdar/domain';

import { SPACING } from '@app/theme';

import {
  getParam,
  type ListingControl,
  parseMeasure,
  parsePrice,
  setParam,
} from '../../utils/listingParams';
import BoundInput from './BoundInput';

const NUMBER_FORMATS = {
  price: {
    inputMode: 'numeric',
    parseValue: parsePrice,
    formatValue: formatInteger,
  },
  measure: {
    inputMode: 'decimal',
    parseValue: parseMeasure,
    formatValue: String,
  },
} as const;

interface RangeFilterProps extends ListingControl {
  title: string;
  format: keyof typeof NUMBER_FORMATS;
  unit: string;
  paramNames: Record<keyof NumberRange, string>;
  /** The extent of the current results, shown as placeholders. */
  range: NumberRange | null | undefined;
  typingDelayMs: number;
}

export default function RangeFilter({
  params,
  onChange,
  title,
  format,
  unit,
  paramNames,
  range,
  typingDelayMs,
}: RangeFilterProps): ReactElement {
  const { t } = useTranslation('search');
  const numberFormat = NUMBER_FORMATS[format];
  const isInverted =
    Number(getParam(params, paramNames.min)) >
    Number(getParam(params, paramNames.max));

  return (
    <View style={styles.row}>
      {(['min', 'max'] as const).map(bound => (
        <View key={bound} style={styles.field}>
          <BoundInput
            {...numberFormat}
            label={[t(`filters.${bound}`), unit].filter(Boolean).join(', ')}
            aria-label={`${title}: ${t(`filters.${bound}`)}`}
            placeholder={
              range ? numberFormat.formatValue(range[bound]) : undefined
            }
            value={getParam(params, paramNames[bound])}
            error={
              bound === 'max' && isInverted
                ? t('filters.invertedRange')
                : undefined
            }
            typingDelayMs={typingDelayMs}
            onChange={value =>
              onChange(setParam(params, paramNames[bound], value))
            }
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  field: { flex: 1 },
});
