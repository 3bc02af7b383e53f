import type { InvertedIndex } from '../indexing/InvertedIndex';
import {
  hasMatches,
  intersectMatches,
  type MatchList,
  NO_MATCHES,
  scaleMatches,
  unionMatches,
} from '../indexing/matchList';
import type { SynonymGroup } from '../indexing/synonyms';
import type { Term, Vocabulary } from '../indexing/Vocabulary';
import { MATCH_QUALITY, matchWord } from './wordMatching';

const MAX_CODE_COMPLETIONS = 128;

/** One way in which a document can match a word of the query. */
export type Alternative =
  | { type: 'term'; target: Term; quality: number }
  | { type: 'phrase'; target: Term[]; quality: number }
  | { type: 'synonyms'; target: SynonymGroup; quality: number };

function matchTerm(
  postings: InvertedIndex,
  vocabulary: Vocabulary,
  term: Term,
): MatchList {
  if (!term.isPrefix) return postings.getMatches(term);
  return postings.cache.getMatches(`${term.text}*`, () => {
    const lists: MatchList[] = [];
    for (const completion of vocabulary.codeTree.atPrefix(term.text).values()) {
      if (lists.push(postings.getMatches(completion)) === MAX_CODE_COMPLETIONS)
        break;
    }
    return unionMatches(lists);
  });
}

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
  return unionMatches(
    [...matchWord(vocabulary, term.text)]
      .filter(
        ([form, quality]) =>
          quality >= MATCH_QUALITY.inflected &&
          form.text.startsWith(term.text.slice(0, 2)),
      )
      .map(([form, quality]) =>
        scaleMatches(postings.getMatches(form), quality),
      ),
  );
}

function matchTarget(
  postings: InvertedIndex,
  vocabulary: Vocabulary,
  { type, target }: Alternative,
): MatchList {
  if (type === 'term') return matchTerm(postings, vocabulary, target);
  if (type === 'phrase')
    return matchPhrase(
      target.map(term => matchTerm(postings, vocabulary, term)),
    );
  return postings.cache.getMatches(target, () =>
    unionMatches(
      target.phrases.map(terms =>
        matchPhrase(
          terms.map(term => matchInflections(postings, vocabulary, term)),
        ),
      ),
    ),
  );
}

/** Evaluates `alternatives` on the postings of products or of labels, and returns the nonempty lists. */
export function matchAlternatives(
  postings: InvertedIndex,
  vocabulary: Vocabulary,
  alternatives: Alternative[],
): MatchList[] {
  const lists: MatchList[] = [];
  for (const alternative of alternatives) {
    const matches = matchTarget(postings, vocabulary, alternative);
    if (hasMatches(matches))
      lists.push(scaleMatches(matches, alternative.quality));
  }
  return lists;
}
