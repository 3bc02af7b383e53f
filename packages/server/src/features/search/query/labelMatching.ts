import { BASE_WEIGHT } from '../indexing/fields';
import type { Label } from '../indexing/LabelIndex';
import {
  MATCH_SIZE,
  POSITIONS_OFFSET,
  SCORE_OFFSET,
} from '../indexing/matchList';
import type { SearchIndex } from '../indexing/SearchIndex';
import { matchAlternatives } from './alternatives';
import type { Clause } from './clauses';

export interface LabelMatch {
  /** A bit for each clause that matches the label. */
  clauseBits: number;
  /** A bit for each clause that matches the label's head noun. */
  headClauseBits: number;
  headQuality: number;
  /** A bit for each of the label's words that the query matches. */
  positions: number;
}

/** Finds the category and brand names that contain words of the query. */
export function matchLabels(
  index: SearchIndex,
  clauses: Clause[],
): Map<Label, LabelMatch> {
  const { postings, labels } = index.labelIndex;
  const labelMatches = new Map<Label, LabelMatch>();
  clauses.forEach(({ expansion, spans }, clauseIndex) => {
    const lists = expansion.labelLists.concat(
      matchAlternatives(postings, index.vocabulary, spans),
    );
    for (const { data, start, end, scale } of lists) {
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
