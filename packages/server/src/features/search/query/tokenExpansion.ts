import { foldWord } from '../analysis/folding';
import type { Token } from '../analysis/tokenizer';
import {
  copyMatches,
  countMatches,
  type MatchList,
  unionMatches,
} from '../indexing/matchList';
import type { SearchIndex } from '../indexing/SearchIndex';
import type { SynonymPhrase } from '../indexing/synonyms';
import { type Alternative, matchAlternatives } from './alternatives';
import {
  type LooseContext,
  matchToken,
  matchTokenLoosely,
} from './tokenMatching';
import { MATCH_QUALITY, type TermMatches } from './wordMatching';

/** Prefixes and numbers are too many to keep a long merged list for each. */
const MAX_MERGED_MATCHES = 1000;

export interface TermExpansion {
  /** The terms, and the synonym groups that list one of them as a whole phrase. */
  alternatives: Alternative[];
  /** The longer synonym phrases that start with one of the terms. */
  phraseStarts: { phrase: SynonymPhrase; quality: number }[];
}

/** What a token matches whatever its neighbours are. Queries share it, so it must not be modified. */
export interface TokenExpansion extends TermExpansion {
  cacheKey: string;
  terms: TermMatches;
  /** The token's folded key, if `terms` includes completions and loose matches. */
  prefixKey: string | undefined;
  /** Nonempty lists whose union is the products of all alternatives. */
  matchLists: MatchList[];
  /** The labels of each alternative that has any. */
  labelLists: MatchList[];
  /** The document frequency of the most common alternative. */
  documentCount: number;
}

export function expandTerms(
  { synonyms }: SearchIndex,
  terms: TermMatches,
): TermExpansion {
  const expansion: TermExpansion = { alternatives: [], phraseStarts: [] };
  const { alternatives, phraseStarts } = expansion;
  terms.forEach((quality, term) => {
    alternatives.push({ type: 'term', target: term, quality });
    for (const phrase of synonyms.phrasesByFirstTerm.get(term) ?? []) {
      if (phrase.terms.length > 1) {
        phraseStarts.push({ phrase, quality });
        continue;
      }
      const groupQuality = quality * MATCH_QUALITY.synonym;
      const previous = alternatives.find(
        ({ target }) => target === phrase.group,
      );
      if (previous) previous.quality = Math.max(previous.quality, groupQuality);
      else
        alternatives.push({
          type: 'synonyms',
          target: phrase.group,
          quality: groupQuality,
        });
    }
  });
  return expansion;
}

function formatCacheKey(
  { text, unit, isCodePart }: Token,
  context: LooseContext | undefined,
): string {
  const flags = [
    isCodePart,
    context,
    context?.isOnlyToken,
    context?.isLast,
    context?.isUnfinished,
  ];
  const flagBits = flags.reduce(
    (bits: number, flag) => bits * 2 + (flag ? 1 : 0),
    0,
  );
  return `${flagBits}${unit?.symbol.en ?? ''}:${text}`;
}

/** With a `looseContext`, the expansion includes completions and loose matches. */
export function expandToken(
  index: SearchIndex,
  token: Token,
  looseContext?: LooseContext,
): TokenExpansion {
  const { postings, vocabulary, labelIndex } = index;
  const cacheKey = formatCacheKey(token, looseContext);
  return postings.cache.getValue(cacheKey, () => {
    const terms = looseContext
      ? matchTokenLoosely(index, token, looseContext)
      : matchToken(vocabulary, token);
    const { alternatives, phraseStarts } = expandTerms(index, terms);
    const lists = matchAlternatives(postings, vocabulary, alternatives);
    const isWholeWord = !looseContext && !token.isNumber && !token.isCodePart;
    const matchCount = lists.reduce((sum, list) => sum + countMatches(list), 0);
    const shouldMerge =
      lists.length > 1 && (isWholeWord || matchCount <= MAX_MERGED_MATCHES);
    const union = shouldMerge ? copyMatches(unionMatches(lists)) : undefined;
    const expansion: TokenExpansion = {
      cacheKey,
      terms,
      prefixKey: looseContext && foldWord(token.text),
      alternatives,
      phraseStarts,
      matchLists: union ? [union] : lists,
      labelLists: matchAlternatives(
        labelIndex.postings,
        vocabulary,
        alternatives,
      ),
      documentCount: Math.max(0, ...lists.map(countMatches)),
    };
    return [expansion, union?.data.byteLength ?? 0];
  });
}
