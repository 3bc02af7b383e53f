import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Icon from '@app/components/Icon';

import OverlayCard from './OverlayCard';

interface LoadFailureProps {
  message: string;
  onRetry: () => void;
}

export default function LoadFailure({
  message,
  onRetry,
}: LoadFailureProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <OverlayCard
      icon={<Icon name="cloud-off-outline" size={32} />}
      message={message}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
