import { transliterateWord } from '../analysis/folding';
import { isCyrillic, replaceCyrillicHomoglyphs } from '../analysis/letters';
import { MAX_CODE_LETTERS, type Token } from '../analysis/tokenizer';
import type { SearchIndex } from '../indexing/SearchIndex';
import type { Term, Vocabulary } from '../indexing/Vocabulary';
import { findCompletions } from './completions';
import {
  MATCH_QUALITY,
  matchWord,
  matchWordLoosely,
  type TermMatches,
} from './wordMatching';

/** A lone prefix has no other word to narrow its completions, so suggestions search only the likeliest. */
const MAX_SINGLE_TOKEN_COMPLETIONS = 4;

const MIN_INNER_PREFIX_LENGTH = 3;

export interface LooseContext {
  isOnlyToken: boolean;
  isLast: boolean;
  /** Whether the shopper is still typing the token. */
  isUnfinished: boolean;
}

/** Finds `token` as a part of a model code, whose Latin letters shoppers also type in Cyrillic. */
export function findCodeParts(
  vocabulary: Vocabulary,
  { text, isNumber }: Token,
): Term[] {
  if (!isNumber && text.length > MAX_CODE_LETTERS) return [];
  const spellings = isCyrillic(text)
    ? [text, replaceCyrillicHomoglyphs(text), transliterateWord(text)]
    : [text];
  return spellings
    .map(spelling => vocabulary.findCode(spelling))
    .filter(term => term !== undefined);
}

/** Finds the terms that `token` matches without a correction. Digits are never approximate. */
export function matchToken(vocabulary: Vocabulary, token: Token): TermMatches {
  if (!token.isNumber && !token.isCodePart)
    return matchWord(vocabulary, token.text);
  const matches = new Map<Term, number>(
    token.isNumber
      ? vocabulary
          .findNumbers(token.text, token.unit)
          .map(term => [term, MATCH_QUALITY.exact])
      : matchWord(vocabulary, token.text),
  );
  for (const term of token.unit ? [] : findCodeParts(vocabulary, token)) {
    matches.set(
      term,
      token.isCodePart ? MATCH_QUALITY.exact : MATCH_QUALITY.codePart,
    );
  }
  return matches;
}

/** Extends `matchToken` with completions of `token` and with its loose matches. */
export function matchTokenLoosely(
  index: SearchIndex,
  token: Token,
  { isUnfinished, isOnlyToken, isLast }: LooseContext,
): TermMatches {
  const { vocabulary } = index;
  const matches = new Map(matchToken(vocabulary, token));
  const addTerms = (terms: Term[], quality: number): void => {
    for (const term of terms) {
      if (quality > (matches.get(term) ?? 0)) matches.set(term, quality);
    }
  };
  if (token.isCodePart) {
    addTerms(findCodeParts(vocabulary, token), MATCH_QUALITY.loose);
    // Letters that read as a unit end the number before them, and one digit starts too many numbers.
    if (token.unit || (token.isNumber && token.text.length === 1))
      return matches;
    matches.set(
      { text: token.text, kind: 'code', shape: undefined, isPrefix: true },
      MATCH_QUALITY.loose,
    );
  } else if (token.isNumber) {
    // While typing "wv 9496mg", its beginning "9496m" reads as a length.
    if (token.unit && isUnfinished)
      addTerms(findCodeParts(vocabulary, token), MATCH_QUALITY.loose);
  } else {
    const mayBePrefix = isLast || token.text.length >= MIN_INNER_PREFIX_LENGTH;
    const completions = mayBePrefix ? findCompletions(index, token.text) : [];
    addTerms(
      isUnfinished && isOnlyToken
        ? completions.slice(0, MAX_SINGLE_TOKEN_COMPLETIONS)
        : completions,
      MATCH_QUALITY.prefix,
    );
    // A word that is still being typed has no ending yet.
    if (!isUnfinished || completions.length === 0) {
      addTerms(matchWordLoosely(vocabulary, token.text), MATCH_QUALITY.loose);
    }
    if (!isOnlyToken || completions.length === 0) {
      addTerms(findCodeParts(vocabulary, token), MATCH_QUALITY.loose);
    }
  }
  return matches;
}
