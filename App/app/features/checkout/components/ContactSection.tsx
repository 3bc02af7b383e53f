import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_GUEST_NAME_LENGTH, parsePhone } from '@avdar/domain';

import Button from '@app/components/Button';
import ListSection from '@app/components/ListSection';
import TextField from '@app/components/TextField';
import { PhoneField, phoneSuggested } from '@app/features/account';
import { useRequireSignIn } from '@app/features/session';
import { useAppDispatch } from '@app/redux';

import type { CheckoutForm } from '../hooks/useCheckoutForm';

export default function ContactSection({
  form: { control, getValues, setFocus },
}: {
  form: CheckoutForm;
}): ReactElement {
  const { t } = useTranslation('checkout');
  const requireSignIn = useRequireSignIn();
  const dispatch = useAppDispatch();

  const openSignIn = (): void => {
    const phone = parsePhone(getValues('guestPhone'));
    if (phone) dispatch(phoneSuggested(phone));
    requireSignIn();
  };

  return (
    <ListSection title={t('contact.title')} isPadded>
      <TextField
        control={control}
        name="guestName"
        label={t('contact.name')}
        errorMessage={t('contact.invalidName')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={MAX_GUEST_NAME_LENGTH}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('guestPhone')}
      />
      <PhoneField
        control={control}
        name="guestPhone"
        label={t('contact.phone')}
        hint={t('contact.phoneHint')}
      />
      <Button
        variant="secondary"
        size="small"
        icon="star-circle-outline"
        label={t('contact.signIn')}
        onPress={openSignIn}
      />
    </ListSection>
  );
}
