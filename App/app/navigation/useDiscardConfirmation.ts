import { useTranslation } from 'react-i18next';
import { usePreventRemove } from '@react-navigation/native';

import { useConfirm } from '@app/components/OverlayProvider';

import { useAppNavigation } from './hooks';

/** Asks before the back button, a swipe or the close button discards typed text. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation('app');
  const navigation = useAppNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
