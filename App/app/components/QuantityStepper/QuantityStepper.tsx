import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import BareInput from '@app/components/BareInput';
import IconButton from '@app/components/IconButton';
import { useFocusState } from '@app/hooks/useFocusState';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS } from '@app/theme';

interface QuantityStepperProps {
  value: number;
  min?: number;
  max: number;
  /** Receives a typed quantity, clamped to the range, and also each step unless `onStep` is given. */
  onChange: (value: number) => void;
  onStep?: (delta: 1 | -1) => void;
  /** Receives the quantity on each keystroke: on a phone, pressing a button does not blur the input. */
  onType?: (value: number) => void;
  /** Replaces `onChange` for a typed 0. */
  onZero?: () => void;
  disabled?: boolean;
}

export default function QuantityStepper({
  value,
  min = 1,
  max,
  onChange,
  onStep = delta => onChange(value + delta),
  onType,
  onZero,
  disabled = false,
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const [draft, setDraft] = useState<string | null>(null);

  const parseQuantity = (text: string): number =>
    Math.min(max, Math.max(min, Number(text)));

  const changeDraft = (text: string): void => {
    if (!/^\d*$/.test(text)) return;
    setDraft(text);
    if (text) onType?.(parseQuantity(text));
  };

  const commitDraft = (): void => {
    setDraft(null);
    if (!draft) return;
    if (onZero && Number(draft) === 0) onZero();
    else if (parseQuantity(draft) !== value) onChange(parseQuantity(draft));
  };

  const shownValue = draft ? parseQuantity(draft) : value;
  const stepBy = (delta: 1 | -1): void => {
    setDraft(null);
    if (draft) onChange(shownValue + delta);
    else onStep(delta);
  };

  const [isFocused, focusHandlers] = useFocusState({ onBlur: commitDraft });

  return (
    <View style={[styles.stepper, isFocused && styles.focusedStepper]}>
      <IconButton
        icon="minus"
        size={20}
        label={t('quantity.decrease')}
        activeColor="separator"
        disabled={disabled || shownValue <= min}
        onPress={() => stepBy(-1)}
        style={styles.button}
      />
      <BareInput
        aria-label={t('quantity.label')}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        readOnly={disabled}
        maxFontSizeMultiplier={1.3}
        value={draft ?? String(value)}
        onChangeText={changeDraft}
        {...focusHandlers}
        style={styles.input}
      />
      <IconButton
        icon="plus"
        size={20}
        label={t('quantity.increase')}
        activeColor="separator"
        disabled={disabled || shownValue >= max}
        onPress={() => stepBy(1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    width: 3 * MIN_TARGET_SIZE,
    borderRadius: RADIUS.md,
    backgroundColor: colors.fill,
  },
  focusedStepper: { boxShadow: `0 0 0 2px ${colors.accentText}` },
  button: { borderRadius: RADIUS.md },
  input: { fontWeight: '600', textAlign: 'center' },
}));
