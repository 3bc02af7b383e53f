import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counts characters as users do: an emoji or a letter with combining marks is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Shortens `text` to `maxLength` characters and an ellipsis, never inside an emoji. */
export function truncateCharacters(text: string, maxLength: number): string {
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length === maxLength)
      return `${characters.join('').trimEnd()}…`;
    characters.push(character);
  }
  return text;
}
