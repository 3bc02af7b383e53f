import { tokenizeText } from '../analysis/tokenizer';
import { appendToGroup } from './groups';
import type { Term, Vocabulary } from './Vocabulary';

/** Phrases that find one another. */
export type SynonymGroup = Term[][];

export interface Synonyms {
  phrasesByFirstTerm: Map<Term, { terms: Term[]; group: SynonymGroup }[]>;
  terms: Set<Term>;
}

/** Adds the synonyms' words to the vocabulary, so that they too match in any spelling or inflection. */
export function indexSynonyms(
  vocabulary: Vocabulary,
  groups: string[][],
): Synonyms {
  const synonyms: Synonyms = {
    phrasesByFirstTerm: new Map(),
    terms: new Set(),
  };
  for (const texts of groups) {
    const group = texts
      .map(text => tokenizeText(text).map(token => vocabulary.addToken(token)))
      .filter(terms => terms.length > 0);
    for (const terms of group) {
      appendToGroup(synonyms.phrasesByFirstTerm, terms[0]!, { terms, group });
      for (const term of terms) synonyms.terms.add(term);
    }
  }
  return synonyms;
}
