import { type Language, localizeText } from '@avdar/domain';

import { hasMatches, intersectMatches } from '../indexing/matchList';
import type { SearchIndex } from '../indexing/SearchIndex';
import type { Interpretation } from '../query/Interpreter';
import { MATCH_QUALITY } from '../query/wordMatching';
import type { SubjectMatches } from './labelSuggestions';
import type { MatchGroup } from './matchSummary';

export const MAX_TERM_SUGGESTIONS = 3;

/** Lowercases each capitalized word, but not an abbreviation such as TV. */
function lowercaseWords(text: string): string {
  return text.replace(/(?<!\p{L})\p{Lu}(?=\p{Ll})/gu, letter =>
    letter.toLowerCase(),
  );
}

/** Suggests "brand + product type" queries that contain every typed word: `sams` gives "Samsung телевизор". */
export function suggestBrandTypes(
  index: SearchIndex,
  groups: MatchGroup[],
  subjects: SubjectMatches,
  requiredBits: number,
  language: Language,
): string[] {
  const coversQuery = ({ brand, category }: MatchGroup): boolean => {
    const brandBits = subjects.get(brand.value)?.clauseBits ?? 0;
    const categoryBits =
      subjects.get(index.definitions.categories.get(category.value))
        ?.clauseBits ?? 0;
    return (brandBits | categoryBits) === requiredBits;
  };
  return groups
    .filter(coversQuery)
    .sort((a, b) => b.bestScore - a.bestScore || b.count - a.count)
    .slice(0, MAX_TERM_SUGGESTIONS)
    .map(
      ({ brand, category }) =>
        `${brand.label.mn} ${lowercaseWords(localizeText(category.label, language))}`,
    );
}

/** Completes the last word with words of the matching products: `samsung gal` gives "samsung galaxy". */
export function suggestCompletions(
  index: SearchIndex,
  { text, clauses, fullMatches }: Interpretation,
): string[] {
  const { token, expansion } = clauses.at(-1)!;
  const texts: string[] = [];
  for (const [term, quality] of expansion.terms) {
    // Words of categories and brands have suggestions of their own.
    if (quality !== MATCH_QUALITY.prefix || index.isLabelTerm(term)) continue;
    if (
      !hasMatches(
        intersectMatches(fullMatches, index.postings.getMatches(term), 0),
      )
    )
      continue;
    texts.push(text.slice(0, token.start) + term.text);
    if (texts.length === MAX_TERM_SUGGESTIONS) break;
  }
  return texts;
}
