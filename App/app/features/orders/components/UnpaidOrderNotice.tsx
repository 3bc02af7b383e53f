import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '@app/components/Notice';

interface UnpaidOrderNoticeProps {
  message: string;
  onResumePayment: () => void;
}

export default function UnpaidOrderNotice({
  message,
  onResumePayment,
}: UnpaidOrderNoticeProps): ReactElement {
  const { t } = useTranslation('orders');
  return (
    <Notice
      icon="timer-outline"
      message={message}
      action={{ label: t('resumePayment'), onPress: onResumePayment }}
    />
  );
}
