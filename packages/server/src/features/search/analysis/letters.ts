const CYRILLIC_PATTERN = /[\u0400-\u04ff]/;
const NORMALIZED_WORD_PATTERN = /^(?:[a-z]+|[а-яёөү]+)$/;

/** Returns a function that replaces each character of `source` with the one at the same index of `target`. */
export function createLetterReplacer(
  source: string,
  target: ArrayLike<string>,
): (text: string) => string {
  const replacements = new Map(
    [...source].map((letter, index) => [letter, target[index]]),
  );
  return text => {
    let result = '';
    for (const letter of text) result += replacements.get(letter) ?? letter;
    return result;
  };
}

// What shoppers type on keyboards that lack ө and ү.
const replaceVowelSubstitutes = createLetterReplacer('єѳɵθїұѵ', 'өөөөүүү');
const replaceLatinHomoglyphs = createLetterReplacer(
  'abcehkmoptxyv',
  'авсенкмортхүү',
);
export const replaceCyrillicHomoglyphs = createLetterReplacer(
  'авсенкмортхуү',
  'abcehkmoptxyy',
);

export function isCyrillic(text: string): boolean {
  return CYRILLIC_PATTERN.test(text);
}

/** Lowercases `word`, strips apostrophes and Latin accents, and resolves look-alike letters to one script. */
export function normalizeWord(word: string): string {
  const lowercaseWord = word.toLowerCase();
  if (NORMALIZED_WORD_PATTERN.test(lowercaseWord)) return lowercaseWord;

  // Only Latin letters lose their marks in decomposed form, since й and ё must recompose.
  const plainWord = replaceVowelSubstitutes(
    word
      .normalize('NFKD')
      .toLowerCase()
      .replace(/(?<=[a-z])\p{M}+/gu, '')
      .normalize('NFC')
      .replace(/\P{L}/gu, ''),
  );
  if (!isCyrillic(plainWord)) return plainWord;

  const latinLetterCount = plainWord.match(/[a-z]/g)?.length ?? 0;
  const cyrillicWord = replaceLatinHomoglyphs(plainWord);
  const latinWord = replaceCyrillicHomoglyphs(plainWord);
  const readings =
    latinLetterCount * 2 > plainWord.length
      ? [latinWord, cyrillicWord]
      : [cyrillicWord, latinWord];
  return (
    readings.find(reading => NORMALIZED_WORD_PATTERN.test(reading)) ?? plainWord
  );
}
