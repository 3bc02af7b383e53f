import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@app/api';
import { useToast } from '@app/components/OverlayProvider';
import { useAppNavigation, useOpenTab } from '@app/navigation';
import { useAppDispatch } from '@app/redux';
import { useServices } from '@app/services';

import { publishDraft } from '../publishDraft';

interface PublishController {
  publishPost: () => Promise<void>;
  error: ApiError | undefined;
}

export function usePublish(): PublishController {
  const { t } = useTranslation('newPost');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const showToast = useToast();
  const { hapticService } = useServices();
  const [error, setError] = useState<ApiError>();

  async function publishPost(): Promise<void> {
    setError(undefined);
    const result = await dispatch(publishDraft());
    hapticService.trigger(result.error ? 'error' : 'success');
    if (result.error) {
      // An error that names items is shown beside them.
      if (!result.error.details.urls) setError(result.error);
      return;
    }
    if (result.data.status === 'ready')
      showToast({ message: t('published'), icon: 'check-circle-outline' });
    if (navigation.isFocused()) openTab('Feed');
  }
  return { publishPost, error };
}
