import type { Token } from '../analysis/tokenizer';
import { hasMatches, resetMatchArena } from '../indexing/matchList';
import type { SearchIndex } from '../indexing/SearchIndex';
import { type Clause, estimateDocumentCount, isMatched } from './clauses';
import {
  countUnmatched,
  type Interpretation,
  Interpreter,
  isComplete,
  type QueryOptions,
} from './Interpreter';
import { matchLabels } from './labelMatching';
import {
  correctLayout,
  isApproximateWord,
  isExactWord,
} from './layoutCorrection';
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
  for (const correction of generateCorrections(interpreter.index, token.text)) {
    yield interpreter.interpretText(
      text.slice(0, token.start) + correction + text.slice(token.end),
    );
    if (++count === MAX_CORRECTIONS_PER_WORD || !interpreter.hasBudget())
      return;
  }
}

function applyLayout(
  interpreter: Interpreter,
  current: Interpretation,
  isWord: typeof isExactWord,
): Interpretation {
  const text = correctLayout(interpreter.index, current, isWord);
  if (text === current.text) return current;
  const converted = interpreter.interpretText(text);
  return isComplete(current) && !isComplete(converted) ? current : converted;
}

/** Corrects unknown words, preferring a correction that occurs together with the other words. */
function correctUnknownWords(
  interpreter: Interpreter,
  initial: Interpretation,
): Interpretation {
  let current = initial;
  // From the end, so that a replacement leaves the offsets of the remaining tokens valid.
  for (let index = initial.clauses.length - 1; index >= 0; index--) {
    const clause = current.clauses[index];
    if (!clause || isMatched(clause) || !isPlainWord(clause)) continue;
    if (isKnownWord(interpreter.index, clause.token.text)) continue;
    let best: Interpretation | undefined;
    for (const candidate of generateRespellings(
      interpreter,
      current,
      clause.token,
    )) {
      const isImproved = countUnmatched(candidate) < countUnmatched(current);
      if (isImproved && hasMatches(candidate.fullMatches)) {
        best = candidate;
        break;
      }
      // Without that evidence, accept only a word of a product type or brand, and no split.
      const replacement = candidate.clauses.slice(index, index + 1);
      if (
        isImproved &&
        candidate.clauses.length === current.clauses.length &&
        (!hasMatches(current.fullMatches) ||
          matchLabels(interpreter.index, replacement).size > 0)
      ) {
        best ??= candidate;
      }
    }
    current = best ?? current;
  }
  return current;
}

/** Rereads one valid word as a prefix, a homophone or a typo, if that lets some product match every word. */
function relaxKnownWord(
  interpreter: Interpreter,
  current: Interpretation,
): Interpretation {
  const { text, clauses } = current;
  if (clauses.length < 2 || clauses.length > MAX_RELAXED_QUERY_WORDS)
    return current;
  const { vocabulary } = interpreter.index;

  for (
    let index = clauses.length - 1;
    index >= 0 && interpreter.hasBudget();
    index--
  ) {
    const { token, prefixKey } = clauses[index]!;
    const mayBeUnfinished =
      index === clauses.length - 1 && token.text.length >= MIN_CORRECTED_LENGTH;
    if (
      prefixKey !== undefined ||
      (token.isNumber && (!token.isCodePart || index < clauses.length - 1))
    )
      continue;
    if (vocabulary.wordsByText.has(token.text) && !mayBeUnfinished) continue;
    const candidate = interpreter.interpretText(text, index);
    if (isComplete(candidate)) return candidate;
  }

  const [rarest] = clauses
    .filter(isPlainWord)
    .sort((a, b) => estimateDocumentCount(a) - estimateDocumentCount(b));
  if (!rarest || !isKnownWord(interpreter.index, rarest.token.text))
    return current;
  const minDocumentCount = estimateDocumentCount(rarest) * MIN_FREQUENCY_RATIO;
  for (const candidate of generateRespellings(
    interpreter,
    current,
    rarest.token,
  )) {
    const replacement = candidate.clauses[clauses.indexOf(rarest)];
    if (
      replacement &&
      isComplete(candidate) &&
      estimateDocumentCount(replacement) >= minDocumentCount
    ) {
      return candidate;
    }
  }
  return current;
}

/** Finds the most literal reading of `text` that has results. Its match lists last until the next query. */
export function planQuery(
  index: SearchIndex,
  text: string,
  options: QueryOptions,
): Interpretation {
  resetMatchArena();
  const interpreter = new Interpreter(index, options);
  let current = interpreter.interpretText(text);
  if (
    isComplete(current) &&
    current.clauses.every(clause => clause.isStrictMatch)
  )
    return current;

  // An unfinished word is more likely than a short word in another layout.
  if (
    !options.completesLastWord ||
    !isComplete(current) ||
    current.clauses.length > 1
  ) {
    current = applyLayout(interpreter, current, isExactWord);
  }
  if (isComplete(current)) return current;

  const respelled = correctUnknownWords(interpreter, current);
  if (isComplete(respelled)) return respelled;

  const converted = applyLayout(interpreter, current, isApproximateWord);
  if (converted !== current) {
    const candidate = correctUnknownWords(interpreter, converted);
    if (isComplete(candidate)) return candidate;
  }
  // In a query of unknown words only, one of them being near some rare word is chance.
  const isChance =
    current.matchedClauses.length === 0 &&
    countUnmatched(respelled) > 0 &&
    matchLabels(index, respelled.clauses).size === 0;
  return isChance ? current : relaxKnownWord(interpreter, respelled);
}
