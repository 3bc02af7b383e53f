import type { InvertedIndex } from '../indexing/InvertedIndex';
import {
  hasMatches,
  intersectMatches,
  type MatchList,
  NO_MATCHES,
  scaleMatches,
  uniteMatches,
} from '../indexing/matchList';
import type { SynonymGroup } from '../indexing/synonyms';
import type { Term, Vocabulary } from '../indexing/Vocabulary';
import { matchWord, QUALITY } from './wordMatching';

/** One way in which a document can match a word of the query. */
export type Alternative =
  | { type: 'term'; target: Term; quality: number }
  | { type: 'phrase'; target: Term[]; quality: number }
  | { type: 'synonyms'; target: SynonymGroup; quality: number };

/** Keeps the documents where the words are adjacent, with their average score. */
function matchPhrase(wordMatches: MatchList[]): MatchList {
  if (!wordMatches.every(hasMatches)) return NO_MATCHES;
  return scaleMatches(
    wordMatches.reduce((left, right) =>
      intersectMatches(left, right, 'required'),
    ),
    1 / wordMatches.length,
  );
}

/** A synonym is spelled correctly, so it matches only its own inflections, not its look-alikes. */
function matchInflections(
  postings: InvertedIndex,
  vocabulary: Vocabulary,
  term: Term,
): MatchList {
  if (term.kind !== 'word') return postings.getMatches(term);
  return uniteMatches(
    [...matchWord(vocabulary, term.text)]
      .filter(
        ([form, quality]) =>
          quality >= QUALITY.inflected &&
          form.text.startsWith(term.text.slice(0, 2)),
      )
      .map(([form, quality]) =>
        scaleMatches(postings.getMatches(form), quality),
      ),
  );
}

/** Evaluates `alternative` on the postings of products or of labels. */
export function matchAlternative(
  postings: InvertedIndex,
  vocabulary: Vocabulary,
  { type, target, quality }: Alternative,
): MatchList {
  if (type === 'term')
    return scaleMatches(postings.getMatches(target), quality);
  if (type === 'phrase') {
    return scaleMatches(
      matchPhrase(target.map(term => postings.getMatches(term))),
      quality,
    );
  }
  const groupMatches = postings.getDerivedMatches(target, () =>
    uniteMatches(
      target.map(terms =>
        matchPhrase(
          terms.map(term => matchInflections(postings, vocabulary, term)),
        ),
      ),
    ),
  );
  return scaleMatches(groupMatches, quality);
}

const targetIds = new WeakMap<object, number>();
let targetCount = 0;

/** Merges the `matchLists` of `alternatives` into a posting list that the index keeps for other queries with that word. */
export function mergeAlternatives(
  postings: InvertedIndex,
  alternatives: Iterable<Alternative>,
  matchLists: MatchList[],
): MatchList[] {
  if (matchLists.length < 2) return matchLists;
  let key = '';
  for (const { type, target, quality } of alternatives) {
    // Model codes and numbers seldom recur, and the rarest word of a query narrows them cheaply.
    if (type === 'phrase' || (type === 'term' && target.kind !== 'word'))
      return matchLists;
    if (!targetIds.has(target)) targetIds.set(target, ++targetCount);
    key += `${targetIds.get(target)}:${Math.round(quality * 1000)} `;
  }
  return [postings.getDerivedMatches(key, () => uniteMatches(matchLists))];
}
