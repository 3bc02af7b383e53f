import { createLetterReplacer, isCyrillic } from './letters';

// The same physical keys in each layout. The last ten are the shifted punctuation keys.
const QWERTY_KEYS = 'qwertyuiop[]asdfghjkl;\'zxcvbnm,./-=`{}:"<>?_+~';
const MONGOLIAN_KEYS = 'фцужэнгшүзкъйыбөахролдпячёсмитьвюещ=къдпьвюещ+';
const RUSSIAN_KEYS = 'йцукенгшщзхъфывапролджэячсмитьбю.-=ёхъжэбю,_+ё';
const UNSHIFTED_KEY_COUNT = 36;

const createLayoutConverter = (
  activeKeys: string,
  intendedKeys: string,
): ((text: string) => string) =>
  createLetterReplacer(activeKeys.slice(0, UNSHIFTED_KEY_COUNT), intendedKeys);

const LATIN_CONVERTERS = [
  createLetterReplacer(QWERTY_KEYS, MONGOLIAN_KEYS),
  createLetterReplacer(QWERTY_KEYS, RUSSIAN_KEYS),
  // Chat spelling writes digits for the letters that they resemble or begin with.
  createLetterReplacer('046', ['o', 'ch', 'sh']),
];
const CYRILLIC_CONVERTERS = [
  createLayoutConverter(MONGOLIAN_KEYS, QWERTY_KEYS),
  createLayoutConverter(RUSSIAN_KEYS, QWERTY_KEYS),
  createLayoutConverter(RUSSIAN_KEYS, MONGOLIAN_KEYS),
  createLayoutConverter(MONGOLIAN_KEYS, RUSSIAN_KEYS),
];

/** Returns what the keystrokes of `text` produce in the other keyboard layouts, most likely first. */
export function convertKeyboardLayouts(text: string): string[] {
  const lowercaseText = text.toLowerCase();
  return (isCyrillic(text) ? CYRILLIC_CONVERTERS : LATIN_CONVERTERS)
    .map(convert => convert(lowercaseText))
    .filter(convertedText => convertedText !== lowercaseText);
}
