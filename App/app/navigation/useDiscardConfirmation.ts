import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { usePreventRemove } from '@react-navigation/native';

import { useConfirm } from '@app/components/OverlayProvider';

import { useAppNavigation } from './hooks';

/** Asks before the back button, a swipe, the close button or a browser's reload discards typed text. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation('app');
  const navigation = useAppNavigation();
  const confirm = useConfirm();

  useEffect(() => {
    if (!hasUnsavedChanges || Platform.OS !== 'web') return;
    const requestConfirmation = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', requestConfirmation);
    return () => removeEventListener('beforeunload', requestConfirmation);
  }, [hasUnsavedChanges]);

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
