import { getEnglishSingulars } from '../analysis/stemming';
import type { Token } from '../analysis/tokenizer';
import {
  countMatches,
  type MatchList,
  unionMatches,
} from '../indexing/matchList';
import type { SearchIndex } from '../indexing/SearchIndex';
import type { Term } from '../indexing/Vocabulary';
import { type Alternative, matchAlternatives } from './alternatives';
import {
  expandTerms,
  expandToken,
  type TermExpansion,
  type TokenExpansion,
} from './tokenExpansion';
import { findCodeParts } from './tokenMatching';
import { MATCH_QUALITY, matchWord } from './wordMatching';

const MIN_JOINED_LENGTH = 4;

/** One word of the query. */
export interface Clause {
  token: Token;
  expansion: TokenExpansion;
  /** Alternatives that span several words. Each is listed in every clause that it spans. */
  spans: Alternative[];
  /** Whether the token matches a product without loose matching, or is unfinished and matches with it. */
  isStrictMatch: boolean;
  /** Nonempty lists whose union is the products of `expansion` and `spans`. */
  matchLists: MatchList[];
  /** The document frequency of the most common alternative. */
  documentCount: number;
}

export function isMatched(clause: Clause): boolean {
  return clause.matchLists.length > 0;
}

export function listAlternatives({ expansion, spans }: Clause): Alternative[] {
  return spans.length > 0
    ? [...expansion.alternatives, ...spans]
    : expansion.alternatives;
}

function addSpan(
  clauses: Clause[],
  start: number,
  end: number,
  span: Alternative,
): void {
  const subsumesSpan = ({ target, quality }: Alternative): boolean =>
    target === span.target && quality >= span.quality;
  for (let index = start; index < end; index++) {
    const { expansion, spans } = clauses[index]!;
    if (!spans.some(subsumesSpan) && !expansion.alternatives.some(subsumesSpan))
      spans.push(span);
  }
}

function getContinuationQuality(
  clause: Clause | undefined,
  term: Term,
): number {
  if (!clause) return 0;
  const { terms, prefixKey } = clause.expansion;
  const isCompletion =
    prefixKey !== undefined && term.shape?.foldedKey.startsWith(prefixKey);
  return terms.get(term) ?? (isCompletion ? MATCH_QUALITY.prefix : 0);
}

/** Adds the synonym phrases that the clauses from `start` to `end` begin and the following clauses continue. */
function addSynonymPhrases(
  clauses: Clause[],
  start: number,
  end: number,
  { phraseStarts }: TermExpansion,
): void {
  for (const { phrase, quality: firstQuality } of phraseStarts) {
    let quality = firstQuality;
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
    addSpan(clauses, start, end + phrase.terms.length - 1, {
      type: 'synonyms',
      target: phrase.group,
      quality: quality * MATCH_QUALITY.synonym,
    });
  }
}

/** Reads two neighbouring words as one: "dish washer". */
function addJoinedWords(
  index: SearchIndex,
  clauses: Clause[],
  start: number,
): void {
  const { vocabulary } = index;
  const [left, right] = [clauses[start]!, clauses[start + 1]!];
  const word = left.token.text + right.token.text;
  if (word.length < MIN_JOINED_LENGTH) return;
  // Two valid words are one only in that word's own spelling, which spares most queries an analysis.
  const isValid = ({ token, expansion }: Clause): boolean =>
    token.isCodePart ||
    vocabulary.wordsByText.has(token.text) ||
    (expansion === right.expansion && expansion.documentCount > 0);
  if (
    isValid(left) &&
    isValid(right) &&
    !getEnglishSingulars(word).some(form => vocabulary.wordsByText.has(form))
  )
    return;

  const expansion = expandTerms(index, matchWord(vocabulary, word));
  for (const alternative of expansion.alternatives)
    addSpan(clauses, start, start + 2, alternative);
  addSynonymPhrases(clauses, start, start + 2, expansion);
}

