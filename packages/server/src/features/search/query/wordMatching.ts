import { listAmbiguousSpellings } from '../analysis/folding';
import {
  getAmbiguousStems,
  getEnglishSingulars,
  getEnglishStems,
  getMongolianStems,
} from '../analysis/stemming';
import {
  analyzeWord,
  hasCompatibleRoot,
  type WordShape,
} from '../analysis/wordShape';
import type { Term, Vocabulary, WordTerm } from '../indexing/Vocabulary';

/** The share of its score that a term keeps for each way of matching it. */
export const MATCH_QUALITY = {
  exact: 1,
  englishPlural: 0.97,
  folded: 0.88,
  inflected: 0.8,
  codePart: 0.8,
  synonym: 0.78,
  prefix: 0.7,
  englishParticiple: 0.65,
  loose: 0.6,
};

/** From this length on, two words with one folded key are the same word. */
const MIN_UNAMBIGUOUS_LENGTH = 5;

/** Terms with the quality of their match. */
export type TermMatches = ReadonlyMap<Term, number>;

/** A Latin term is a name, which takes a Mongolian ending without changing itself: "samsungiin". */
function canInflectTo({ shape }: WordTerm, word: WordShape): boolean {
  if (shape.isCyrillic) return true;
  if (word.isCyrillic) return word.foldedKey.startsWith(shape.foldedKey);
  return (
    word.text.startsWith(shape.text) &&
    /^[gn]?(?:ii|uu)/.test(word.text.slice(shape.text.length))
  );
}

function findTerms(
  termsByKey: Map<string, WordTerm[]>,
  keys: string[],
): WordTerm[] {
  const terms: WordTerm[] = [];
  for (const key of keys) terms.push(...(termsByKey.get(key) ?? []));
  return terms;
}

/** Folding would equate English words such as "pool" and "pull", so one side must be Cyrillic. */
function findFoldedForms(vocabulary: Vocabulary, word: WordShape): WordTerm[] {
  const terms = vocabulary.wordsByFoldedKey.get(word.foldedKey) ?? [];
  return word.isCyrillic ? terms : terms.filter(term => term.shape.isCyrillic);
}

function findForms(vocabulary: Vocabulary, word: WordShape): Map<Term, number> {
  const forms = new Map<Term, number>();
  if (!word.isCyrillic) {
    const singulars = getEnglishSingulars(word.text);
    for (const term of findTerms(
      vocabulary.wordsByEnglishStem,
      getEnglishStems(word.text),
    )) {
      const isPlural = getEnglishSingulars(term.text).some(singular =>
        singulars.includes(singular),
      );
      forms.set(
        term,
        isPlural
          ? MATCH_QUALITY.englishPlural
          : MATCH_QUALITY.englishParticiple,
      );
    }
  }
  const mongolianStems =
    forms.size > 0 ? [] : getMongolianStems(word.foldedText);
  for (const term of findTerms(
    vocabulary.wordsByMongolianStem,
    mongolianStems,
  )) {
    if (canInflectTo(term, word) && hasCompatibleRoot(word, term.shape)) {
      forms.set(term, MATCH_QUALITY.inflected);
    }
  }
  for (const term of findFoldedForms(vocabulary, word)) {
    if (
      word.foldedKey.length >= MIN_UNAMBIGUOUS_LENGTH ||
      hasCompatibleRoot(word, term.shape)
    ) {
      forms.set(term, MATCH_QUALITY.folded);
    }
  }
  return forms;
}

/** A word with a meaning of its own may only sound like one in the other script: ковер is no "cover". */
function findOwnForms(vocabulary: Vocabulary, term: WordTerm): TermMatches {
  const forms = findForms(vocabulary, term.shape);
  for (const form of forms.keys()) {
    if (form.shape?.isCyrillic !== term.shape.isCyrillic)
      forms.set(form, MATCH_QUALITY.loose);
  }
  return forms.set(term, MATCH_QUALITY.exact);
}

/** A rare ending may share a stem only with another inflection: буйданыг reaches буйдан through буйдангийн. */
function addBaseForms(
  vocabulary: Vocabulary,
  forms: Map<Term, number>,
): TermMatches {
  for (const [form, quality] of forms) {
    if (quality !== MATCH_QUALITY.inflected) continue;
    for (const base of matchWord(vocabulary, form.text).keys()) {
      const isBase =
        base.text.length <= form.text.length &&
        form.text.startsWith(base.text.slice(0, -1));
      if (isBase && !forms.has(base)) forms.set(base, quality);
    }
  }
  return forms;
}

/** Finds the word itself, its spellings in the other script, and its common inflections. */
export function matchWord(vocabulary: Vocabulary, text: string): TermMatches {
  const term = vocabulary.wordsByText.get(text);
  if (!term)
    return addBaseForms(vocabulary, findForms(vocabulary, analyzeWord(text)));
  let forms = vocabulary.formsByWord.get(term);
  if (!forms) {
    forms = findOwnForms(vocabulary, term);
    vocabulary.formsByWord.set(term, forms);
  }
  return forms;
}

/** Finds the terms that a word equals under rarer spellings, any case ending, or another root vowel. */
export function matchWordLoosely(vocabulary: Vocabulary, text: string): Term[] {
  return listAmbiguousSpellings(text).flatMap(spelling => {
    const word = analyzeWord(spelling);
    const stems = [
      ...getMongolianStems(word.foldedText),
      ...getAmbiguousStems(word.foldedText),
    ];
    // Latin spellings do not show vowel length reliably.
    return findTerms(vocabulary.wordsByMongolianStem, stems)
      .filter(
        term =>
          canInflectTo(term, word) &&
          (!word.isCyrillic || hasCompatibleRoot(word, term.shape)),
      )
      .concat(findFoldedForms(vocabulary, word));
  });
}
