import { collapseLetters, foldLetters } from './folding';
import { isCyrillic } from './letters';

/** Pairs of a typed vowel and the vowel that it may stand for. */
const VOWEL_SUBSTITUTIONS = new Set(['оө', 'уү', 'уө', 'еэ', 'эе']);

/** What comparing two words needs, computed once for each. */
export interface WordShape {
  text: string;
  isCyrillic: boolean;
  foldedText: string;
  /** `foldedText` without doubled letters. */
  foldedKey: string;
  hasLongRoot: boolean;
  /** The first vowel, if the word is Cyrillic. */
  rootVowel: string | undefined;
}

export function analyzeWord(text: string): WordShape {
  const foldedText = foldLetters(text);
  return {
    text,
    isCyrillic: isCyrillic(text),
    foldedText,
    foldedKey: collapseLetters(foldedText),
    hasLongRoot: /^[^aeiu]*i?([aeiu])\1/.test(foldedText),
    rootVowel: /[аеёиоөуүыэюя]/.exec(text)?.[0],
  };
}

/** Folding merges short words that differ only in their first vowel, such as ор (bed) and уур (steam). */
export function hasCompatibleRoot(
  typedWord: WordShape,
  candidate: WordShape,
): boolean {
  const { rootVowel } = typedWord;
  return (
    typedWord.hasLongRoot === candidate.hasLongRoot &&
    (!rootVowel ||
      !candidate.rootVowel ||
      rootVowel === candidate.rootVowel ||
      VOWEL_SUBSTITUTIONS.has(rootVowel + candidate.rootVowel))
  );
}
