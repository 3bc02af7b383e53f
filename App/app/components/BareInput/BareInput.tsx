import {
  type ComponentType,
  createContext,
  type ReactElement,
  type Ref,
  useContext,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import {
  createThemedStyles,
  FONT_FAMILY,
  MIN_TARGET_SIZE,
  useTheme,
} from '@app/theme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bottom sheet provides its own input, which moves the sheet above the keyboard. */
export const InputComponentContext =
  createContext<ComponentType<BareInputProps>>(TextInput);

/** A themed text input without a frame. Its parent shows the focus state. */
export default function BareInput({
  style,
  ...inputProps
}: BareInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const InputComponent = useContext(InputComponentContext);
  return (
    <InputComponent
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accentText}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILY,
    fontSize: 17,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
