import { createLetterReplacer, isCyrillic } from './letters';

const replaceCyrillicLetters = createLetterReplacer(
  'абвгдеёжзийклмноөпрстуүфхцчшщъыьэюя',
  'a,b,v,g,d,e,yo,j,z,i,i,k,l,m,n,o,o,p,r,s,t,u,u,f,h,ts,ch,sh,sh,,i,,e,yu,ya'.split(
    ',',
  ),
);

/** `C` and `S` stand for ч and ш, so that each counts as one edit. */
const LATIN_SOUNDS: Record<string, string> = {
  shch: 'S',
  sch: 'S',
  sh: 'S',
  tch: 'C',
  ch: 'C',
  kh: 'h',
  zh: 'j',
  dj: 'j',
  dz: 'z',
  ph: 'f',
  vv: 'uu',
  c: 'ts',
  x: 'h',
  w: 'v',
  q: 'u',
  o: 'u',
  y: 'i',
};
const LATIN_SOUND_PATTERN = new RegExp(
  Object.keys(LATIN_SOUNDS).join('|'),
  'g',
);
// The consonant в always touches a vowel, so any other v stands for ү.
const VOWEL_V_PATTERN = /(?<![aeiu])v(?![aeiu])/g;

type Rewrite = [pattern: RegExp, replacement: string];

const AMBIGUOUS_SPELLINGS: Rewrite[] = [
  [/(?<![aeiou])v(?=[iy])/g, 'u'],
  [/[vw]/g, 'u'],
  [/[ou]e/g, 'u'],
  [/y(?![aeou])/g, 'u'],
  [/c(?!h)/g, 'k'],
  [/c(?!h)|q/g, 'ch'],
  [/tz|tc/g, 'ts'],
  [/w/g, 'sh'],
];

const ENGLISH_PRONUNCIATIONS: Rewrite[] = [
  [/c(?=[eiy])/g, 's'],
  [/ck|c(?!h)|q(?!u)/g, 'k'],
  [/qu/g, 'kv'],
  [/x/g, 'ks'],
  [/th/g, 't'],
  [/e[ea]/g, 'i'],
  [/(?<=[aeiou][^aeiou]+)e$/, ''],
];

export function transliterateWord(word: string): string {
  return replaceCyrillicLetters(word) + (word.endsWith('ь') ? 'i' : '');
}

/** Returns the two commonest ways to write a word in Latin letters, which differ in ө and ы. */
export function listLatinSpellings(word: string): string[] {
  return [word, word.replaceAll('ө', 'у').replaceAll('ы', 'ий')].map(
    transliterateWord,
  );
}

/** Maps Cyrillic and its Latin spellings to one alphabet, in which о, ө, у and ү are equal. */
export function foldLetters(word: string): string {
  return (isCyrillic(word) ? transliterateWord(word) : word)
    .replace(LATIN_SOUND_PATTERN, spelling => LATIN_SOUNDS[spelling]!)
    .replace(VOWEL_V_PATTERN, 'u');
}

/** Shortens long vowels and double consonants, which shoppers type either way. */
export function collapseLetters(foldedWord: string): string {
  let key = '';
  for (let index = 0; index < foldedWord.length; index++) {
    const letter = foldedWord.charAt(index);
    if (foldedWord.charAt(index + 1) === letter) index++;
    // Е is typed as "e" or "ye".
    if (letter !== 'i' || foldedWord.charAt(index + 1) !== 'e') key += letter;
  }
  return key;
}

/** Returns the key that all spellings of `word` share. */
export function foldWord(word: string): string {
  return collapseLetters(foldLetters(word));
}

/** Returns a Mongolian word in Latin letters, and its less common readings. */
export function listAmbiguousSpellings(word: string): string[] {
  const spellings = new Set([word]);
  for (const [pattern, replacement] of AMBIGUOUS_SPELLINGS) {
    if (word.search(pattern) < 0) continue;
    for (const spelling of [...spellings]) {
      spellings.add(spelling.replace(pattern, replacement));
    }
  }
  return [...spellings];
}

/** Returns the key of an English word as Cyrillic would spell it: `galaxy` has the key of `галакси`. */
export function foldEnglishPronunciation(word: string): string {
  return foldWord(
    ENGLISH_PRONUNCIATIONS.reduce(
      (spelling, [pattern, replacement]) =>
        spelling.replace(pattern, replacement),
      word,
    ),
  );
}
