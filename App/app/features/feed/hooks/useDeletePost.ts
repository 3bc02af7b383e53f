import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@app/api';
import { useConfirm, useToast } from '@app/components/OverlayProvider';
import { useErrorToast } from '@app/hooks/useErrorToast';
import { useAppDispatch } from '@app/redux';

import { updateFeedPost, useDeletePostMutation } from '../api';

export function useDeletePost(postId: string): () => Promise<void> {
  const { t } = useTranslation(['feed', 'common']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const [deletePost] = useDeletePostMutation();

  return async () => {
    const isConfirmed = await confirm({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deletePost(postId);
    if (error && getErrorCode(error) !== 'NOT_FOUND') return showError(error);
    dispatch(updateFeedPost(postId, null));
    showToast({ message: t('delete.done') });
  };
}
