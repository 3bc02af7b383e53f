import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { addListener } from '@reduxjs/toolkit';

import { useToast } from '@app/components/OverlayProvider';
import { ownerChanged } from '@app/features/session';
import { navigationRef } from '@app/navigation';
import { useAppDispatch } from '@app/redux';

/** Explains why a customer whose token the server rejected has become a guest. */
export default function SessionExpiryNotice(): null {
  const { t } = useTranslation(['app', 'account']);
  const dispatch = useAppDispatch();
  const showToast = useToast();

  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: ownerChanged,
          effect({ payload: { reason, previousUserId } }) {
            if (reason !== 'session_expired' || !previousUserId) return;
            showToast({
              message: t('errors.UNAUTHENTICATED'),
              action: {
                label: t('account:signIn.action'),
                onPress: () => navigationRef.navigate('SignIn'),
              },
            });
          },
        }),
      ),
    [dispatch, showToast, t],
  );
  return null;
}
