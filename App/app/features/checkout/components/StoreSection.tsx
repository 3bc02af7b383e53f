import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAvailableQty } from '@avdar/domain';

import Badge from '@app/components/Badge';
import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';
import Notice from '@app/components/Notice';
import RadioRow from '@app/components/RadioRow';
import { useLocalize } from '@app/i18n';
import { useAppDispatch, useAppSelector } from '@app/redux';
import { formatStoreDetails } from '@app/utils/formatStoreDetails';

import { useShortageLabel } from '../hooks/useShortageLabel';
import { selectionChanged, selectSelection } from '../slice';
import type { StoreOption } from '../utils/listStoreOptions';

const COLLAPSED_STORE_COUNT = 3;

function SupplyBadge({
  option: { store, unsuppliedLines },
  lineCount,
}: {
  option: StoreOption;
  lineCount: number;
}): ReactElement {
  const { t } = useTranslation('checkout');
  const getShortageLabel = useShortageLabel();
  const [firstLine] = unsuppliedLines;
  if (!firstLine) return <Badge tone="success" label={t('stores.hasAll')} />;
  return (
    <Badge
      tone="warning"
      label={
        lineCount === 1
          ? getShortageLabel(getAvailableQty(firstLine, store.id))
          : t('stores.lacks', { count: unsuppliedLines.length })
      }
    />
  );
}

export default function StoreSection({
  options,
  lineCount,
}: {
  options: StoreOption[];
  lineCount: number;
}): ReactElement {
  const { t } = useTranslation('checkout');
  const dispatch = useAppDispatch();
  const localize = useLocalize();
  const { storeId } = useAppSelector(selectSelection);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOptions = options.filter(
    ({ store }, index) =>
      isExpanded || index < COLLAPSED_STORE_COUNT || store.id === storeId,
  );

  if (options.length === 0)
    return <Notice tone="warning" message={t('stores.none')} />;
  return (
    <ListSection
      title={t('stores.title')}
      role="radiogroup"
      footnote={t('stores.footnote')}
    >
      {visibleOptions.map(option => (
        <RadioRow
          key={option.store.id}
          title={localize(option.store.name)}
          subtitle={formatStoreDetails(option.store, localize)}
          isSelected={option.store.id === storeId}
          onPress={() =>
            dispatch(selectionChanged({ storeId: option.store.id }))
          }
        >
          <SupplyBadge option={option} lineCount={lineCount} />
        </RadioRow>
      ))}
      {visibleOptions.length < options.length && (
        <ListRow
          variant="action"
          icon="chevron-down"
          title={t('stores.showAll', { total: options.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListSection>
  );
}
