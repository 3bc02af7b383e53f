import { convertKeyboardLayouts } from '../analysis/keyboardLayouts';
import { type Token, tokenizeText } from '../analysis/tokenizer';
import type { SearchIndex } from '../indexing/SearchIndex';
import type { Clause } from './clauses';
import type { Interpretation } from './Interpreter';
import { isKnownWord } from './spelling';
import { MATCH_QUALITY, matchWord, matchWordLoosely } from './wordMatching';

const MIN_PREFIX_LENGTH = 3;
const MIN_APPROXIMATE_LENGTH = 6;

type WordTest = (index: SearchIndex, word: string) => boolean;

/** A conversion yields arbitrary letters, so the spelling must agree, unless it is a Latin label's in Cyrillic. */
export const isExactWord: WordTest = (index, word) => {
  for (const [term, quality] of matchWord(index.vocabulary, word)) {
    const hasSameSpelling =
      word.length < MIN_APPROXIMATE_LENGTH
        ? word === term.text
        : word.startsWith(term.text.slice(0, MIN_PREFIX_LENGTH));
    const isLatinName =
      quality === MATCH_QUALITY.folded &&
      word.length >= MIN_PREFIX_LENGTH &&
      !term.shape?.isCyrillic;
    if (
      hasSameSpelling
        ? index.isInUse(term)
        : isLatinName && index.isLabelTerm(term)
    )
      return true;
  }
  return false;
};

export const isApproximateWord: WordTest = (index, word) => {
  const { vocabulary } = index;
  if (word.length < MIN_PREFIX_LENGTH) return false;
  if (!vocabulary.textTree.atPrefix(word).values().next().done) return true;
  return (
    word.length >= MIN_APPROXIMATE_LENGTH &&
    (vocabulary.textTree.fuzzyGet(word, 1).size > 0 ||
      matchWordLoosely(vocabulary, word).length > 0)
  );
};

function isRecognized(
  index: SearchIndex,
  token: Token,
  isWord: WordTest,
): boolean {
  const { vocabulary } = index;
  if (token.unit)
    return vocabulary.findNumbers(token.text, token.unit).length > 0;
  if (token.isCodePart) return vocabulary.findCode(token.text) !== undefined;
  return !token.isNumber && isWord(index, token.text);
}

function isConversionCandidate(
  index: SearchIndex,
  { token, isStrictMatch }: Clause,
): boolean {
  // The letters of a unit in the wrong layout, as in "120vb", also pass for a part of a model code.
  if (token.isCodePart) return true;
  return !isStrictMatch && !token.isNumber && !isKnownWord(index, token.text);
}

/**
 * Retypes each unrecognized run of characters in another keyboard layout, if that gives known words.
 * It works between spaces, since punctuation keys are letters in the Cyrillic layouts.
 */
export function correctLayout(
  index: SearchIndex,
  { text, clauses }: Interpretation,
  isWord: WordTest,
): string {
  const candidateClauses = clauses.filter(clause =>
    isConversionCandidate(index, clause),
  );
  if (candidateClauses.length === 0) return text;
  return text.replace(/\S+/g, (chunk, start: number) => {
    const end = start + chunk.length;
    if (
      !candidateClauses.some(
        ({ token }) => token.start >= start && token.start < end,
      )
    )
      return chunk;
    const conversion = convertKeyboardLayouts(chunk).find(candidate => {
      const tokens = tokenizeText(candidate);
      return (
        tokens[0]?.start === 0 &&
        tokens.at(-1)?.end === candidate.length &&
        tokens.every(token => isRecognized(index, token, isWord))
      );
    });
    return conversion ?? chunk;
  });
}
