import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@app/components/Button';
import { useConfirm } from '@app/components/OverlayProvider';
import { useAppNavigation } from '@app/navigation';
import { useAppDispatch, useAppSelector } from '@app/redux';

import { draftDiscarded } from '../slice';

/** Closing the screen keeps the draft; this is the way to drop it. */
export default function DiscardButton(): ReactElement | null {
  const { t } = useTranslation(['newPost', 'app']);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isEmpty = useAppSelector(
    ({ draft }) => !draft.caption && draft.items.length === 0,
  );
  if (isEmpty) return null;

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      confirmLabel: t('app:discard.confirm'),
      cancelLabel: t('app:discard.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dispatch(draftDiscarded());
    navigation.goBack();
  }
  return (
    <Button
      variant="plain"
      size="small"
      label={t('discard.action')}
      onPress={discardDraft}
    />
  );
}
