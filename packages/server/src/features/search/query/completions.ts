import { foldWord } from '../analysis/folding';
import { analyzeWord } from '../analysis/wordShape';
import type { SearchIndex } from '../indexing/SearchIndex';
import type { Term } from '../indexing/Vocabulary';

const MAX_COMPLETIONS = 24;
const MAX_STORED_PREFIXES = 50_000;
const LABEL_SCORE_FACTOR = 20;
const SYNONYM_SCORE = 0.5;
const TYPE_SYNONYM_FACTOR = 0.5;
/** A shorter prefix starts too many unrelated synonyms. */
const MIN_TYPE_SYNONYM_PREFIX_LENGTH = 3;

/** Scores a colloquial name of a product type, such as "зурагт", just below the category's own word. */
function scoreTypeSynonym(
  index: SearchIndex,
  term: Term,
  candidates: Set<Term>,
): number {
  const labelTerms = (index.synonyms.phrasesByFirstTerm.get(term) ?? [])
    .filter(({ terms }) => terms.length === 1)
    .flatMap(({ group }) => group.phrases)
    .filter(terms => terms.length === 1 && index.isLabelTerm(terms[0]!));
  // If the category's own word is a candidate, its synonyms would only displace other words.
  if (labelTerms.some(([labelTerm]) => candidates.has(labelTerm!))) return 0;
  return (
    TYPE_SYNONYM_FACTOR *
    Math.max(
      0,
      ...labelTerms.map(([labelTerm]) => scoreTerm(index, labelTerm!)),
    )
  );
}

/** How likely a shopper is to mean `term`: frequent words first, above all those of categories and brands. */
function scoreTerm(index: SearchIndex, term: Term): number {
  const documentCount = index.postings.countDocuments(term);
  if (index.isLabelTerm(term)) return (documentCount + 1) * LABEL_SCORE_FACTOR;
  return documentCount || (index.synonyms.terms.has(term) ? SYNONYM_SCORE : 0);
}

/** Returns the terms that are in use, highest score first. */
export function sortTermsByScore(
  index: SearchIndex,
  terms: Iterable<Term>,
  getLikelihood: (term: Term) => number = () => 1,
): Term[] {
  return Array.from(terms, term => ({
    term,
    score: scoreTerm(index, term) * getLikelihood(term),
  }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || (a.term.text < b.term.text ? -1 : 1))
    .map(({ term }) => term);
}

/** A final Latin letter may be the first half of kh, ts, ch, sh or zh, or a v whose vowel is yet to come. */
const UNFINISHED_LETTERS: Record<string, string> = {
  k: 'h',
  c: 'C',
  s: 'S',
  z: 'j',
  v: 'v',
  w: 'v',
};

/** Returns the folded keys that a word starting with `prefix` can start with. */
function foldPrefix(prefix: string): string[] {
  const key = foldWord(prefix);
  const finishedLetter = UNFINISHED_LETTERS[prefix.at(-1)!];
  const otherKey =
    finishedLetter && foldWord(prefix.slice(0, -1)) + finishedLetter;
  return otherKey && otherKey !== key ? [key, otherKey] : [key];
}

function rankCompletions(index: SearchIndex, prefix: string): Term[] {
  const { textTree, foldedKeyTree, wordsByText } = index.vocabulary;
  const terms = new Set(textTree.atPrefix(prefix).values());
  const { isCyrillic, hasLongRoot } = analyzeWord(prefix);
  // A word that is valid as typed, such as "tv", is not the start of one in another spelling.
  for (const key of wordsByText.has(prefix) ? [] : foldPrefix(prefix)) {
    // A doubled letter folds to a single one, which would start too many words.
    if (key.length < Math.min(prefix.length, 2)) continue;
    for (const foldedTerms of foldedKeyTree.atPrefix(key).values()) {
      for (const term of foldedTerms) {
        const { shape } = term;
        if (
          (isCyrillic || shape.isCyrillic) &&
          (!hasLongRoot || shape.hasLongRoot)
        ) {
          terms.add(term);
        }
      }
    }
  }
  const completions = sortTermsByScore(index, terms);
  const catalogWords = completions
    .map(term => ({
      term,
      score: Math.max(
        scoreTerm(index, term),
        prefix.length >= MIN_TYPE_SYNONYM_PREFIX_LENGTH
          ? scoreTypeSynonym(index, term, terms)
          : 0,
      ),
    }))
    .filter(({ score }) => score > SYNONYM_SCORE)
    .sort((a, b) => b.score - a.score)
    .map(({ term }) => term);
  return (catalogWords.length > 0 ? catalogWords : completions).slice(
    0,
    MAX_COMPLETIONS,
  );
}

/** Finds the words that start with `prefix` in any spelling, highest score first. */
export function findCompletions(index: SearchIndex, prefix: string): Term[] {
  const { completionsByPrefix } = index;
  const completions =
    completionsByPrefix.get(prefix) ?? rankCompletions(index, prefix);
  if (
    completions.length > 0 &&
    completionsByPrefix.size < MAX_STORED_PREFIXES
  ) {
    completionsByPrefix.set(prefix, completions);
  }
  return completions;
}
