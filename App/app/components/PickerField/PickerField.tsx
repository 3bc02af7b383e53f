import {
  type ReactElement,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type View } from 'react-native';

import FieldFrame, { useFieldStyles } from '@app/components/FieldFrame';
import Icon from '@app/components/Icon';
import PickerSheet, { type PickerOption } from '@app/components/PickerSheet';
import { useScrollIntoView } from '@app/components/Screen';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';

interface PickerFieldProps<Values extends FieldValues, Output> extends Pick<
  UseControllerProps<Values, FieldPath<Values>, Output>,
  'control' | 'name' | 'rules'
> {
  label: string;
  options: PickerOption[];
  placeholder?: string;
  hint?: string;
  /** Shown while the field is invalid, instead of the schema's untranslated message. */
  errorMessage?: string;
  disabled?: boolean;
  /** Called when the user picks a different value, to reset the fields that depend on it. */
  onChange?: (value: string) => void;
}

export default function PickerField<
  Values extends FieldValues,
  Output = Values,
>({
  control,
  name,
  rules,
  label,
  options,
  placeholder,
  hint,
  errorMessage,
  disabled,
  onChange,
}: PickerFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation('common');
  const fieldStyles = useFieldStyles();
  const { field, fieldState } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === field.value);
  const valueText = selectedOption?.label ?? placeholder ?? t('actions.select');

  const buttonRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  // The form focuses its first invalid field.
  useImperativeHandle(field.ref, () => ({
    focus() {
      if (!buttonRef.current) return;
      buttonRef.current.focus();
      scrollIntoView(buttonRef.current);
    },
  }));

  const selectValue = (value: string): void => {
    if (value === field.value) return;
    field.onChange(value);
    field.onBlur();
    onChange?.(value);
  };

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.error && (errorMessage ?? fieldState.error.message)}
    >
      <Touchable
        ref={buttonRef}
        aria-label={`${label}: ${valueText}`}
        aria-expanded={isOpen}
        activeColor="fill"
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[fieldStyles.box, fieldState.invalid && fieldStyles.invalidBox]}
      >
        <Text
          color={selectedOption ? 'text' : 'secondaryText'}
          style={styles.value}
        >
          {valueText}
        </Text>
        <Icon name="chevron-down" color="secondaryText" />
      </Touchable>
      <PickerSheet
        title={label}
        isOpen={isOpen}
        options={options}
        value={selectedOption?.value}
        onSelect={selectValue}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
