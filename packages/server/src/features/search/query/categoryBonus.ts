import { BASE_WEIGHT } from '../indexing/fields';
import type { Label } from '../indexing/LabelIndex';
import type { SearchIndex } from '../indexing/SearchIndex';
import type { LabelMatch } from './labelMatching';
import type { WeightedClause } from './scoring';

// Bonuses for the product type that a query names, as fractions of the text score.
const HEAD_FACTOR = 0.35;
const COVERAGE_FACTOR = 0.4;
/** Applies when the type's noun is only a modifier in the query: "desk" in "desk chair". */
const MODIFIER_FACTOR = 0.4;
/** Applies to accessories that the query does not ask for: "iphone" means the phone, not its case. */
const ACCESSORY_FACTOR = -0.3;
/** The same in a partial match, as a fraction of the score of the query's most frequent word. */
const PARTIAL_ACCESSORY_FACTOR = -0.9;

/** Returns the score bonus of the category with this attribute id. */
export type CategoryBonus = (attributeId: number) => number;

function countBits(mask: number): number {
  let count = 0;
  for (let rest = mask; rest !== 0; rest &= rest - 1) count++;
  return count;
}

function sumTextScore(clauses: WeightedClause[], clauseBits: number): number {
  return clauses.reduce(
    (sum, { weight }, index) =>
      clauseBits & (1 << index) ? sum + weight * BASE_WEIGHT : sum,
    0,
  );
}

/**
 * Rewards the product type that the query names. "Television" is the head noun of the category
 * Television but not of Television stand, so products rank above their accessories.
 */
export function createCategoryBonus(
  { attributes, labelIndex }: SearchIndex,
  clauses: WeightedClause[],
  labelMatches: Map<Label, LabelMatch>,
  matchType: 'full' | 'partial',
): CategoryBonus {
  let headClauseBits = 0;
  labelMatches.forEach((match, { subject }) => {
    if (typeof subject !== 'string') headClauseBits |= match.headClauseBits;
  });
  // Mongolian and English both put the noun last, apart from a prepositional phrase.
  const queryHeadIndex = clauses.findLastIndex(
    ({ clause }, index) =>
      headClauseBits & (1 << index) && !clause.token.followsPreposition,
  );
  // Among full matches the type decides, but in a partial match it must not outweigh a missing word.
  const scoredClauseBits = matchType === 'full' ? ~0 : 0;

  const bonuses = new Map<string, number>();
  labelMatches.forEach((match, { subject, wordCount }) => {
    if (typeof subject === 'string' || match.headClauseBits === 0) return;
    const factor =
      (HEAD_FACTOR +
        COVERAGE_FACTOR * (countBits(match.positions) / wordCount) ** 2) *
      (match.headClauseBits & (1 << queryHeadIndex) ? 1 : MODIFIER_FACTOR) *
      match.headQuality;
    const bonus =
      factor * sumTextScore(clauses, match.clauseBits | scoredClauseBits);
    bonuses.set(subject.id, Math.max(bonuses.get(subject.id) ?? 0, bonus));
  });
  const accessoryBonus =
    matchType === 'full'
      ? ACCESSORY_FACTOR * sumTextScore(clauses, scoredClauseBits)
      : PARTIAL_ACCESSORY_FACTOR *
        BASE_WEIGHT *
        Math.min(...clauses.map(({ weight }) => weight));

  return attributeId => {
    const categoryId = attributes.list[attributeId]!.value;
    const isAccessory = labelIndex.accessoryCategoryIds.has(categoryId);
    return (bonuses.get(categoryId) ?? (isAccessory ? accessoryBonus : 0)) | 0;
  };
}
