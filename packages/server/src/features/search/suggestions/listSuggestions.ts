import {
  type Language,
  localizeText,
  MIN_SUGGESTION_QUERY_LENGTH,
  type Suggestion,
  type SuggestionQuery,
} from '@avdar/domain';

import type { SearchIndex } from '../indexing/SearchIndex';
import { createCategoryBonus } from '../query/categoryBonus';
import { isMatched } from '../query/clauses';
import {
  countUnmatched,
  type Interpretation,
  isComplete,
} from '../query/Interpreter';
import { matchLabels } from '../query/labelMatching';
import { planQuery } from '../query/planQuery';
import {
  createJsonBuffer,
  encodeJson,
  encodeProductSummary,
} from '../results/encodedJson';
import { createHighlighter } from './highlights';
import {
  groupBySubject,
  type SubjectMatches,
  suggestLabels,
} from './labelSuggestions';
import { type MatchGroup, summarizeMatches } from './matchSummary';
import {
  MAX_TERM_SUGGESTIONS,
  suggestBrandTypes,
  suggestCompletions,
} from './termSuggestions';

const MAX_PRODUCT_SUGGESTIONS = 4;

/** `encodePage` replaces the null with the product's serialized summary. */
type ProductPlaceholder = Pick<Suggestion, 'text' | 'highlights'> & {
  type: 'product';
  product: null;
};
type DraftSuggestion = Suggestion | ProductPlaceholder;

function encodePage(
  index: SearchIndex,
  items: DraftSuggestion[],
  documents: number[],
): Buffer {
  // JSON escapes the quotes in a text, so only a placeholder contains the separator.
  const parts = encodeJson({ items, nextCursor: null }).split('"product":null');
  return createJsonBuffer(
    parts.reduce(
      (json, part, partIndex) =>
        `${json}"product":${encodeProductSummary(index, documents[partIndex - 1]!)}${part}`,
    ),
  );
}

/** Suggests categories, brands and then terms. */
function suggestQueries(
  index: SearchIndex,
  plan: Interpretation,
  subjects: SubjectMatches,
  groups: MatchGroup[],
  language: Language,
): Suggestion[] {
  const allClauseBits = (1 << plan.clauses.length) - 1;
  const suggestions = suggestLabels(index, subjects, allClauseBits, language);
  if (!isComplete(plan)) return suggestions;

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
  return suggestions;
}

/** Returns a page of the API's `Suggestion` as UTF-8 JSON: categories, brands, terms, then products. */
export function listSuggestions(
  index: SearchIndex,
  { q, language }: SuggestionQuery,
): Buffer {
  if (q.trim().length < MIN_SUGGESTION_QUERY_LENGTH)
    return encodePage(index, [], []);
  const plan = planQuery(index, q.trimStart(), { completesLastWord: true });
  const { clauses, matchedClauses, fullMatches } = plan;

  // A department's name can match a word that no product has, so labels see every clause.
  const labelMatches = matchLabels(index, clauses);
  const scoredLabelMatches =
    countUnmatched(plan) === 0
      ? labelMatches
      : matchLabels(index, clauses.filter(isMatched));
  const { topDocuments, groups } = summarizeMatches(
    index,
    fullMatches,
    createCategoryBonus(index, matchedClauses, scoredLabelMatches, 'full'),
    MAX_PRODUCT_SUGGESTIONS,
  );

  const items: DraftSuggestion[] = suggestQueries(
    index,
    plan,
    groupBySubject(labelMatches),
    groups,
    language,
  );
  for (const document of topDocuments) {
    const { nameMn, nameEn } = index.documents.getProduct(document);
    const text = localizeText({ mn: nameMn, en: nameEn }, language);
    items.push({ type: 'product', text, highlights: [], product: null });
  }
  const findHighlights = createHighlighter(clauses);
  for (const item of items) item.highlights = findHighlights(item.text);
  return encodePage(index, items, topDocuments);
}
