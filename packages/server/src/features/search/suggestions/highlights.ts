import type { TextRange } from '@avdar/domain';

import { foldWord } from '../analysis/folding';
import type { Clause } from '../query/clauses';
import { QUALITY } from '../query/wordMatching';

interface MatchedWord {
  word: string;
  /** What was typed for it, if that is only its beginning. */
  prefix: string | undefined;
  highlightLength: number | undefined;
}

const isNumber = (word: string): boolean => /^\d/.test(word);

/** Returns how many letters of `word` the typed `prefix` stands for, which may be in the other script. */
function measureHighlight({ word, prefix = word }: MatchedWord): number {
  if (word.startsWith(prefix)) return prefix.length;
  const keyLength = foldWord(prefix).length;
  // A letter folds to at most two characters.
  let length = Math.ceil(keyLength / 2);
  while (
    length < word.length &&
    foldWord(word.slice(0, length)).length < keyLength
  )
    length++;
  return length;
}

function listMatchedWords(clauses: Clause[]): MatchedWord[] {
  const words: MatchedWord[] = [];
  for (const { token, alternatives } of clauses) {
    for (const { type, target, quality } of alternatives.values()) {
      if (type === 'synonyms') continue;
      // A phrase is the letters and the digits of a model code, one of which is this token's.
      const { text } =
        type === 'term'
          ? target
          : target.find(term => isNumber(term.text) === token.isNumber)!;
      const isPrefix =
        quality === QUALITY.prefix || text.startsWith(token.text);
      words.push({
        word: text,
        prefix: isPrefix ? token.text : undefined,
        highlightLength: undefined,
      });
    }
  }
  return words;
}

function isWholeToken(text: string, start: number, word: string): boolean {
  const neighbours = text.charAt(start - 1) + text.charAt(start + word.length);
  return !(isNumber(word) ? /\d/ : /\p{L}/u).test(neighbours);
}

/** Returns a function that finds the parts of a text that the clauses match, in order. */
export function createHighlighter(
  clauses: Clause[],
): (text: string) => TextRange[] {
  const matchedWords = listMatchedWords(clauses);
  return text => {
    const lowercaseText = text.toLowerCase();
    const ranges: TextRange[] = [];
    for (const matchedWord of matchedWords) {
      const { word } = matchedWord;
      for (
        let start = -1;
        (start = lowercaseText.indexOf(word, start + 1)) >= 0;
      ) {
        if (!isWholeToken(lowercaseText, start, word)) continue;
        const end =
          start +
          (matchedWord.highlightLength ??= measureHighlight(matchedWord));
        if (!ranges.some(range => range.start < end && start < range.end))
          ranges.push({ start, end });
      }
    }
    return ranges.sort((a, b) => a.start - b.start);
  };
}
