import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '@app/components/ListRow';
import { useConfirm } from '@app/components/OverlayProvider';
import { deleteStoredCart, usePendingOperationCount } from '@app/features/cart';
import { signOutRequested } from '@app/features/session';
import { useAppDispatch } from '@app/redux';

export default function SignOutRow(): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsentCount = usePendingOperationCount();

  const confirmSignOut = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('signOut.question'),
      message:
        unsentCount > 0
          ? t('signOut.unsentEdits', { count: unsentCount })
          : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteStoredCart());
    dispatch(signOutRequested());
  };

  return (
    <ListRow
      variant="destructive"
      icon="logout"
      title={t('signOut.action')}
      onPress={confirmSignOut}
    />
  );
}
