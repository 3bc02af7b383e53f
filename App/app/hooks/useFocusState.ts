import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/** Tracks an input's focus, and returns handlers that also call the given ones. */
export function useFocusState({
  onFocus,
  onBlur,
}: FocusHandlers): [boolean, FocusHandlers] {
  const [isFocused, setIsFocused] = useState(false);
  return [
    isFocused,
    {
      onFocus: event => {
        setIsFocused(true);
        onFocus?.(event);
      },
      onBlur: event => {
        setIsFocused(false);
        onBlur?.(event);
      },
    },
  ];
}
