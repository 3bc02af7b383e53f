import {
  localizeText,
  MIN_SUGGESTION_QUERY_LENGTH,
  type Suggestion,
  type SuggestionQuery,
} from '@avdar/domain';

import type { SearchIndex } from '../indexing/SearchIndex';
import { createCategoryBonus } from '../query/categoryBonus';
import { countUnmatched, isComplete } from '../query/Interpreter';
import { matchLabels } from '../query/labelMatching';
import { planQuery } from '../query/planQuery';
import {
  createJsonBuffer,
  type EncodedJson,
  encodeJson,
  encodeJsonPrefix,
  encodeProductSummary,
} from '../results/encodedJson';
import { createHighlighter } from './highlights';
import { groupBySubject, suggestLabels } from './labelSuggestions';
import { summarizeMatches } from './matchSummary';
import {
  MAX_TERM_SUGGESTIONS,
  suggestBrandTypes,
  suggestCompletions,
} from './termSuggestions';

const MAX_PRODUCT_SUGGESTIONS = 4;

function encodeSuggestions(
  index: SearchIndex,
  { q, language }: SuggestionQuery,
): EncodedJson[] {
  if (q.trim().length < MIN_SUGGESTION_QUERY_LENGTH) return [];
  const plan = planQuery(index, q.trimStart(), { completesLastWord: true });
  const { clauses, matchedClauses, fullMatches } = plan;
  const findHighlights = createHighlighter(clauses);

  // A department's name can match a word that no product has, so labels see every clause.
  const labelMatches = matchLabels(index, clauses);
  const subjects = groupBySubject(labelMatches);
  const allClauseBits = (1 << clauses.length) - 1;
  const bonuses = createCategoryBonus(
    index,
    matchedClauses,
    countUnmatched(plan) === 0
      ? labelMatches
      : matchLabels(
          index,
          matchedClauses.map(({ clause }) => clause),
        ),
    'full',
  );
  const { topDocuments, groups } = summarizeMatches(
    index,
    fullMatches,
    bonuses,
    MAX_PRODUCT_SUGGESTIONS,
  );

  const suggestions: Suggestion[] = suggestLabels(
    index,
    subjects,
    allClauseBits,
    language,
  );
  if (isComplete(plan)) {
    const terms = suggestBrandTypes(
      index,
      groups,
      subjects,
      allClauseBits,
      language,
    );
    if (terms.length < MAX_TERM_SUGGESTIONS)
      terms.push(...suggestCompletions(index, plan));
    if (terms.length + suggestions.length === 0) terms.push(plan.text.trim());
    for (const text of new Set(terms.slice(0, MAX_TERM_SUGGESTIONS))) {
      suggestions.push({ type: 'term', text, highlights: [] });
    }
  }

  for (const suggestion of suggestions)
    suggestion.highlights = findHighlights(suggestion.text);
  const items =
    suggestions.length > 0 ? [encodeJson(suggestions).slice(1, -1)] : [];
  for (const document of topDocuments) {
    const { nameMn, nameEn } = index.documents.getProduct(document);
    const text = localizeText({ mn: nameMn, en: nameEn }, language);
    const prefix = encodeJsonPrefix({
      type: 'product',
      text,
      highlights: findHighlights(text),
    });
    items.push(`${prefix}"product":${encodeProductSummary(index, document)}}`);
  }
  return items;
}

/** Returns a page of the API's `Suggestion` as UTF-8 JSON: categories, brands, terms, then products. */
export function listSuggestions(
  index: SearchIndex,
  query: SuggestionQuery,
): Buffer {
  return createJsonBuffer(
    `{"items":[${encodeSuggestions(index, query).join()}],"nextCursor":null}`,
  );
}
