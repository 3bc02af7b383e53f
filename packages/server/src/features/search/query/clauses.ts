import { foldWord } from '../analysis/folding';
import { getEnglishSingulars } from '../analysis/stemming';
import type { Token } from '../analysis/tokenizer';
import {
  countMatches,
  hasMatches,
  type MatchList,
} from '../indexing/matchList';
import type { SearchIndex } from '../indexing/SearchIndex';
import type { Term } from '../indexing/Vocabulary';
import {
  type Alternative,
  matchAlternative,
  mergeAlternatives,
} from './alternatives';
import { findCodeParts, matchToken, matchTokenLoosely } from './tokenMatching';
import { matchWord, QUALITY, type TermMatches } from './wordMatching';

const MIN_JOINED_LENGTH = 4;

/** One word of the query. A phrase is an alternative of each word that it spans. */
export interface Clause {
  token: Token;
  terms: TermMatches;
  /** The token's folded key, once `terms` includes completions and loose matches. */
  prefixKey: string | undefined;
  /** Whether the token matches a product without those, or is unfinished and matches with them. */
  isStrictMatch: boolean;
  /** Keyed by target, so that each has only its best quality. */
  alternatives: Map<object, Alternative>;
  /** Nonempty lists whose union is the products of all alternatives. */
  matchLists: MatchList[];
  /** The document frequency of the most common alternative. */
  documentCount: number;
}

export function isMatched(clause: Clause): boolean {
  return clause.matchLists.length > 0;
}

function addAlternative(
  clauses: Clause[],
  start: number,
  end: number,
  alternative: Alternative,
): void {
  for (let index = start; index < end; index++) {
    const { alternatives } = clauses[index]!;
    const { target, quality } = alternative;
    if (quality > (alternatives.get(target)?.quality ?? 0)) {
      alternatives.set(target, alternative);
    }
  }
}

function getContinuationQuality(
  clause: Clause | undefined,
  term: Term,
): number {
  if (!clause) return 0;
  const { terms, prefixKey } = clause;
  const isCompletion =
    prefixKey !== undefined && term.shape?.foldedKey.startsWith(prefixKey);
  return terms.get(term) ?? (isCompletion ? QUALITY.prefix : 0);
}

/** Adds the terms that the clauses from `start` to `end` spell, and the synonym phrases that begin with them. */
function addTerms(
  index: SearchIndex,
  clauses: Clause[],
  start: number,
  end: number,
  terms: TermMatches,
): void {
  terms.forEach((termQuality, term) => {
    addAlternative(clauses, start, end, {
      type: 'term',
      target: term,
      quality: termQuality,
    });
    for (const phrase of index.synonyms.phrasesByFirstTerm.get(term) ?? []) {
      let quality = termQuality;
      for (
        let offset = 1;
        offset < phrase.terms.length && quality > 0;
        offset++
      ) {
        quality = Math.min(
          quality,
          getContinuationQuality(
            clauses[end + offset - 1],
            phrase.terms[offset]!,
          ),
        );
      }
      if (quality === 0) continue;
      addAlternative(clauses, start, end + phrase.terms.length - 1, {
        type: 'synonyms',
        target: phrase.group,
        quality: quality * QUALITY.synonym,
      });
    }
  });
}

/** Adds the readings of two neighbouring tokens as one word ("dish washer") or one model code ("wv 9496"). */
function addJoinedTokens(
  index: SearchIndex,
  clauses: Clause[],
  start: number,
): void {
  const { vocabulary } = index;
  const pair = clauses.slice(start, start + 2) as [Clause, Clause];
  const [{ token: left }, { token: right }] = pair;
  if (!left.isNumber && !right.isNumber) {
    const word = left.text + right.text;
    // Two valid words are one only in that word's own spelling, which spares most queries an analysis.
    const areValidWords = pair.every(({ token }) =>
      vocabulary.wordsByText.has(token.text),
    );
    if (
      word.length < MIN_JOINED_LENGTH ||
      (areValidWords &&
        !getEnglishSingulars(word).some(form =>
          vocabulary.wordsByText.has(form),
        ))
    )
      return;
    addTerms(index, clauses, start, start + 2, matchWord(vocabulary, word));
  } else if (left.isNumber !== right.isNumber) {
    const [leftTerms, rightTerms] = pair.map(({ token, terms }) =>
      token.isNumber
        ? [...terms.keys()].filter(term => term.kind === 'code')
        : findCodeParts(vocabulary, token),
    );
    for (const leftTerm of leftTerms!) {
      for (const rightTerm of rightTerms!) {
        addAlternative(clauses, start, start + 2, {
          type: 'phrase',
          target: [leftTerm, rightTerm],
          quality: QUALITY.exact,
        });
      }
    }
  }
}

function resolveAlternatives(index: SearchIndex, clauses: Clause[]): void {
  clauses.forEach((clause, start) => {
    addTerms(index, clauses, start, start + 1, clause.terms);
    if (start + 1 < clauses.length) addJoinedTokens(index, clauses, start);
  });
  for (const clause of clauses) {
    clause.matchLists = [];
    for (const alternative of clause.alternatives.values()) {
      const matches = matchAlternative(
        index.postings,
        index.vocabulary,
        alternative,
      );
      if (!hasMatches(matches)) continue;
      clause.matchLists.push(matches);
      clause.documentCount = Math.max(
        clause.documentCount,
        countMatches(matches),
      );
    }
  }
}

/**
 * Builds one clause per token. A token is matched loosely if it matches no product strictly,
 * or is at `looseIndex` or `unfinishedIndex`.
 */
export function buildClauses(
  index: SearchIndex,
  tokens: Token[],
  looseIndex: number,
  unfinishedIndex: number,
): Clause[] {
  const clauses = tokens.map((token): Clause => ({
    token,
    terms: matchToken(index.vocabulary, token),
    prefixKey: undefined,
    isStrictMatch: false,
    alternatives: new Map(),
    matchLists: [],
    documentCount: 0,
  }));
  resolveAlternatives(index, clauses);

  clauses.forEach((clause, tokenIndex) => {
    clause.isStrictMatch = isMatched(clause);
    const isUnfinished = tokenIndex === unfinishedIndex;
    if (!clause.isStrictMatch || isUnfinished || tokenIndex === looseIndex) {
      clause.prefixKey = foldWord(clause.token.text);
      clause.terms = matchTokenLoosely(index, clause.token, clause.terms, {
        isUnfinished,
        isAlone: clauses.length === 1,
        isLast: tokenIndex === clauses.length - 1,
      });
    }
  });
  if (clauses.some(clause => clause.prefixKey !== undefined)) {
    resolveAlternatives(index, clauses);
  }
  const unfinishedClause = clauses[unfinishedIndex];
  if (unfinishedClause)
    unfinishedClause.isStrictMatch = isMatched(unfinishedClause);
  for (const clause of clauses) {
    clause.matchLists = mergeAlternatives(
      index.postings,
      clause.alternatives.values(),
      clause.matchLists,
    );
  }
  return clauses;
}
