import { type Language, localizeText, type Suggestion } from '@avdar/domain';

import type { Label } from '../indexing/LabelIndex';
import { countMatches } from '../indexing/matchList';
import type { SearchIndex } from '../indexing/SearchIndex';
import type { LabelMatch } from '../query/labelMatching';

const MAX_CATEGORY_SUGGESTIONS = 3;
const MAX_BRAND_SUGGESTIONS = 2;

/** For each category or brand id, the clauses that its names match and how closely. */
export type SubjectMatches = Map<
  Label['subject'] | undefined,
  { clauseBits: number; matchScore: number }
>;

export function groupBySubject(
  labelMatches: Map<Label, LabelMatch>,
): SubjectMatches {
  const subjects: SubjectMatches = new Map();
  labelMatches.forEach(
    ({ clauseBits, headQuality }, { subject, wordCount }) => {
      const previous = subjects.get(subject);
      subjects.set(subject, {
        clauseBits: clauseBits | (previous?.clauseBits ?? 0),
        matchScore: Math.max(
          headQuality * (1 + 1 / wordCount),
          previous?.matchScore ?? 0,
        ),
      });
    },
  );
  return subjects;
}

/** Suggests the categories and brands that have products and whose names match all of `requiredBits`. */
export function suggestLabels(
  index: SearchIndex,
  subjects: SubjectMatches,
  requiredBits: number,
  language: Language,
): Suggestion[] {
  const candidates: {
    suggestion: Suggestion & { productCount: number };
    rank: number;
  }[] = [];
  subjects.forEach(({ clauseBits, matchScore }, subject) => {
    if (subject === undefined || clauseBits !== requiredBits) return;
    if (typeof subject === 'string') {
      const text = index.definitions.getBrandName(subject);
      const productCount = countMatches(index.getBrandMatches(subject));
      candidates.push({
        suggestion: {
          type: 'brand',
          text,
          highlights: [],
          brandId: subject,
          productCount,
        },
        rank: matchScore,
      });
    } else {
      const text = localizeText(subject.name, language);
      const productCount = index.countCategoryProducts(subject);
      candidates.push({
        suggestion: {
          type: 'category',
          text,
          highlights: [],
          categoryId: subject.id,
          productCount,
        },
        // A department such as "TV & audio" follows the category that the word names.
        rank: subject.children.length > 0 ? matchScore / 2 : matchScore,
      });
    }
  });
  const suggestions = candidates
    .filter(({ suggestion }) => suggestion.productCount > 0)
    .sort(
      (a, b) =>
        b.rank - a.rank ||
        b.suggestion.productCount - a.suggestion.productCount,
    )
    .map(({ suggestion }) => suggestion);
  return [
    ...suggestions
      .filter(({ type }) => type === 'category')
      .slice(0, MAX_CATEGORY_SUGGESTIONS),
    ...suggestions
      .filter(({ type }) => type === 'brand')
      .slice(0, MAX_BRAND_SUGGESTIONS),
  ];
}
