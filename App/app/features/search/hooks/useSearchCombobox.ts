import { useCallback, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';

import { MAX_QUERY_LENGTH } from '@avdar/domain';

import type { SearchInputProps } from '@app/components/SearchInput';

import { useOpenSearchOption } from './useOpenSearchOption';
import { type SearchOption, useSearchOptions } from './useSearchOptions';

const NO_OPTION = -1;
const ARROW_KEY_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

export interface OptionListProps {
  id: string;
  options: SearchOption[];
  activeIndex?: number;
  onSelect: (option: SearchOption) => void;
}

interface SearchCombobox {
  isOpen: boolean;
  hideOptions: () => void;
  /** Also discards the typed text and dismisses the keyboard. */
  resetInput: () => void;
  inputProps: SearchInputProps;
  listProps: OptionListProps;
}

/** The state and the keyboard handling of a search input. It shows `submittedText` until the user types. */
export function useSearchCombobox(submittedText: string): SearchCombobox {
  const { t } = useTranslation('search');
  const id = useId();
  const inputRef = useRef<TextInput>(null);
  const openOption = useOpenSearchOption();
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState<{
    text: string;
    submittedText: string;
  } | null>(null);
  const [activeIndex, setActiveIndex] = useState(NO_OPTION);

  const text =
    draft?.submittedText === submittedText ? draft.text : submittedText;
  const options = useSearchOptions(text.trim(), isOpen);
  const activeOption = options[activeIndex];

  const changeText = (newText: string): void => {
    setDraft({ text: newText, submittedText });
    setActiveIndex(NO_OPTION);
    setIsOpen(true);
  };

  const hideOptions = useCallback((): void => {
    setIsOpen(false);
    setActiveIndex(NO_OPTION);
  }, []);

  const resetInput = useCallback((): void => {
    hideOptions();
    setDraft(null);
    inputRef.current?.blur();
  }, [hideOptions]);

  const selectOption = useCallback(
    (option: SearchOption): void => {
      if (!option.text) return;
      resetInput();
      openOption(option);
    },
    [resetInput, openOption],
  );

  const handleKeyPress = (event: TextInputKeyPressEvent): void => {
    const { key } = event.nativeEvent;
    if (key === 'Escape') hideOptions();
    const step = ARROW_KEY_STEPS[key];
    if (!step) return;
    event.preventDefault();
    setIsOpen(true);
    // The cycle includes the input itself, at index -1.
    const cycleLength = options.length + 1;
    setActiveIndex(((activeIndex + 1 + step + cycleLength) % cycleLength) - 1);
  };

  return {
    isOpen,
    hideOptions,
    resetInput,
    inputProps: {
      ref: inputRef,
      role: 'combobox',
      label: t('placeholder'),
      value: text,
      maxLength: MAX_QUERY_LENGTH,
      'aria-expanded': isOpen && options.length > 0,
      ...(isOpen &&
        options.length > 0 && {
          'aria-controls': id,
          'aria-activedescendant': activeOption && `${id}-${activeIndex}`,
        }),
      onChangeText: changeText,
      onFocus: () => setIsOpen(true),
      // Escape hides the options and keeps the focus.
      onPointerDown: () => setIsOpen(true),
      onKeyPress: handleKeyPress,
      onSubmitEditing: () =>
        selectOption(activeOption ?? { type: 'typed', text: text.trim() }),
      onClear: () => {
        changeText('');
        inputRef.current?.focus();
      },
    },
    listProps: { id, options, activeIndex, onSelect: selectOption },
  };
}