function listCodeTerms(
  { vocabulary }: SearchIndex,
  { token, expansion }: Clause,
): Term[] {
  if (!token.isNumber && !token.isCodePart)
    return findCodeParts(vocabulary, token);
  return [...expansion.terms.keys()].filter(term => term.kind === 'code');
}

/** Reads neighbouring letters and digits as one model code: "wv 9496". */
function addModelCodes(
  index: SearchIndex,
  clauses: Clause[],
  start: number,
): void {
  for (const left of listCodeTerms(index, clauses[start]!)) {
    for (const right of listCodeTerms(index, clauses[start + 1]!)) {
      const quality =
        left.isPrefix || right.isPrefix
          ? MATCH_QUALITY.prefix
          : MATCH_QUALITY.exact;
      addSpan(clauses, start, start + 2, {
        type: 'phrase',
        target: [left, right],
        quality,
      });
    }
  }
}

function matchSpans(
  { postings, vocabulary }: SearchIndex,
  clause: Clause,
): void {
  const spanLists = matchAlternatives(postings, vocabulary, clause.spans);
  if (spanLists.length === 0) return;
  const lists = [...clause.matchLists, ...spanLists];
  clause.matchLists = lists;
  clause.documentCount = Math.max(
    clause.documentCount,
    ...spanLists.map(countMatches),
  );
  // Prefixes, model codes and split words seldom recur, and the rarest word of a query narrows them cheaply.
  if (lists.length === 1 || clause.expansion.prefixKey !== undefined) return;

  let cacheKey = clause.expansion.cacheKey;
  for (const { type, target, quality } of clause.spans) {
    if (type !== 'synonyms') return;
    cacheKey += ` ${target.id}:${Math.round(quality * 100)}`;
  }
  clause.matchLists = [
    postings.cache.getMatches(cacheKey, () => unionMatches(lists)),
  ];
}

function createClauses(
  index: SearchIndex,
  tokens: Token[],
  expansions: TokenExpansion[],
): Clause[] {
  const clauses = expansions.map((expansion, tokenIndex): Clause => ({
    token: tokens[tokenIndex]!,
    expansion,
    spans: [],
    isStrictMatch: false,
    matchLists: expansion.matchLists,
    documentCount: expansion.documentCount,
  }));
  for (let start = 0; start + 1 < clauses.length; start++) {
    addSynonymPhrases(clauses, start, start + 1, expansions[start]!);
    const { isNumber } = tokens[start]!;
    if (isNumber !== tokens[start + 1]!.isNumber)
      addModelCodes(index, clauses, start);
    else if (!isNumber) addJoinedWords(index, clauses, start);
  }
  for (const clause of clauses) matchSpans(index, clause);
  return clauses;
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
  const expandLoosely = (tokenIndex: number): TokenExpansion =>
    expandToken(index, tokens[tokenIndex]!, {
      isUnfinished: tokenIndex === unfinishedIndex,
      isOnlyToken: tokens.length === 1,
      isLast: tokenIndex === tokens.length - 1,
    });
  const strictClauses = createClauses(
    index,
    tokens,
    tokens.map((token, tokenIndex) =>
      tokenIndex === unfinishedIndex
        ? expandLoosely(tokenIndex)
        : expandToken(index, token),
    ),
  );
  const expansions = strictClauses.map((clause, tokenIndex) =>
    isMatched(clause) && tokenIndex !== looseIndex
      ? clause.expansion
      : expandLoosely(tokenIndex),
  );
  const isUnchanged = strictClauses.every(
    ({ expansion }, tokenIndex) => expansion === expansions[tokenIndex],
  );
  const clauses = isUnchanged
    ? strictClauses
    : createClauses(index, tokens, expansions);
  clauses.forEach((clause, tokenIndex) => {
    clause.isStrictMatch = isMatched(
      tokenIndex === unfinishedIndex ? clause : strictClauses[tokenIndex]!,
    );
  });
  return clauses;
}
