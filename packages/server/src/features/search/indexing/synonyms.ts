import { tokenizeText } from '../analysis/tokenizer';
import { appendToGroup } from './groups';
import type { Term, Vocabulary } from './Vocabulary';

/** Phrases that find one another. */
export interface SynonymGroup {
  id: number;
  /** The `term` column of the group's row. */
  name: string;
  phrases: Term[][];
}

export interface SynonymPhrase {
  terms: Term[];
  group: SynonymGroup;
}

export interface Synonyms {
  phrasesByFirstTerm: Map<Term, SynonymPhrase[]>;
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
  for (const [id, texts] of groups.entries()) {
    const phrases = texts
      .map(text => tokenizeText(text).map(token => vocabulary.addToken(token)))
      .filter(terms => terms.length > 0);
    const group = { id, name: texts[0]!, phrases };
    for (const terms of phrases) {
      appendToGroup(synonyms.phrasesByFirstTerm, terms[0]!, { terms, group });
      for (const term of terms) synonyms.terms.add(term);
    }
  }
  return synonyms;
}
