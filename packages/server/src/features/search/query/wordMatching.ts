import {
  foldLetters,
  foldWord,
  listAmbiguousSpellings,
} from '../analysis/folding';
import { isCyrillic } from '../analysis/letters';
import {
  getAmbiguousStems,
  getEnglishSingulars,
  getEnglishStems,
  getMongolianStems,
} from '../analysis/stemming';
import type { Term, Vocabulary } from '../indexing/Vocabulary';

/** The share of its score that a term keeps for each way of matching it. */
export const QUALITY = {
  exact: 1,
  englishPlural: 0.97,
  folded: 0.88,
  inflected: 0.8,
  synonym: 0.78,
  codePart: 0.8,
  prefix: 0.7,
  englishParticiple: 0.65,
  loose: 0.6,
};

/** From this length on, two words with one folded key are the same word. */
const MIN_UNAMBIGUOUS_LENGTH = 5;
const CYRILLIC_VOWEL_PATTERN = /[аеёиоөуүыэюя]/;
/** Pairs of a typed vowel and the vowel that it may stand for. */
const VOWEL_SUBSTITUTIONS = new Set(['оө', 'уү', 'уө', 'еэ', 'эе']);

/** Terms with the quality of their match. */
export type TermMatches = Map<Term, number>;

export function addTermMatch(
  matches: TermMatches,
  term: Term,
  quality: number,
): void {
  if (quality > (matches.get(term) ?? 0)) matches.set(term, quality);
}

function hasLongRootVowel(word: string): boolean {
  return /^[^aeiu]*i?([aeiu])\1/.test(foldLetters(word));
}

/** Folding merges short words that differ only in their first vowel, such as ор (bed) and уур (steam). */
function hasCompatibleRoot(word: string, candidate: string): boolean {
  
  if (hasLongRootVowel(word) !== hasLongRootVowel(candidate)) return false;
  const vowel = CYRILLIC_VOWEL_PATTERN.exec(word)?.[0];
  const candidateVowel = CYRILLIC_VOWEL_PATTERN.exec(candidate)?.[0];
  return (
    !vowel ||
    !candidateVowel ||
    vowel === candidateVowel ||
    VOWEL_SUBSTITUTIONS.has(vowel + candidateVowel)
  );
}

/** A Latin term is a name, which takes a Mongolian ending without changing itself: "samsungiin". */
function canInflectTo({ text }: Term, word: string): boolean {
  if (isCyrillic(text)) return true;
  if (isCyrillic(word)) return foldWord(word).startsWith(foldWord(text));
  return word.startsWith(text) && /^[gn]?(?:ii|uu)/.test(word.slice(text.length));
}

function findTerms(termsByKey: Map<string, Term[]>, keys: string[]): Term[] {
  return keys.flatMap(key => termsByKey.get(key) ?? []);
}

function addEnglishForms(
  matches: TermMatches,
  vocabulary: Vocabulary,
  word: string,
): void {
  const singulars = getEnglishSingulars(word);
  for (const term of findTerms(
    vocabulary.wordsByEnglishStem,
    getEnglishStems(word),
  )) {
    const isPlural = getEnglishSingulars(term.text).some(singular =>
      singulars.includes(singular),
    );
    addTermMatch(
      matches,
      term,
      isPlural ? QUALITY.englishPlural : QUALITY.englishParticiple,
    );
  }
}

/** Finds `word` itself, its spellings in the other script, and its common inflections. */
export function matchWord(vocabulary: Vocabulary, word: string): TermMatches {
  const matches: TermMatches = new Map();
  const exactTerm = vocabulary.wordsByText.get(word);
  if (exactTerm) matches.set(exactTerm, QUALITY.exact);
  const isLatin = !isCyrillic(word);
  if (isLatin) addEnglishForms(matches, vocabulary, word);

  const isEnglish = isLatin && matches.size > 0;

  const key = foldWord(word);
  for (const term of vocabulary.wordsByFoldedKey.get(key) ?? []) {
    // Folding would equate English words such as "pool" and "pull".
    if (isLatin && !isCyrillic(term.text)) continue;
    if (key.length >= MIN_UNAMBIGUOUS_LENGTH || hasCompatibleRoot(word, term.text)) {
      addTermMatch(matches, term, QUALITY.folded);
    }
  }
  if (isEnglish) return matches;
  for (const term of findTerms(vocabulary.wordsByMongolianStem, getMongolianStems(word))) {
    if (!matches.has(term) && canInflectTo(term, word) && hasCompatibleRoot(word, term.text)) {
      matches.set(term, QUALITY.inflected);
    }
  }
  return matches;
}

/** Finds the terms that `word` equals under rarer spellings, any case ending, or another root vowel. */
export function matchWordLoosely(vocabulary: Vocabulary, word: string): Term[] {
  const isLatin = !isCyrillic(word);
  const spellings = isLatin ? listAmbiguousSpellings(word) : [word];
  const stems = spellings.flatMap(spelling => [...getMongolianStems(spelling), ...getAmbiguousStems(spelling)]);
  return [
    ...findTerms(vocabulary.wordsByFoldedKey, spellings.map(foldWord)).filter(term => isCyrillic(word + term.text)),
    // Latin spellings do not show vowel length reliably.
    ...findTerms(vocabulary.wordsByMongolianStem, stems).filter(
      term => canInflectTo(term, word) && (isLatin || hasCompatibleRoot(word, term.text)),
    ),
  ];
}
