import { replaceToken } from '../analysis/tokenizer';
import type { SearchIndex } from '../indexing/SearchIndex';
import { findCloseSpellings } from '../indexing/spellingTree';
import type { Term } from '../indexing/Vocabulary';
import { type Clause, isMatched } from './clauses';
import {
  type Interpretation,
  type Interpreter,
  isComplete,
} from './Interpreter';
import { isKnownWord } from './spelling';

/** Finds a word that is one edit from `word` and is next to the best match of `neighbour` in a label. */
function findAdjacentTerm(
  { labelIndex }: SearchIndex,
  word: string,
  neighbour: Clause | undefined,
): Term | undefined {
  let bestAdjacentTerm: Term | undefined;
  let bestQuality = 0;
  neighbour?.expansion.terms.forEach((quality, term) => {
    const tree = labelIndex.adjacentTermTrees.get(term);
    const [adjacentTerm] =
      tree && quality > bestQuality ? findCloseSpellings(tree, word) : [];
    if (adjacentTerm) [bestAdjacentTerm, bestQuality] = [adjacentTerm, quality];
  });
  return bestAdjacentTerm;
}

/**
 * Corrects a typo in a category's or brand's name of several words, if that gives results. This takes precedence
 * over whatever the typo happens to match: in "ironing bord", bord is not the dative of бор (brown).
 */
export function correctLabelTypo(
  interpreter: Interpreter,
  { text, clauses }: Interpretation,
): Interpretation | undefined {
  const { index } = interpreter;
  for (const [clauseIndex, clause] of clauses.entries()) {
    const { token } = clause;

    if (
      token.isNumber ||
      token.isCodePart ||
      index.vocabulary.wordsByText.has(token.text)
    )
      continue;
    const mayBeModelCode = clause.spans.some(({ type }) => type === 'phrase');
    if (
      isMatched(clause) &&
      (mayBeModelCode || interpreter.isUnfinished(text, token))
    )
      continue;

    const adjacentTerm =
      findAdjacentTerm(index, token.text, clauses[clauseIndex - 1]) ??
      findAdjacentTerm(index, token.text, clauses[clauseIndex + 1]);
    if (
      !adjacentTerm ||
      isKnownWord(index, token.text) ||
      !interpreter.hasBudget()
    )
      continue;
    if (clause.isStrictMatch && clause.expansion.terms.has(adjacentTerm))
      continue;
    const candidate = interpreter.interpretText(
      replaceToken(text, token, adjacentTerm.text),
    );
    if (isComplete(candidate)) return candidate;
  }
}
