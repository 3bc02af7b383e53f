import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { zodResolver } from '@hookform/resolvers/zod';

import {
  CODE_RESEND_DELAY_SECONDS,
  codeVerificationSchema,
  formatPhone,
  SIGN_IN_CODE_LENGTH,
} from '@avdar/domain';

import { createApiError, getErrorCode, isApiError } from '@app/api';
import Button from '@app/components/Button';
import Card from '@app/components/Card';
import { useToast } from '@app/components/OverlayProvider';
import RequestErrorNotice from '@app/components/RequestErrorNotice';
import Text from '@app/components/Text';
import TextField from '@app/components/TextField';
import { saveSession } from '@app/features/session';
import { useCountdown } from '@app/hooks/useCountdown';
import { useAppDispatch } from '@app/redux';
import { useServices } from '@app/services';
import { formatDuration } from '@app/utils/dates';

import { useRequestCodeMutation, useVerifyCodeMutation } from '../api';
import SignInHeading from './SignInHeading';

interface CodeFormProps {
  phone: string;
  /** Epoch milliseconds. */
  sentAt: number;
  onCodeSent: (phone: string) => void;
  onChangePhone: () => void;
}

/** Accepts the whole SMS as pasted text. */
function extractCode(text: string): string {
  return (
    new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`).exec(text)?.[0] ?? text
  );
}

export default function CodeForm({
  phone,
  sentAt,
  onCodeSent,
  onChangePhone,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { hapticService } = useServices();
  const [verifyCode, verification] = useVerifyCodeMutation();
  const [requestCode, resendState] = useRequestCodeMutation();
  const resendSeconds = useCountdown(sentAt + CODE_RESEND_DELAY_SECONDS * 1000);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(codeVerificationSchema),
    defaultValues: { phone, code: '' },
  });

  const wasLastAttempt =
    isApiError(verification.error) &&
    verification.error.details.remainingAttempts === 0;
  const error = wasLastAttempt
    ? createApiError('CODE_EXHAUSTED')
    : verification.error;
  const errorCode = getErrorCode(error);
  const canResend =
    resendSeconds === 0 ||
    errorCode === 'CODE_EXHAUSTED' ||
    errorCode === 'CODE_EXPIRED';

  const submitCode = handleSubmit(async values => {
    // Repeating a wrong code would use another of the five attempts.
    const wasRefused =
      errorCode === 'CODE_INCORRECT' &&
      values.code === verification.originalArgs?.code;
    if (verification.isLoading || wasRefused) return;
    resendState.reset();
    const { data } = await verifyCode(values);
    hapticService.trigger(data ? 'success' : 'error');
    if (!data) return;
    const { cartAdjustments, ...session } = data;
    await dispatch(saveSession(session, cartAdjustments));
  });

  const resendCode = async (): Promise<void> => {
    if ((await requestCode({ phone })).error) return;
    verification.reset();
    reset();
    onCodeSent(phone);
    showToast({ message: t('signIn.resent'), icon: 'message-text-outline' });
  };

  return (
    <Card>
      <SignInHeading
        title={t('signIn.codeTitle')}
        message={t('signIn.codeMessage', { phone: formatPhone(phone) })}
      />
      <TextField
        control={control}
        name="code"
        label={t('signIn.code')}
        errorMessage={t('signIn.invalidCode')}
        autoFocus
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        transformText={extractCode}
        onChangeText={code => {
          if (codeVerificationSchema.shape.code.safeParse(code).success)
            void submitCode();
        }}
        onSubmitEditing={() => void submitCode()}
      />
      <RequestErrorNotice error={resendState.error ?? error} />
      <Button
        label={t('signIn.verify')}
        isLoading={verification.isLoading}
        onPress={() => void submitCode()}
      />
      {canResend ? (
        <Button
          variant="neutral"
          size="small"
          label={t('signIn.resend')}
          isLoading={resendState.isLoading}
          onPress={resendCode}
        />
      ) : (
        <Text variant="callout" color="secondaryText" align="center">
          {t('signIn.resendIn', { time: formatDuration(resendSeconds) })}
        </Text>
      )}
      <Button
        variant="plain"
        size="small"
        label={t('signIn.changePhone')}
        onPress={onChangePhone}
      />
    </Card>
  );
}
