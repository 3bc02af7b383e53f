import { resetMatchArena } from '../indexing/matchList';
import type { SearchIndex } from '../indexing/SearchIndex';
import {
  countUnmatched,
  type Interpretation,
  Interpreter,
  isComplete,
  type QueryOptions,
} from './Interpreter';
import { correctLabelTypo } from './labelCorrection';
import { matchLabels } from './labelMatching';
import {
  correctLayout,
  isApproximateWord,
  isExactWord,
} from './layoutCorrection';
import { correctUnknownWords, reinterpretKnownWord } from './wordCorrection';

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

/** Finds the most literal reading of `text` that has results. Its match lists last until the next query. */
export function planQuery(
  index: SearchIndex,
  text: string,
  options: QueryOptions,
): Interpretation {
  resetMatchArena();
  const interpreter = new Interpreter(index, options);
  let current = interpreter.interpretText(text);
  if (current.clauses.length > 1)
    current = correctLabelTypo(interpreter, current) ?? current;
  if (
    isComplete(current) &&
    current.clauses.every(clause => clause.isStrictMatch)
  )
    return current;

  current = applyLayout(interpreter, current, isExactWord);
  if (isComplete(current)) return current;

  const respelled = correctUnknownWords(interpreter, current);
  if (isComplete(respelled)) return respelled;

  const converted = applyLayout(interpreter, current, isApproximateWord);
  if (converted !== current) {
    const candidate = correctUnknownWords(interpreter, converted);
    if (isComplete(candidate)) return candidate;
  }
  // In a query of unknown words only, a correction of one to a rare word is a false positive.
  const isSpuriousCorrection =
    current.matchedClauses.length === 0 &&
    countUnmatched(respelled) > 0 &&
    matchLabels(index, respelled.clauses).size === 0;
  return isSpuriousCorrection
    ? current
    : reinterpretKnownWord(interpreter, respelled);
}
