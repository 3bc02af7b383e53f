import { collapseLetters } from './folding';

// Suffixes are in the folded alphabet, so they apply to Cyrillic and Latin spellings alike.
const PLURAL_SUFFIXES = ['uud', 'nuud', 'guud', 'ud', 'nud'];

const combineWithPlurals = (suffixes: string): string[] =>
  ['', ...PLURAL_SUFFIXES].flatMap(plural =>
    suffixes.split(' ').map(suffix => plural + suffix),
  );

/** The plural and the genitive, which product names use and few uninflected words end in. */
const COMMON_SUFFIXES = new Set([
  ...PLURAL_SUFFIXES,
  ...combineWithPlurals('iin in giin gin nii ni ii'),
]);

/** The other Mongolian cases, the attributive, and Russian endings. Many uninflected words end alike. */
const AMBIGUOUS_SUFFIXES = new Set(
  combineWithPlurals(
    'iig ig giig g d t ad ed id nd and end ind und tai tei tui ' +
      'aas ees uus naas nees nuus gaas gees guus as es us ' +
      'aar eer uur gaar geer guur ar er ur aa ee uu gaa gee guu an en un ' +
      'aia ie ue ui uiu uv um ami',
  ),
);

const MIN_STEM_LENGTH = 2;
const SHORT_FINAL_VOWEL_PATTERN = /(?<=[aeiu].*[^aeiu])[aeiu]$|(?<=..[aeu])i$/;
// A suffix removes the short vowel of the last syllable: утас, утсны; сандал, сандлууд.
const UNSTABLE_VOWEL_PATTERN = /(?<=[aeiu][^aeiu]+)[aeiu](?=(?:ts|[^aeiu])$)/;
// A habitual participle stands for the agent noun of its verb: угаадаг, угаагч; сордог, сорогч.
const HABITUAL_SUFFIX_PATTERN = /(?<=.{3})d([aeu])g$/;

function addStem(stems: Set<string>, strippedWord: string): void {
  // A final н gains г before an ending: буйдан, буйдангийн.
  const base = strippedWord.replace(/ng$/, 'n');
  for (const form of [base, base.replace(SHORT_FINAL_VOWEL_PATTERN, '')]) {
    stems.add(collapseLetters(form.replace(UNSTABLE_VOWEL_PATTERN, '')));
  }
}

function stripSuffixes(foldedWord: string, suffixes: Set<string>): Set<string> {
  const stems = new Set<string>();
  for (let length = MIN_STEM_LENGTH; length < foldedWord.length; length++) {
    if (suffixes.has(foldedWord.slice(length))) {
      addStem(stems, foldedWord.slice(0, length));
    }
  }
  return stems;
}

/** Two words are forms of one Mongolian word when they share one of these stems. */
export function getMongolianStems(
  foldedWord: string,
  mayBeInflected = true,
): string[] {
  const stems = mayBeInflected
    ? stripSuffixes(foldedWord, COMMON_SUFFIXES)
    : new Set<string>();
  addStem(stems, foldedWord);
  return [...stems];
}

/** Further stems, to try when a word matches nothing otherwise. */
export function getAmbiguousStems(foldedWord: string): string[] {
  const stems = stripSuffixes(foldedWord, AMBIGUOUS_SUFFIXES);
  if (HABITUAL_SUFFIX_PATTERN.test(foldedWord)) {
    for (const agentSuffix of ['gC', '$1gC'])
      addStem(stems, foldedWord.replace(HABITUAL_SUFFIX_PATTERN, agentSuffix));
  }
  return [...stems];
}

/** Returns `word` and each English singular that it could be the plural of. */
export function getEnglishSingulars(word: string): string[] {
  if (word.length < 3 || !/[^s]s$/.test(word)) return [word];
  const singulars = [word, word.slice(0, -1)];
  const base = word.slice(0, -3);
  if (word.endsWith('ies')) singulars.push(`${base}y`);
  if (word.endsWith('ves')) singulars.push(`${base}f`, `${base}fe`);
  if (/(?:[sxzo]|[cs]h)es$/.test(word)) singulars.push(word.slice(0, -2));
  return singulars;
}

/** Returns the singulars of `word`, and the verbs that it could be a participle of. */
export function getEnglishStems(word: string): string[] {
  const verb = /^(.{4,})(?:ing|ed)$/.exec(word)?.[1];
  return verb ? [word, verb, `${verb}e`] : getEnglishSingulars(word);
}
