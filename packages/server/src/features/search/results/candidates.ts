import type { Token } from '../analysis/tokenizer';
import { countMatches, type MatchList } from '../indexing/matchList';
import type { SearchIndex } from '../indexing/SearchIndex';
import { createCategoryBonus } from '../query/categoryBonus';
import { isMatched } from '../query/clauses';
import { isComplete } from '../query/Interpreter';
import { matchLabels } from '../query/labelMatching';
import { planQuery } from '../query/planQuery';
import { findPartialMatches } from '../query/scoring';
import { listSubtreeIds } from './filters';
import type { ScoredMatches } from './ResultCollector';

/** Partial matches follow fewer full matches than this, counted before filters so that facet counts hold. */
const MIN_SUFFICIENT_MATCHES = 10;

/** The products that the query text selects, before filters. */
interface Candidates {
  /** Disjoint lists. */
  fullMatches: ScoredMatches[];
  partialMatches?: ScoredMatches;
  weights: number[];
  correctedQuery: string | null;
  droppedWords: string[];
}

function createUnscoredCandidates(fullMatches: MatchList[]): Candidates {
  return {
    fullMatches: fullMatches.map(matches => ({ matches })),
    weights: [],
    correctedQuery: null,
    droppedWords: [],
  };
}

/** Selects the products of `categoryIds`, or all products. */
export function listCandidates(
  index: SearchIndex,
  categoryIds: Set<string> | undefined,
): Candidates {
  return createUnscoredCandidates(
    categoryIds
      ? [...categoryIds].map(id => index.getCategoryMatches(id))
      : [index.getAllMatches()],
  );
}

/** Product ids, and names of departments such as "TV & audio", are not indexed as words. */
function findByIdentifier(
  index: SearchIndex,
  text: string,
): Candidates | undefined {
  const document =
    index.documents.findDocument(text) ??
    index.documents.findDocument(text.toUpperCase());
  if (document !== undefined) {
    const data = Int32Array.of(document, 0, 0);
    return createUnscoredCandidates([
      { data, start: 0, end: data.length, scale: 1 },
    ]);
  }
  const categories = index.definitions
    .findCategoriesByName(text)
    .filter(category => index.countCategoryProducts(category) > 0);
  return categories.length > 0
    ? listCandidates(index, listSubtreeIds(categories))
    : undefined;
}

function removeTokens(text: string, tokens: Token[]): string {
  return tokens
    .reduceRight(
      (rest, { start, end }) =>
        rest.slice(0, start).trimEnd() + rest.slice(end),
      text,
    )
    .trim();
}

export function searchCandidates(
  index: SearchIndex,
  text: string,
  fixedWeights: number[] | undefined,
): Candidates {
  const plan = planQuery(index, text, { fixedWeights });
  const isLiteral = plan.text === text && isComplete(plan);
  const identifiedCandidates = isLiteral
    ? undefined
    : findByIdentifier(index, text);
  if (identifiedCandidates) return identifiedCandidates;

  const { clauses, matchedClauses, fullMatches } = plan;
  const needsPartialMatches =
    matchedClauses.length > 1 &&
    countMatches(fullMatches) < MIN_SUFFICIENT_MATCHES;
  const droppedTokens: Token[] = [
    ...clauses.filter(clause => !isMatched(clause)).map(({ token }) => token),
    ...plan.excessTokens,
  ];
  const labelMatches = matchLabels(
    index,
    matchedClauses.map(({ clause }) => clause),
  );
  return {
    fullMatches: [
      {
        matches: fullMatches,
        getCategoryBonus: createCategoryBonus(
          index,
          matchedClauses,
          labelMatches,
          'full',
        ),
      },
    ],
    partialMatches: needsPartialMatches
      ? {
          matches: findPartialMatches(index, matchedClauses, fullMatches),
          getCategoryBonus: createCategoryBonus(
            index,
            matchedClauses,
            labelMatches,
            'partial',
          ),
        }
      : undefined,
    weights: matchedClauses.map(({ weight }) => weight),
    correctedQuery:
      plan.text === text ? null : removeTokens(plan.text, droppedTokens),
    droppedWords: droppedTokens.map(({ start, end }) =>
      plan.text.slice(start, end),
    ),
  };
}
