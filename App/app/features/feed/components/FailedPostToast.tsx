import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@app/components/OverlayProvider';
import { useAppSelector } from '@app/redux';

/** Tells the author of a failed transcode on whichever screen is open. */
export default function FailedPostToast(): null {
  const { t } = useTranslation('feed');
  const showToast = useToast();
  const postId = useAppSelector(state => state.feed.lastFailedPostId);
  const showFailure = useEffectEvent(() =>
    showToast({ message: t('status.failed'), icon: 'alert-circle-outline' }),
  );
  useEffect(() => {
    if (postId) showFailure();
  }, [postId]);
  return null;
}
