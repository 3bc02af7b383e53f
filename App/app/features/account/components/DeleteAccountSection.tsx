import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';
import { useConfirm, useToast } from '@app/components/OverlayProvider';
import RequestErrorNotice from '@app/components/RequestErrorNotice';
import { deleteStoredCart } from '@app/features/cart';
import { saveSession } from '@app/features/session';
import { useOpenTab } from '@app/navigation';
import { useAppDispatch } from '@app/redux';

import { useDeleteAccountMutation } from '../api';

export default function DeleteAccountSection(): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const openTab = useOpenTab();
  const [deleteAccount, { error, isLoading }] = useDeleteAccountMutation();

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('deletion.question'),
      message: t('deletion.message'),
      confirmLabel: t('deletion.action'),
      isDestructive: true,
    });
    if (!isConfirmed || (await deleteAccount()).error) return;
    await dispatch(deleteStoredCart());
    await dispatch(saveSession(null));
    showToast({ message: t('deletion.done'), icon: 'check-circle' });
    openTab('Account');
  };

  return (
    <>
      <ListSection>
        <ListRow
          variant="destructive"
          icon="account-remove-outline"
          title={t('deletion.action')}
          disabled={isLoading}
          onPress={confirmDeletion}
        />
      </ListSection>
      <RequestErrorNotice error={error} />
    </>
  );
}
