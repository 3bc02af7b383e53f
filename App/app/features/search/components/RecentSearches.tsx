import { type ReactElement, useId } from 'react';

import ListSection from '@app/components/ListSection';

import { useOpenSearchOption } from '../hooks/useOpenSearchOption';
import { useSearchOptions } from '../hooks/useSearchOptions';
import OptionList from './suggestions/OptionList';

export default function RecentSearches(): ReactElement {
  const id = useId();
  const options = useSearchOptions('', false);
  const openOption = useOpenSearchOption();
  return (
    <ListSection>
      <OptionList id={id} options={options} onSelect={openOption} />
    </ListSection>
  );
}
