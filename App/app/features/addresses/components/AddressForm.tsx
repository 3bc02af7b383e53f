import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { zodResolver } from '@hookform/resolvers/zod';
import { v4 as generateUuid } from 'uuid';

import {
  type Address,
  addressInputSchema,
  formatPhone,
  MAX_ADDRESS_LABEL_LENGTH,
  type User,
} from '@avdar/domain';

import Button from '@app/components/Button';
import Card from '@app/components/Card';
import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';
import { useConfirm } from '@app/components/OverlayProvider';
import RequestErrorNotice from '@app/components/RequestErrorNotice';
import Screen from '@app/components/Screen';
import SwitchRow from '@app/components/SwitchRow';
import TextField from '@app/components/TextField';
import { useFormDismissal } from '@app/navigation';

import {
  useCreateAddressMutation,
  useDeleteAddressMutation,
  useUpdateAddressMutation,
} from '../api';
import AddressFields, { EMPTY_ADDRESS } from './AddressFields';

interface AddressFormProps {
  user: User;
  /** The address to edit; undefined for a new one. */
  address?: Address;
}

export default function AddressForm({
  user,
  address,
}: AddressFormProps): ReactElement {
  const { t } = useTranslation(['addresses', 'common']);
  const confirm = useConfirm();
  const [id] = useState(() => address?.id ?? generateUuid());
  const creation = useCreateAddressMutation();
  const update = useUpdateAddressMutation();
  const [saveAddress, saveState] = address ? update : creation;
  const [deleteAddress, deletion] = useDeleteAddressMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(addressInputSchema),
    defaultValues: {
      ...EMPTY_ADDRESS,
      label: '',
      isDefault: false,
      ...address,
      phone: formatPhone(address?.phone ?? user.phone),
    },
  });
  const defaultField = useController({ control, name: 'isDefault' }).field;

  useFormDismissal({
    isDirty: formState.isDirty,
    isFinished: saveState.isSuccess || deletion.isSuccess,
  });

  const submitAddress = (): void =>
    void handleSubmit(values => saveAddress({ ...values, id }))();

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('deleteQuestion'),
      message: t('deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteAddress(id);
  };

  return (
    <Screen
      footer={
        <>
          <RequestErrorNotice error={saveState.error ?? deletion.error} />
          <Button
            label={t('common:actions.save')}
            isLoading={saveState.isLoading}
            onPress={submitAddress}
          />
        </>
      }
    >
      <Card>
        <AddressFields control={control} />
        <TextField
          control={control}
          name="label"
          label={t('fields.label')}
          placeholder={t('labelPlaceholder')}
          maxLength={MAX_ADDRESS_LABEL_LENGTH}
          onSubmitEditing={submitAddress}
        />
      </Card>
      <ListSection>
        {!address?.isDefault && (
          <SwitchRow
            title={t('makeDefault')}
            isOn={defaultField.value === true}
            onChange={defaultField.onChange}
          />
        )}
        {address && (
          <ListRow
            title={t('delete')}
            variant="destructive"
            onPress={confirmDeletion}
          />
        )}
      </ListSection>
    </Screen>
  );
}
