import type { ReactElement } from 'react';
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';

import LabeledInput, {
  type LabeledInputProps,
} from '@app/components/LabeledInput';

interface TextFieldProps<Values extends FieldValues, Output>
  extends
    Omit<LabeledInputProps, 'value' | 'error' | 'onBlur' | 'ref'>,
    Pick<
      UseControllerProps<Values, FieldPath<Values>, Output>,
      'control' | 'name' | 'rules'
    > {
  /** Shown while the field is invalid, instead of the schema's untranslated message. */
  errorMessage?: string;
  /** Rewrites typed or pasted text before the form receives it. */
  transformText?: (text: string) => string;
}

/** A `LabeledInput` bound to react-hook-form. */
export default function TextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  rules,
  errorMessage,
  transformText,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <LabeledInput
      {...inputProps}
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error && (errorMessage ?? fieldState.error.message)}
      onBlur={field.onBlur}
      onChangeText={typedText => {
        const text = transformText?.(typedText) ?? typedText;
        field.onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
