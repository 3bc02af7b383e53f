import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatPhone, parsePhone } from '@avdar/domain';

import TextField from '@app/components/TextField';

/** The field already shows +976, which pasted and autofilled numbers repeat. */
function removeCountryCode(text: string): string {
  const phone = text.includes('+') && parsePhone(text);
  return phone ? formatPhone(phone) : text;
}

/** A field for `phoneSchema`. It has no length limit, which would cut a pasted number. */
export default function PhoneField<Values extends FieldValues, Output = Values>(
  props: ComponentProps<typeof TextField<Values, Output>>,
): ReactElement {
  const { t } = useTranslation('account');
  return (
    <TextField
      prefix="+976"
      inputMode="tel"
      autoComplete="tel"
      errorMessage={t('invalidPhone')}
      transformText={removeCountryCode}
      {...props}
    />
  );
}
