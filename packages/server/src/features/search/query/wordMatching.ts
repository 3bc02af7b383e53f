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
  synonym: 0.85,
  codePart: 0.8,
  prefix: 0.7,
  englishParticiple: 0.65,
  loose: 0.6,
};

/** From this length on, two words with one folded key are the same word. */
const MIN_UNAMBIGUOUS_LENGTH = 6;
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
  if (Math.min(word.length, candidate.length) >= MIN_UNAMBIGUOUS_LENGTH)
    return true;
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

  const addMongolianForms = (terms: Term[], quality: number): void => {
    for (const term of terms) {
      // Folding would equate English words such as "pool" and "pull".
      if (isLatin && !isCyrillic(term.text)) continue;
      if (hasCompatibleRoot(word, term.text))
        addTermMatch(matches, term, quality);
    }
  };
  const isEnglish = isLatin && matches.size > 0;
  addMongolianForms(
    findTerms(vocabulary.wordsByFoldedKey, [foldWord(word)]),
    QUALITY.folded,
  );
  if (!isEnglish) {
    addMongolianForms(
      findTerms(vocabulary.wordsByMongolianStem, getMongolianStems(word)),
      QUALITY.inflected,
    );
  }
  return matches;
}

/** Finds the terms that `word` equals under rarer spellings, any case ending, or another root vowel. */
export function matchWordLoosely(vocabulary: Vocabulary, word: string): Term[] {
  const isLatin = !isCyrillic(word);
  const spellings = isLatin ? listAmbiguousSpellings(word) : [word];
  const lookups: [
    Map<string, Term[]>,
    (spelling: string) => string | string[],
  ][] = [
    [vocabulary.wordsByFoldedKey, foldWord],
    [vocabulary.wordsByMongolianStem, getMongolianStems],
    [vocabulary.wordsByMongolianStem, getAmbiguousStems],
  ];
  const terms = lookups.flatMap(([termsByKey, getKeys]) =>
    findTerms(
      termsByKey,
      spellings.flatMap(spelling => getKeys(spelling)),
    ),
  );
  // A Latin term is accepted only as a name with a Mongolian ending: "samsungiin".
  return terms.filter(
    ({ text }) =>
      !isLatin ||
      isCyrillic(text) ||
      (word.startsWith(text) &&
        /^[gn]?(?:ii|uu)/.test(word.slice(text.length))),
  );
}
