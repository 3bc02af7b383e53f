import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { zodResolver } from '@hookform/resolvers/zod';

import { codeRequestSchema, formatPhone } from '@avdar/domain';

import Button from '@app/components/Button';
import Card from '@app/components/Card';
import RequestErrorNotice from '@app/components/RequestErrorNotice';

import { useRequestCodeMutation } from '../api';
import PhoneField from './PhoneField';
import SignInHeading from './SignInHeading';

interface PhoneFormProps {
  initialPhone: string;
  onCodeSent: (phone: string) => void;
}

export default function PhoneForm({
  initialPhone,
  onCodeSent,
}: PhoneFormProps): ReactElement {
  const { t } = useTranslation('account');
  const [requestCode, { error, isLoading }] = useRequestCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { phone: initialPhone && formatPhone(initialPhone) },
  });

  const submitPhone = handleSubmit(async request => {
    if (isLoading) return;
    const result = await requestCode(request);
    if (!result.error) onCodeSent(request.phone);
  });

  return (
    <Card>
      <SignInHeading
        title={t('signIn.phoneTitle')}
        message={t('signIn.phoneMessage')}
      />
      <PhoneField
        control={control}
        name="phone"
        label={t('phone')}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => void submitPhone()}
      />
      <RequestErrorNotice error={error} />
      <Button
        label={t('signIn.sendCode')}
        isLoading={isLoading}
        onPress={() => void submitPhone()}
      />
    </Card>
  );
}
