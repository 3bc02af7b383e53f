import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import BareInput, { type BareInputProps } from '@app/components/BareInput';
import FieldFrame, {
  type FieldLabels,
  useFieldStyles,
} from '@app/components/FieldFrame';
import Text from '@app/components/Text';
import { useFocusState } from '@app/hooks/useFocusState';
import { SPACING } from '@app/theme';

export interface LabeledInputProps extends BareInputProps, FieldLabels {
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
}

export default function LabeledInput({
  label,
  hint,
  error,
  prefix,
  suffix,
  trailing,
  style,
  ...inputProps
}: LabeledInputProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const [isFocused, focusHandlers] = useFocusState(inputProps);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          !!error && fieldStyles.invalidBox,
          !!error && isFocused && fieldStyles.focusedInvalidBox,
        ]}
      >
        {!!prefix && <Text color="secondaryText">{prefix}</Text>}
        <BareInput
          aria-label={label}
          aria-invalid={!!error}
          // The input grows instead, and iOS then scrolls the page to the caret.
          {...(inputProps.multiline && { scrollEnabled: false })}
          {...inputProps}
          {...focusHandlers}
          style={[inputProps.multiline && styles.multiline, style]}
        />
        {!!suffix && <Text color="secondaryText">{suffix}</Text>}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 128,
    paddingVertical: SPACING.md,
    verticalAlign: 'top',
  },
});
