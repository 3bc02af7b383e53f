import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@app/components/Button';
import Chip from '@app/components/Chip';
import Sheet from '@app/components/Sheet';
import { useFormatItemCount } from '@app/features/catalog/hooks/useFormatItemCount';
import { useDebounce } from '@app/hooks/useDebounce';
import { SPACING } from '@app/theme';

import { useGetFacetsQuery } from '../../api';
import {
  clearFilters,
  listFilters,
  scopeToCategory,
} from '../../utils/listingParams';
import FilterForm from './FilterForm';
import type { FilterProps } from './types';

const COUNT_DELAY_MS = 150;

/** Opens the filter sheet, whose edits are a draft with live counts until they are applied. */
export default function FilterButton({
  params,
  onChange,
  facets,
  categoryId,
}: FilterProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const formatItemCount = useFormatItemCount();
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(params);
  const settledDraft = useDebounce(draft, COUNT_DELAY_MS);
  const { data: preview, currentData } = useGetFacetsQuery(
    scopeToCategory(settledDraft, categoryId),
    { skip: !isOpen },
  );
  const filterCount = listFilters(params).length;

  const openSheet = (): void => {
    setDraft(params);
    setIsOpen(true);
  };

  const applyDraft = (): void => {
    setIsOpen(false);
    onChange(draft);
  };

  return (
    <>
      <Chip
        icon="tune-variant"
        label={
          filterCount > 0
            ? `${t('filters.title')} · ${filterCount}`
            : t('filters.title')
        }
        onPress={openSheet}
      />
      <Sheet
        isFullHeight
        title={t('filters.title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <View style={styles.buttons}>
            <Button
              variant="neutral"
              label={t('common:actions.clear')}
              onPress={() => setDraft(clearFilters(draft))}
            />
            <Button
              label={
                currentData
                  ? t('filters.applyCount', {
                      itemCount: formatItemCount(currentData.totalCount),
                    })
                  : t('filters.apply')
              }
              onPress={applyDraft}
              style={styles.applyButton}
            />
          </View>
        }
      >
        <FilterForm
          params={draft}
          onChange={setDraft}
          facets={preview?.facets ?? facets}
          categoryId={categoryId}
          typingDelayMs={0}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  applyButton: { flex: 1, paddingHorizontal: SPACING.sm },
});
