import { BASE_WEIGHT } from '../indexing/fields';
import type { Label } from '../indexing/LabelIndex';
import {
  MATCH_SIZE,
  POSITIONS_OFFSET,
  SCORE_OFFSET,
} from '../indexing/matchList';
import type { SearchIndex } from '../indexing/SearchIndex';
import { matchAlternative } from './alternatives';
import type { Clause } from './clauses';
import type { WeightedClause } from './scoring';

// Bonuses for the product type that a query names, as shares of the text score.
const HEAD_SHARE = 0.35;
const COVERAGE_SHARE = 0.35;
/** Applies when the type's noun is only a modifier in the query: "desk" in "desk chair". */
const MODIFIER_FACTOR = 0.4;

export interface LabelMatch {
  /** A bit for each clause that matches the label. */
  clauseBits: number;
  /** A bit for each clause that matches the label's head noun. */
  headClauseBits: number;
  headQuality: number;
  /** A bit for each of the label's words that the query matches. */
  positions: number;
}

function countBits(mask: number): number {
  let count = 0;
  for (let rest = mask; rest !== 0; rest &= rest - 1) count++;
  return count;
}

/** Finds the category and brand names that contain words of the query. */
export function matchLabels(
  index: SearchIndex,
  clauses: Clause[],
): Map<Label, LabelMatch> {
  const { postings, labels } = index.labelIndex;
  const labelMatches = new Map<Label, LabelMatch>();
  clauses.forEach(({ alternatives }, clauseIndex) => {
    for (const alternative of alternatives) {
      const { data, start, end, scale } = matchAlternative(
        postings,
        index.vocabulary,
        alternative,
      );
      for (let offset = start; offset < end; offset += MATCH_SIZE) {
        const label = labels[data[offset]!]!;
        let match = labelMatches.get(label);
        if (!match) {
          match = {
            clauseBits: 0,
            headClauseBits: 0,
            headQuality: 0,
            positions: 0,
          };
          labelMatches.set(label, match);
        }
        const positions = data[offset + POSITIONS_OFFSET]!;
        match.clauseBits |= 1 << clauseIndex;
        match.positions |= positions;
        if ((positions & label.headPosition) === 0) continue;
        const quality = (data[offset + SCORE_OFFSET]! * scale) / BASE_WEIGHT;
        match.headClauseBits |= 1 << clauseIndex;
        match.headQuality = Math.max(match.headQuality, quality);
      }
    }
  });
  return labelMatches;
}

/**
 * Returns a score bonus by category attribute id. "Television" is the head noun of the category
 * Television but not of Television stand, so products rank above their accessories.
 */
export function computeCategoryBonuses(
  index: SearchIndex,
  clauses: WeightedClause[],
  labelMatches: Map<Label, LabelMatch>,
  matchType: 'full' | 'partial',
): Map<number, number> {
  let headClauseBits = 0;
  labelMatches.forEach((match, { subject }) => {
    if (typeof subject !== 'string') headClauseBits |= match.headClauseBits;
  });
  // Mongolian and English both put the noun last, apart from a prepositional phrase.
  const queryHeadIndex = clauses.findLastIndex(
    ({ clause }, clauseIndex) =>
      headClauseBits & (1 << clauseIndex) && !clause.token.followsPreposition,
  );
  // Among full matches the type decides; a partial match must not outscore the words that it lacks.
  const getTextScore = ({ clauseBits }: LabelMatch): number =>
    BASE_WEIGHT * 
    clauses.reduce(
      (sum, { weight }, clauseIndex) =>
        matchType === 'full' || clauseBits & (1 << clauseIndex) ? sum + weight : sum,
      0,
    );

  const bonuses = new Map<number, number>();
  labelMatches.forEach((match, { subject, wordCount }) => {
    if (typeof subject === 'string' || match.headClauseBits === 0) return;
    const attribute = index.attributes.categories.attributesByValue.get(
      subject.id,
    );
    if (!attribute) return;
    const share =
      (HEAD_SHARE + (COVERAGE_SHARE * countBits(match.positions)) / wordCount) *
      (match.headClauseBits & (1 << queryHeadIndex) ? 1 : MODIFIER_FACTOR);
    const bonus = Math.round(getTextScore(match) * share * match.headQuality);
    bonuses.set(attribute.id, Math.max(bonuses.get(attribute.id) ?? 0, bonus));
  });
  return bonuses;
}
