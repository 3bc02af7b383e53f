import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import Button from '@app/components/Button';
import { useToast } from '@app/components/OverlayProvider';
import { useErrorToast } from '@app/hooks/useErrorToast';

import { useCheckPaymentMutation } from '../api';

/** QPay's callback can be minutes late, so the payment is also checked on a press and on return from a bank app. */
export default function PaymentCheckButton({
  orderId,
}: {
  orderId: string;
}): ReactElement {
  const { t } = useTranslation('payment');
  const showToast = useToast();
  const showError = useErrorToast();
  const [checkPayment, { isLoading }] = useCheckPaymentMutation();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') void checkPayment(orderId);
    });
    return () => subscription.remove();
  }, [checkPayment, orderId]);

  const requestCheck = async (): Promise<void> => {
    const { data, error } = await checkPayment(orderId);
    if (error) showError(error);
    if (data?.status === 'pending_payment')
      showToast({ icon: 'timer-sand', message: t('notReceived') });
  };

  return (
    <Button
      variant="secondary"
      label={t('check')}
      isLoading={isLoading}
      onPress={requestCheck}
    />
  );
}
