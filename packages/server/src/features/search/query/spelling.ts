import SearchableMap from 'minisearch/SearchableMap';

import { foldWord } from '../analysis/folding';
import { isCyrillic } from '../analysis/letters';
import { isStopWord } from '../analysis/stopWords';
import type { SearchIndex } from '../indexing/SearchIndex';
import {
  findCloseSpellings,
  listTranspositions,
} from '../indexing/spellingTree';
import type { Term } from '../indexing/Vocabulary';
import { findCompletions, sortTermsByScore } from './completions';
import { MATCH_QUALITY, matchWord } from './wordMatching';

export const MIN_CORRECTED_LENGTH = 3;
const MIN_FOLDED_EDIT_LENGTH = 5;
const MIN_TWO_EDIT_LENGTH = 8;
const MAX_CORRECTED_LENGTH = 35;
const MIN_PART_LENGTH = 2;
const MAX_PART_COUNT = 3;
/** A missing or swapped letter is this many times as likely as one particular wrong letter. */
const COMMON_TYPO_FACTOR = 10;

/** Whether the shop uses `word` in some spelling. By default an inflection does not count, as typos resemble one. */
export function isKnownWord(
  index: SearchIndex,
  word: string,
  minQuality = MATCH_QUALITY.folded,
): boolean {
  for (const [term, quality] of matchWord(index.vocabulary, word)) {
    if (quality >= minQuality && index.isInUse(term)) return true;
  }
  return false;
}

/** Finds the ways to read `word` as several known words, longest first word first. */
function splitWord(
  index: SearchIndex,
  word: string,
  partCount: number,
): string[] {
  const { wordsByText, wordsByFoldedKey } = index.vocabulary;
  const splits: string[] = [];
  for (let end = word.length - MIN_PART_LENGTH; end >= MIN_PART_LENGTH; end--) {
    const [head, tail] = [word.slice(0, end), word.slice(end)];
    // A stop word counts only between two others, as in "chestofdrawers".
    const isValidHead = isStopWord(head)
      ? partCount < MAX_PART_COUNT
      : (wordsByText.has(head) || wordsByFoldedKey.has(foldWord(head))) &&
        isKnownWord(index, head);
    if (!isValidHead || isStopWord(tail)) continue;
    if (isKnownWord(index, tail, MATCH_QUALITY.inflected))
      splits.push(`${head} ${tail}`);
    else if (partCount > 2) {
      splits.push(
        ...splitWord(index, tail, partCount - 1).map(rest => `${head} ${rest}`),
      );
    }
  }
  return splits;
}

/** Finds the likely words that begin with `prefix` after one edit, which must spare its first letters. */
function findFuzzyCompletions(index: SearchIndex, prefix: string): Term[] {
  const key = foldWord(prefix);
  const prefixes = new SearchableMap<Term>();
  // In reverse, a more important word overwrites others with the same beginning.
  for (const term of findCompletions(
    index,
    prefix.slice(0, MIN_PART_LENGTH),
  ).toReversed()) {
    for (let length = key.length - 1; length <= key.length + 1; length++) {
      prefixes.set(term.shape!.foldedKey.slice(0, length), term);
    }
  }
  return [...prefixes.fuzzyGet(key, 1).values()].map(([term]) => term);
}

/** Yields what `word` may be a misspelling of, closest first. Costlier lookups run only when reached. */
export function* generateCorrections(
  index: SearchIndex,
  word: string,
  isUnfinished: boolean,
): Generator<string> {
  if (word.length < MIN_CORRECTED_LENGTH || word.length > MAX_CORRECTED_LENGTH)
    return;
  const { wordsByText, wordsByFoldedKey, textTree, foldedKeyTree } =
    index.vocabulary;
  const key = foldWord(word);
  const transpositions = listTranspositions(word);
  const seenTexts = new Set([word]);

  // Most three-letter strings are one edit from some word, so only category and brand words qualify.
  const isEligibleCorrection = (term: Term): boolean =>
    word.length > MIN_CORRECTED_LENGTH ||
    ((term.shape!.foldedKey[0] === key[0] ||
      transpositions.includes(term.text)) &&
      index.isLabelTerm(term));
  const rankTerms = (terms: Term[]): string[] =>
    sortTermsByScore(index, terms.filter(isEligibleCorrection), ({ text }) =>
      text.length > word.length || transpositions.includes(text)
        ? COMMON_TYPO_FACTOR
        : 1,
    )
      .map(term => term.text)
      .filter(text => !seenTexts.has(text) && seenTexts.add(text));
  const findByText = (distance: number): Term[] =>
    [...textTree.fuzzyGet(word, distance).values()].map(([term]) => term);
  // Edits of a folded key are too coarse between two English words, and at the first letter.
  const findByKey = (distance: number): Term[] =>
    [...foldedKeyTree.fuzzyGet(key, distance).values()]
      .flatMap(([terms]) => terms)
      .concat(
        transpositions.flatMap(
          text => wordsByFoldedKey.get(foldWord(text)) ?? [],
        ),
      )
      .filter(
        term =>
          isCyrillic(word + term.text) && term.shape.foldedKey[0] === key[0],
      );

  yield* rankTerms(findCloseSpellings(index.labelIndex.spellingTree, word));
  const isLongUnknownWord =
    word.length >= MIN_FOLDED_EDIT_LENGTH && !isKnownWord(index, word);
  if (isUnfinished && isLongUnknownWord)
    yield* rankTerms(findFuzzyCompletions(index, word));
  yield* rankTerms([
    ...findByText(1),
    ...transpositions.flatMap(text => wordsByText.get(text) ?? []),
    ...(key.length >= MIN_FOLDED_EDIT_LENGTH
      ? (wordsByFoldedKey.get(key) ?? [])
      : []),
  ]);
  if (!isLongUnknownWord) return;

  yield* splitWord(index, word, MAX_PART_COUNT);
  if (key.length > MIN_CORRECTED_LENGTH) yield* rankTerms(findByKey(1));
  if (word.length >= MIN_TWO_EDIT_LENGTH) yield* rankTerms(findByText(2));
  if (key.length >= MIN_TWO_EDIT_LENGTH) yield* rankTerms(findByKey(2));
}
