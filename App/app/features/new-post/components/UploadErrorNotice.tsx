import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '@app/components/Notice';
import { useErrorMessage } from '@app/i18n';
import { useAppDispatch } from '@app/redux';

import { type DraftItem, isPermanentError } from '../draftItem';
import { itemRemoved, uploadChanged } from '../slice';

interface UploadErrorNoticeProps {
  item: DraftItem;
  name: string;
}

export default function UploadErrorNotice({
  item: { id, source, upload },
  name,
}: UploadErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation(['newPost', 'common']);
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  if (upload.status !== 'failed') return null;

  const isPermanent = isPermanentError(upload.error);
  const retryAction = {
    label: t('common:actions.retry'),
    onPress: () =>
      dispatch(uploadChanged({ id, upload: { status: 'queued' } })),
  };
  const removeAction = {
    label: t('common:actions.remove'),
    onPress: () => dispatch(itemRemoved(id)),
  };
  return (
    <Notice
      tone="danger"
      title={name}
      message={
        source || isPermanent
          ? getErrorMessage(upload.error)
          : t('item.pickAgain')
      }
      action={source && !isPermanent ? retryAction : removeAction}
    />
  );
}
