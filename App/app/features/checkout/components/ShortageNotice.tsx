import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '@app/components/Notice';
import { useOpenTab } from '@app/navigation';
import { useAppSelector } from '@app/redux';

import type { LineSelection } from '../hooks/useLineSelection';
import { selectSelection } from '../slice';

/** Offers to order the lines that the chosen location can supply, and to keep the rest in the cart. */
export default function ShortageNotice({
  lineSelection,
}: {
  lineSelection: LineSelection;
}): ReactElement | null {
  const { t } = useTranslation(['checkout', 'common']);
  const openTab = useOpenTab();
  const { fulfilment } = useAppSelector(selectSelection);
  const {
    orderedLines,
    keptLines,
    unsuppliedLines,
    keepUnsuppliedLines,
    orderAllLines,
  } = lineSelection;

  if (unsuppliedLines.length > 0) {
    return (
      <Notice
        tone="warning"
        message={t(`shortage.${fulfilment}`, { count: unsuppliedLines.length })}
        action={
          unsuppliedLines.length < orderedLines.length
            ? { label: t('shortage.orderRest'), onPress: keepUnsuppliedLines }
            : { label: t('shortage.editCart'), onPress: () => openTab('Cart') }
        }
      />
    );
  }
  return keptLines.length > 0 ? (
    <Notice
      message={t('shortage.kept', { count: keptLines.length })}
      action={{ label: t('common:actions.undo'), onPress: orderAllLines }}
    />
  ) : null;
}
