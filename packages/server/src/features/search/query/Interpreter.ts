import { type Token, tokenizeText } from '../analysis/tokenizer';
import { hasMatches, type MatchList, NO_MATCHES } from '../indexing/matchList';
import type { SearchIndex } from '../indexing/SearchIndex';
import { buildClauses, type Clause, isMatched } from './clauses';
import {
  findFullMatches,
  isSignificant,
  weighClauses,
  type WeightedClause,
} from './scoring';

/** Further words are ignored, and reported as dropped. */
export const MAX_QUERY_WORDS = 24;
/** The words that one request may evaluate, summed over all the corrections that it tries. */
const MAX_EVALUATED_WORDS = 72;

/** One reading of the typed text, with its results. */
export interface Interpretation {
  text: string;
  clauses: Clause[];
  matchedClauses: WeightedClause[];
  excessTokens: Token[];
  /** The products that match all of `matchedClauses`. */
  fullMatches: MatchList;
}

export interface QueryOptions {
  /** Whether the shopper is still typing the last word. */
  completesLastWord?: boolean;
  fixedWeights?: number[];
}

export function countUnmatched({
  clauses,
  matchedClauses,
}: Interpretation): number {
  return clauses.length - matchedClauses.length;
}

export function isComplete(interpretation: Interpretation): boolean {
  return (
    countUnmatched(interpretation) === 0 &&
    hasMatches(interpretation.fullMatches)
  );
}

/** Evaluates the candidate readings of one query, within a fixed budget. */
export class Interpreter {
  private evaluatedWordCount = 0;

  constructor(
    readonly index: SearchIndex,
    private readonly options: QueryOptions,
  ) {}

  hasBudget(): boolean {
    return this.evaluatedWordCount < MAX_EVALUATED_WORDS;
  }

  /** Charges the budget for work that costs about as much as evaluating `wordCount` words. */
  spendBudget(wordCount: number): void {
    this.evaluatedWordCount += wordCount;
  }

  isUnfinished(text: string, token: Token | undefined): boolean {
    return !!this.options.completesLastWord && token?.end === text.length;
  }

  interpretText(text: string, looseIndex = -1): Interpretation {
    const { index, options } = this;
    const tokens = tokenizeText(text);
    const excessTokens = tokens.splice(MAX_QUERY_WORDS);
    this.spendBudget(tokens.length);

    const isTyping = this.isUnfinished(text, tokens.at(-1));
    const clauses = buildClauses(
      index,
      tokens,
      looseIndex,
      isTyping ? tokens.length - 1 : -1,
    );
    const matchedClauses = weighClauses(
      index,
      clauses.filter(isMatched),
      options.fixedWeights,
    );
    const hasSignificantMatch =
      matchedClauses.length === clauses.length ||
      matchedClauses.some(({ clause }) => isSignificant(index, clause));
    const fullMatches = hasSignificantMatch
      ? findFullMatches(matchedClauses)
      : NO_MATCHES;
    return { text, clauses, matchedClauses, excessTokens, fullMatches };
  }
}
