import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post } from '@avdar/domain';

import Icon from '@app/components/Icon';
import Spinner from '@app/components/Spinner';

import { useGetPostQuery } from '../api';
import OverlayCard from './OverlayCard';

// The server also announces the change; polling covers an event that was lost.
const POLLING_INTERVAL_MS = 5000;

export default function ProcessingStatus({
  post,
}: {
  post: Post;
}): ReactElement {
  const { t } = useTranslation('feed');
  const hasFailed = post.status === 'failed';
  useGetPostQuery(post.id, {
    skip: hasFailed,
    pollingInterval: POLLING_INTERVAL_MS,
  });

  return hasFailed ? (
    <OverlayCard
      icon={<Icon name="alert-circle-outline" size={32} color="danger" />}
      message={t('status.failed')}
    />
  ) : (
    <OverlayCard
      icon={<Spinner color="onInverse" />}
      message={t('status.processing')}
    />
  );
}
