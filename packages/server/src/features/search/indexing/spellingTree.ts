import type SearchableMap from 'minisearch/SearchableMap';

import { listLatinSpellings } from '../analysis/folding';
import type { Term } from './Vocabulary';

/** Words under their own spelling and under their Latin ones. */
export type SpellingTree = SearchableMap<Set<Term>>;

export function listTranspositions(word: string): string[] {
  const transpositions: string[] = [];
  for (let index = 1; index < word.length; index++) {
    transpositions.push(
      word.slice(0, index - 1) +
        word[index] +
        word[index - 1] +
        word.slice(index + 1),
    );
  }
  return transpositions;
}

export function addSpellings(tree: SpellingTree, term: Term): void {
  for (const spelling of [term.text, ...listLatinSpellings(term.text)]) {
    tree.fetch(spelling, () => new Set()).add(term);
  }
}

/** Finds the words with a spelling that is one edit or transposition from `word`. */
export function findCloseSpellings(tree: SpellingTree, word: string): Term[] {
  return [
    ...tree.fuzzyGet(word, 1).keys(),
    ...listTranspositions(word),
  ].flatMap(spelling => [...(tree.get(spelling) ?? [])]);
}
