import { useTranslation } from 'react-i18next';

import { getPostLink } from '@avdar/domain';

import { useToast } from '@app/components/OverlayProvider';
import { useErrorToast } from '@app/hooks/useErrorToast';
import { useServices } from '@app/services';

export function useSharePost(postId: string): () => Promise<void> {
  const { t } = useTranslation('feed');
  const { serverUrl, shareService } = useServices();
  const showToast = useToast();
  const showError = useErrorToast();

  return async () => {
    const outcome = await shareService
      .shareLink({
        url: getPostLink(serverUrl, postId),
        title: t('share.title'),
      })
      .catch(showError);
    if (outcome === 'copied')
      showToast({ message: t('share.copied'), icon: 'link-variant' });
  };
}
