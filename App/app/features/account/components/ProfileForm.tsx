import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { zodResolver } from '@hookform/resolvers/zod';

import {
  MAX_DISPLAY_NAME_LENGTH,
  type User,
  userUpdateSchema,
} from '@avdar/domain';

import Button from '@app/components/Button';
import Card from '@app/components/Card';
import RequestErrorNotice from '@app/components/RequestErrorNotice';
import TextField from '@app/components/TextField';
import { saveUser } from '@app/features/session';
import { useFormDismissal } from '@app/navigation';
import { useAppDispatch } from '@app/redux';

import { useUpdateUserMutation } from '../api';

export default function ProfileForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const [updateUser, { error, isLoading, isSuccess }] = useUpdateUserMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(userUpdateSchema),
    defaultValues: { displayName: user.displayName },
  });
  useFormDismissal({ isDirty: formState.isDirty, isFinished: isSuccess });

  const saveProfile = handleSubmit(async update => {
    const { data } = await updateUser(update);
    if (data) await dispatch(saveUser(data));
  });

  return (
    <Card>
      <TextField
        control={control}
        name="displayName"
        label={t('profile.displayName')}
        hint={t('profile.displayNameHint')}
        errorMessage={t('profile.invalidDisplayName', {
          maxLength: MAX_DISPLAY_NAME_LENGTH,
        })}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => void saveProfile()}
      />
      <RequestErrorNotice error={error} />
      <Button
        label={t('common:actions.save')}
        isLoading={isLoading}
        onPress={() => void saveProfile()}
      />
    </Card>
  );
}
