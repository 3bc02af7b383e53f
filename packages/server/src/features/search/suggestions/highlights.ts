import type { TextRange } from '@avdar/domain';

import { foldWord } from '../analysis/folding';
import { type Clause, isMatched, listAlternatives } from '../query/clauses';
import { MATCH_QUALITY } from '../query/wordMatching';

type CharacterClass = 'letter' | 'digit' | 'other';

/** Covers the Latin, Greek and Cyrillic blocks; a table lookup is much faster than a Unicode pattern. */
const CHARACTER_CLASSES = Array.from(
  { length: 0x500 },
  (_, code): CharacterClass => {
    const character = String.fromCharCode(code);
    if (/\d/.test(character)) return 'digit';
    return /\p{L}/u.test(character) ? 'letter' : 'other';
  },
);

function classifyCharacter(text: string, index: number): CharacterClass {
  const code = index < text.length ? text.charCodeAt(index) : 0;
  return code < CHARACTER_CLASSES.length ? CHARACTER_CLASSES[code]! : 'other';
}

/** Returns the end of the word, number or run of other characters at `start`. */
function findRunEnd(text: string, start: number): number {
  const runClass = classifyCharacter(text, start);
  let end = start + 1;
  while (end < text.length && classifyCharacter(text, end) === runClass) end++;
  const hasFraction =
    runClass === 'digit' &&
    classifyCharacter(text, end + 1) === 'digit' &&
    text[end] === '.';
  return hasFraction ? findRunEnd(text, end + 1) : end;
}

/** Returns how many letters of `word` the typed `prefix` stands for, which may be in the other script. */
function measureHighlight(word: string, prefix: string): number {
  if (word.startsWith(prefix)) return prefix.length;
  const keyLength = foldWord(prefix).length;
  // A letter folds to at most two characters.
  let length = Math.min(Math.ceil(keyLength / 2), word.length);
  while (
    length < word.length &&
    foldWord(word.slice(0, length)).length < keyLength
  )
    length++;
  return length;
}

/** Returns a function that finds the parts of a text that the clauses match, in order. */
export function createHighlighter(
  clauses: Clause[],
): (text: string) => TextRange[] {
  /** For each matched word, what was typed if that is only its beginning, and otherwise the word. */
  const prefixesByWord = new Map<string, string>();
  let codePrefix: string | undefined;
  for (const clause of clauses) {
    const typedText = clause.token.text;
    if (isMatched(clause)) prefixesByWord.set(typedText, typedText);
    for (const { type, target, quality } of listAlternatives(clause)) {
      if (type !== 'term') continue;
      if (target.isPrefix) codePrefix = typedText;
      const isCompletion =
        quality === MATCH_QUALITY.prefix || target.text.startsWith(typedText);
      prefixesByWord.set(target.text, isCompletion ? typedText : target.text);
    }
  }

  return text => {
    const lowercaseText = text.toLowerCase();
    const ranges: TextRange[] = [];
    for (let start = 0, end; start < lowercaseText.length; start = end) {
      end = findRunEnd(lowercaseText, start);
      if (classifyCharacter(lowercaseText, start) === 'other') continue;
      const word = lowercaseText.slice(start, end);
      const continuesCode =
        codePrefix &&
        word.startsWith(codePrefix) &&
        start - (ranges.at(-1)?.end ?? -Infinity) <= 1;
      const prefix = prefixesByWord.get(word) ?? (continuesCode && codePrefix);
      if (!prefix) continue;
      const length = measureHighlight(word, prefix);
      // The word recurs in most suggestions, and is cheap to measure in its own script.
      prefixesByWord.set(word, word.slice(0, length));
      ranges.push({ start, end: start + length });
    }
    return ranges;
  };
}
