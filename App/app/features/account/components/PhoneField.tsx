import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TextField from '@app/components/TextField';

/** A field for `phoneSchema`. It has no length limit, so a pasted `+976 9911-2233` stays whole. */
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
      {...props}
    />
  );
}
