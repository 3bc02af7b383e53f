import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import LabeledInput, {
  type LabeledInputProps,
} from '@app/components/LabeledInput';
import { useDebounce } from '@app/hooks/useDebounce';

import type { ValueParser } from '../../utils/listingParams';

/** Lets the user pass through `2,0` on the way to `2,000` without an error. */
const ERROR_DELAY_MS = 700;

interface BoundInputProps extends Omit<LabeledInputProps, 'onChange'> {
  parseValue: ValueParser;
  formatValue: (value: number) => string;
  typingDelayMs: number;
  onChange: (value: string | undefined) => void;
}

/** One end of a range. Text that does not parse stays in the field with an error, and sets no bound. */
export default function BoundInput({
  value,
  error,
  parseValue,
  formatValue,
  typingDelayMs,
  onChange,
  ...inputProps
}: BoundInputProps): ReactElement {
  const { t } = useTranslation('search');
  const formattedValue = value === undefined ? '' : formatValue(Number(value));
  const [text, setText] = useState(formattedValue);
  const typedValue = parseValue(text);

  // A chip or the clear button changed the bound.
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value !== typedValue) setText(formattedValue);
  }

  const commitText = (): void => {
    if (typedValue !== value) onChange(typedValue);
  };
  const commitLatestText = useEffectEvent(commitText);
  useEffect(() => {
    if (typingDelayMs === 0) return;
    const timer = setTimeout(() => commitLatestText(), typingDelayMs);
    return () => clearTimeout(timer);
  }, [text, typingDelayMs]);

  const isInvalid =
    useDebounce(text, ERROR_DELAY_MS) === text &&
    text.trim() !== '' &&
    typedValue === undefined;

  return (
    <LabeledInput
      {...inputProps}
      value={text}
      error={isInvalid ? t('filters.invalidNumber') : error}
      enterKeyHint="done"
      onChangeText={newText => {
        setText(newText);
        // In the same render as the text: a bound that lagged a keystroke would overwrite it.
        if (typingDelayMs === 0) onChange(parseValue(newText));
      }}
      onBlur={() => {
        commitText();
        if (typedValue !== undefined) setText(formatValue(Number(typedValue)));
      }}
    />
  );
}
