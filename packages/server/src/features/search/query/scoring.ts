import { BASE_WEIGHT } from '../indexing/fields';
import {
  countMatches,
  hasMatches,
  intersectMatches,
  type MatchList,
  NO_MATCHES,
  scaleMatches,
  subtractMatches,
  unionMatches,
  unionMatchPair,
} from '../indexing/matchList';
import type { SearchIndex } from '../indexing/SearchIndex';
import { type Clause, listAlternatives } from './clauses';

const IDF_SCALE = 10;
/** Makes two common words outweigh one rare word. */
const MIN_CLAUSE_WEIGHT = 35;
export const MAX_CLAUSE_WEIGHT = 300;
/** The bonus for two adjacent words, as a fraction of their average score. */
const ADJACENCY_FACTOR = 0.3;
/** The most frequent words of a longer query have the longest posting lists and the lowest IDF. */
const MAX_PARTIAL_CLAUSES = 8;

/** A clause that matches some product. */
export interface WeightedClause {
  clause: Clause;
  /** Grows with the inverse document frequency. It is an integer that a cursor can carry. */
  weight: number;
}

/** `fixedWeights` come from a cursor: they keep scores stable while the catalog changes between pages. */
export function weighClauses(
  index: SearchIndex,
  clauses: Clause[],
  fixedWeights: number[] = [],
): WeightedClause[] {
  const productCount = index.countProducts();
  return clauses.map((clause, clauseIndex) => ({
    clause,
    weight:
      fixedWeights.length === clauses.length
        ? fixedWeights[clauseIndex]!
        : Math.round(
            MIN_CLAUSE_WEIGHT +
              IDF_SCALE * Math.log(1 + productCount / clause.documentCount),
          ),
  }));
}

function getWeightedLists({ clause, weight }: WeightedClause): MatchList[] {
  return clause.matchLists.map(list => scaleMatches(list, weight));
}

function getAdjacencyBonus(
  left: WeightedClause,
  right: WeightedClause,
): number {
  return Math.round(
    (ADJACENCY_FACTOR * BASE_WEIGHT * (left.weight + right.weight)) / 2,
  );
}

function estimateUnionCost({ clause: { matchLists } }: WeightedClause): number {
  return (
    matchLists.length *
    matchLists.reduce((sum, list) => sum + countMatches(list), 0)
  );
}

/** Returns the products that match every clause. */
export function findFullMatches(clauses: WeightedClause[]): MatchList {
  if (clauses.length === 0) return NO_MATCHES;
  // Growing outwards from the rarest clause keeps each intermediate list short and word order intact.
  const costs = clauses.map(estimateUnionCost);
  const rarestIndex = costs.indexOf(Math.min(...costs));
  let matches = unionMatches(getWeightedLists(clauses[rarestIndex]!));
  for (let index = rarestIndex + 1; index < clauses.length; index++) {
    const bonus = getAdjacencyBonus(clauses[index - 1]!, clauses[index]!);
    matches = unionMatches(
      getWeightedLists(clauses[index]!).map(list =>
        intersectMatches(matches, list, bonus),
      ),
    );
  }
  for (let index = rarestIndex - 1; index >= 0; index--) {
    const bonus = getAdjacencyBonus(clauses[index]!, clauses[index + 1]!);
    matches = unionMatches(
      getWeightedLists(clauses[index]!).map(list =>
        intersectMatches(list, matches, bonus),
      ),
    );
  }
  return matches;
}

/** A number or a part of a model code is not selective without the rest of the query. */
export function isSignificant(index: SearchIndex, clause: Clause): boolean {
  const { token } = clause;
  return (
    !token.isNumber &&
    !token.isCodePart &&
    token.text.length > 1 &&
    listAlternatives(clause).some(
      ({ type, target }) =>
        type === 'synonyms' ||
        (type === 'term' &&
          target.kind === 'word' &&
          index.postings.countDocuments(target) > 0),
    )
  );
}

/** Returns the products that match a significant clause but not every clause. */
export function findPartialMatches(
  index: SearchIndex,
  allClauses: WeightedClause[],
  fullMatches: MatchList,
): MatchList {
  const rarestClauses = allClauses
    .toSorted((a, b) => b.weight - a.weight)
    .slice(0, MAX_PARTIAL_CLAUSES);
  const clauses = allClauses.filter(clause => rarestClauses.includes(clause));
  const significantClauses = clauses.filter(({ clause }) =>
    isSignificant(index, clause),
  );
  if (significantClauses.length === 0) return NO_MATCHES;

  let matches = NO_MATCHES;
  const significantLists: MatchList[] = [];
  const excludedLists = [fullMatches];
  clauses.forEach((weightedClause, clauseIndex) => {
    const { clause } = weightedClause;
    const list = unionMatches(getWeightedLists(weightedClause));
    const bonus = getAdjacencyBonus(
      clauses[clauseIndex - 1] ?? weightedClause,
      weightedClause,
    );
    matches = unionMatchPair(matches, list, bonus);
    if (significantClauses.includes(weightedClause))
      significantLists.push(scaleMatches(list, 0));
    // Once the requested size exists, a product of another size is not a partial match.
    if (clause.token.unit && hasMatches(fullMatches)) {
      const sameDimension = index.postings.getMatches(
        clause.token.unit.baseSymbol,
      );
      excludedLists.push(subtractMatches(sameDimension, list));
    }
  });
  if (significantClauses.length < clauses.length)
    matches = intersectMatches(matches, unionMatches(significantLists), 0);
  return excludedLists.filter(hasMatches).reduce(subtractMatches, matches);
}
