import type { TextRange } from '@avdar/domain';

import { foldWord } from '../analysis/folding';
import { tokenizeText } from '../analysis/tokenizer';
import type { Clause } from '../query/clauses';
import { QUALITY } from '../query/wordMatching';

/** Returns how many letters of `word` the typed `prefix` stands for, which may be in the other script. */
function measurePrefix(word: string, prefix: string): number {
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

/** Returns a function that finds the parts of a text that the clauses match. */
export function createHighlighter(
  clauses: Clause[],
): (text: string) => TextRange[] {
  // The value is the typed prefix, or null if the whole word matches.
  const prefixesByWord = new Map<string, string | null>();
  for (const { token, alternatives } of clauses) {
    for (const { type, target, quality } of alternatives) {
      if (type === 'term') {
        const isPrefix =
          quality === QUALITY.prefix || target.text.startsWith(token.text);
        prefixesByWord.set(target.text, isPrefix ? token.text : null);
      } else if (type === 'phrase') {
        for (const { text } of target) prefixesByWord.set(text, null);
      }
    }
  }

  return text => {
    const ranges: TextRange[] = [];
    for (const { text: word, start, end, isNumber } of tokenizeText(text)) {
      const prefix = prefixesByWord.get(word);
      if (prefix === undefined) continue;
      const isWhole = prefix === null || (isNumber && prefix === word);
      ranges.push({
        start,
        end: isWhole ? end : Math.min(end, start + measurePrefix(word, prefix)),
      });
    }
    return ranges;
  };
}
