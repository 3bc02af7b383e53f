import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '@app/components/Notice';
import { useErrorMessage } from '@app/i18n';
import type { Tone } from '@app/theme';

interface RetryNoticeProps {
  error: unknown;
  title?: string;
  tone?: Tone;
  onRetry: () => unknown;
}

/** Explains a failed query while the rest of the screen is usable. */
export default function RetryNotice({
  error,
  title,
  tone = 'warning',
  onRetry,
}: RetryNoticeProps): ReactElement {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  return (
    <Notice
      tone={tone}
      title={title}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
