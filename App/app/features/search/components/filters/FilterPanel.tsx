import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import Button from '@app/components/Button';
import SectionHeading from '@app/components/SectionHeading';
import { SPACING } from '@app/theme';

import { clearFilters, listFilters } from '../../utils/listingParams';
import FilterForm from './FilterForm';
import type { FilterProps } from './types';

export const FILTER_PANEL_WIDTH = 300;

/** Long enough that the first digits of a price do not empty the list. */
const TYPING_DELAY_MS = 700;

/** The side panel of a wide window, whose edits apply at once. */
function FilterPanel(props: FilterProps): ReactElement {
  const { params, onChange } = props;
  const { t } = useTranslation(['search', 'common']);
  return (
    <View
      role="complementary"
      aria-label={t('filters.title')}
      style={styles.panel}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <SectionHeading
          title={t('filters.title')}
          trailing={
            listFilters(params).length > 0 && (
              <Button
                variant="plain"
                size="small"
                label={t('common:actions.clear')}
                onPress={() => onChange(clearFilters(params))}
                style={styles.clearButton}
              />
            )
          }
        />
        <FilterForm {...props} typingDelayMs={TYPING_DELAY_MS} />
      </ScrollView>
    </View>
  );
}

export default memo(FilterPanel);

const styles = StyleSheet.create({
  panel: { width: FILTER_PANEL_WIDTH },
  content: { gap: SPACING.sm, paddingVertical: SPACING.lg },
  clearButton: { marginVertical: -6 },
});
