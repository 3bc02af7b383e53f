import { MIN_SUGGESTION_QUERY_LENGTH, type Suggestion } from '@avdar/domain';

import { useLanguage } from '@app/i18n';
import { useAppSelector } from '@app/redux';

import { useGetSuggestionsQuery } from '../api';
import { selectRecentSearches } from '../slice';

export type SearchOption =
  Suggestion | { type: 'recent' | 'typed'; text: string };

/** Returns the recent searches for an empty `text`, and otherwise its suggestions. */
export function useSearchOptions(
  text: string,
  isEnabled: boolean,
): SearchOption[] {
  const language = useLanguage();
  const recentSearches = useAppSelector(selectRecentSearches);
  const skip = !isEnabled || text.length < MIN_SUGGESTION_QUERY_LENGTH;
  // Each text has its own cache entry, so a late response to an older keystroke is never shown.
  const { data, isError } = useGetSuggestionsQuery(
    { q: text, language },
    { skip, selectFromResult: ({ data, isError }) => ({ data, isError }) },
  );

  if (!text)
    return recentSearches.map(recentText => ({
      type: 'recent',
      text: recentText,
    }));

  // The previous keystroke's suggestions stay until the next arrive, unless the text was replaced.
  const isRelevant =
    data &&
    !skip &&
    !isError &&
    (text.startsWith(data.text) || data.text.startsWith(text));
  return [...(isRelevant ? data.items : []), { type: 'typed', text }];
}
