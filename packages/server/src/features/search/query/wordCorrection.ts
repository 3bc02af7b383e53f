import { replaceToken, type Token } from '../analysis/tokenizer';
import { hasMatches } from '../indexing/matchList';
import { type Clause, isMatched } from './clauses';
import {
  countUnmatched,
  type Interpretation,
  type Interpreter,
  isComplete,
} from './Interpreter';
import { matchLabels } from './labelMatching';
import { findRelatedType } from './relatedTypes';
import {
  generateCorrections,
  isKnownWord,
  MIN_CORRECTED_LENGTH,
} from './spelling';

const MAX_CORRECTIONS_PER_WORD = 4;
/** The cost of looking up one word's corrections, in evaluated words. */
const CORRECTION_LOOKUP_COST = 4;
const MAX_RELAXED_QUERY_WORDS = 4;
/** A word that products contain is taken for a typo only of a word this many times as frequent. */
const MIN_FREQUENCY_RATIO = 10;

const isPlainWord = ({ token }: Clause): boolean =>
  !token.isNumber && !token.isCodePart;

/** Yields the readings of the query with `token` replaced by each of its likeliest corrections. */
function* generateRespellings(
  interpreter: Interpreter,
  { text }: Interpretation,
  token: Token,
): Generator<Interpretation> {
  if (!interpreter.hasBudget()) return;
  interpreter.spendBudget(CORRECTION_LOOKUP_COST);
  let count = 0;
  for (const correction of generateCorrections(
    interpreter.index,
    token.text,
    interpreter.isUnfinished(text, token),
  )) {
    yield interpreter.interpretText(replaceToken(text, token, correction));
    if (++count === MAX_CORRECTIONS_PER_WORD || !interpreter.hasBudget())
      return;
  }
}

/** Prefers a correction that occurs together with the other words. */
function respellUnknownWord(
  interpreter: Interpreter,
  current: Interpretation,
  clauseIndex: number,
): Interpretation | undefined {
  let fallback: Interpretation | undefined;
  for (const candidate of generateRespellings(
    interpreter,
    current,
    current.clauses[clauseIndex]!.token,
  )) {
    const replacement = candidate.clauses[clauseIndex];
    // A correction that in turn matches only loosely would compound two approximations.
    if (
      !replacement?.isStrictMatch ||
      countUnmatched(candidate) >= countUnmatched(current)
    )
      continue;
    if (hasMatches(candidate.fullMatches)) return candidate;
    // Without that evidence, accept only a word of a product type or brand, and no split.
    if (
      candidate.clauses.length === current.clauses.length &&
      matchLabels(interpreter.index, [replacement]).size > 0
    ) {
      fallback ??= candidate;
    }
  }
  return fallback;
}

function hasProductType(
  { index }: Interpreter,
  { clauses }: Interpretation,
): boolean {
  return [...matchLabels(index, clauses)].some(
    ([{ subject }, match]) =>
      typeof subject !== 'string' && match.headClauseBits !== 0,
  );
}

function substituteRelatedType(
  interpreter: Interpreter,
  current: Interpretation,
  clause: Clause,
): Interpretation | undefined {
  const relatedType = findRelatedType(clause);
  if (!relatedType || !interpreter.hasBudget()) return;
  const candidate = interpreter.interpretText(
    replaceToken(current.text, clause.token, relatedType),
  );
  if (isComplete(candidate)) return candidate;
  // The other words may name a variant, as in "macbook air", but not another type, as in "iphone charger".
  return countUnmatched(candidate) === 0 &&
    !hasProductType(interpreter, current)
    ? candidate
    : undefined;
}

/** Replaces each word that matches no product: a valid one with a related type, any other with a correction. */
export function correctUnknownWords(
  interpreter: Interpreter,
  initial: Interpretation,
): Interpretation {
  let current = initial;
  // From the end, so that a replacement leaves the offsets of the remaining tokens valid.
  for (let index = initial.clauses.length - 1; index >= 0; index--) {
    const clause = current.clauses[index];
    if (!clause || isMatched(clause) || !isPlainWord(clause)) continue;
    let candidate = substituteRelatedType(interpreter, current, clause);
    if (!candidate && !isKnownWord(interpreter.index, clause.token.text)) {
      candidate = respellUnknownWord(interpreter, current, index);
    }
    current = candidate ?? current;
  }
  return current;
}

function matchKnownWordLoosely(
  interpreter: Interpreter,
  { text, clauses }: Interpretation,
): Interpretation | undefined {
  const { wordsByText } = interpreter.index.vocabulary;
  for (
    let index = clauses.length - 1;
    index >= 0 && interpreter.hasBudget();
    index--
  ) {
    const { token, expansion } = clauses[index]!;
    const isLast = index === clauses.length - 1;
    const mayBeLoose = token.isNumber
      ? isLast && token.isCodePart
      : !wordsByText.has(token.text) ||
        (isLast && token.text.length >= MIN_CORRECTED_LENGTH);
    if (expansion.prefixKey !== undefined || !mayBeLoose) continue;
    const candidate = interpreter.interpretText(text, index);
    if (isComplete(candidate)) return candidate;
  }
}

function respellKnownWord(
  interpreter: Interpreter,
  current: Interpretation,
): Interpretation | undefined {
  const { vocabulary, postings } = interpreter.index;
  const wordClauses = current.clauses
    .filter(isPlainWord)
    .sort((a, b) => a.documentCount - b.documentCount);
  for (const clause of wordClauses) {
    const term = vocabulary.wordsByText.get(clause.token.text);
    // `correctUnknownWords` has handled unknown words. Of the indexed ones, only the rarest is a candidate.
    const isCorrectionCandidate = term
      ? clause === wordClauses[0]
      : isMatched(clause) || isKnownWord(interpreter.index, clause.token.text);
    if (!isCorrectionCandidate) continue;
    const minDocumentCount = term
      ? postings.countDocuments(term) * MIN_FREQUENCY_RATIO
      : 0;
    for (const candidate of generateRespellings(
      interpreter,
      current,
      clause.token,
    )) {
      const replacement = candidate.clauses[current.clauses.indexOf(clause)];
      if (
        replacement &&
        isComplete(candidate) &&
        replacement.documentCount >= minDocumentCount
      ) {
        return candidate;
      }
    }
  }
}

/** Rereads one valid word as a prefix, a homophone or a typo, if that lets some product match every word. */
export function reinterpretKnownWord(
  interpreter: Interpreter,
  current: Interpretation,
): Interpretation {
  const wordCount = current.clauses.length;
  if (wordCount < 2 || wordCount > MAX_RELAXED_QUERY_WORDS) return current;
  return (
    matchKnownWordLoosely(interpreter, current) ??
    respellKnownWord(interpreter, current) ??
    current
  );
}
