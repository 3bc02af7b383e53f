import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatInteger, type LocalizedText } from '@avdar/domain';

import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useLocalize } from '@app/i18n';
import { MIN_TARGET_SIZE, SPACING } from '@app/theme';

import { type ListingControl, toggleParam } from '../../utils/listingParams';

const COLLAPSED_OPTION_COUNT = 8;

const INDICATORS = {
  checkbox: {
    selected: 'checkbox-marked',
    unselected: 'checkbox-blank-outline',
  },
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
} as const;

interface FacetOptionsProps extends ListingControl {
  paramName: string;
  options: { value: string; label: LocalizedText; count?: number }[];
  role?: keyof typeof INDICATORS;
}

export default function FacetOptions({
  params,
  onChange,
  paramName,
  options,
  role = 'checkbox',
}: FacetOptionsProps): ReactElement {
  const { t } = useTranslation('search');
  const localize = useLocalize();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedValues = params[paramName] ?? [];
  const showsAll = isExpanded || options.length <= COLLAPSED_OPTION_COUNT + 1;
  const visibleOptions = options.filter(
    ({ value }, index) =>
      showsAll ||
      index < COLLAPSED_OPTION_COUNT ||
      selectedValues.includes(value),
  );

  return (
    <>
      {visibleOptions.map(({ value, label, count }) => {
        const isSelected = selectedValues.includes(value);
        return (
          <Touchable
            key={value}
            role={role}
            aria-checked={isSelected}
            activeColor="fill"
            onPress={() => onChange(toggleParam(params, paramName, value))}
            style={styles.row}
          >
            <Icon
              name={INDICATORS[role][isSelected ? 'selected' : 'unselected']}
              color={isSelected ? 'accentText' : 'outline'}
            />
            <Text variant="callout" style={styles.label}>
              {localize(label)}
            </Text>
            {count !== undefined && (
              <Text variant="footnote" color="secondaryText">
                {formatInteger(count)}
              </Text>
            )}
          </Touchable>
        );
      })}
      {visibleOptions.length < options.length && (
        <Touchable
          activeColor="fill"
          onPress={() => setIsExpanded(true)}
          style={styles.row}
        >
          <Text variant="callout" weight="medium" color="accentText">
            {t('filters.showAll', { total: options.length })}
          </Text>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
  },
  label: { flex: 1 },
});
