import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '@app/components/EmptyState';
import ListSection from '@app/components/ListSection';
import RadioRow from '@app/components/RadioRow';
import SearchInput from '@app/components/SearchInput';
import Sheet from '@app/components/Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 10;

export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  /** Further text that the search matches, such as the name in the other language. */
  keywords?: string;
}

interface PickerSheetProps<Value extends string> {
  title: string;
  isOpen: boolean;
  options: PickerOption<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

// Many keyboards lack ө and ү, and their users type о or у for either.
function foldText(text: string): string {
  return text.trim().toLowerCase().replace(/[өүу]/g, 'о');
}

export default function PickerSheet<Value extends string>({
  title,
  isOpen,
  options,
  value,
  onSelect,
  onClose,
}: PickerSheetProps<Value>): ReactElement {
  const { t } = useTranslation('common');
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matchingOptions = options.filter(({ label, description, keywords }) =>
    foldText([label, description, keywords].join(' ')).includes(
      foldText(query),
    ),
  );

  const closeSheet = (): void => {
    setQuery('');
    onClose();
  };

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      isFullHeight={isSearchable}
      onClose={closeSheet}
      header={
        isSearchable && (
          <SearchInput
            label={t('actions.search')}
            value={query}
            onChangeText={setQuery}
            onClear={() => setQuery('')}
          />
        )
      }
    >
      {matchingOptions.length === 0 ? (
        <EmptyState icon="magnify" title={t('states.noOptions')} />
      ) : (
        <ListSection role="radiogroup">
          {matchingOptions.map(option => (
            <RadioRow
              key={option.value}
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              onPress={() => {
                onSelect(option.value);
                closeSheet();
              }}
            />
          ))}
        </ListSection>
      )}
    </Sheet>
  );
}
