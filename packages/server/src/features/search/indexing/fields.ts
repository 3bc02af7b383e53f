import { isCyrillic } from '../analysis/letters';
import {
  joinDigitGroups,
  type Token,
  tokenizeText,
} from '../analysis/tokenizer';
import type { Vocabulary } from './Vocabulary';

/** Each field owns a range of the 32 position bits; a longer text wraps around within it. */
export interface Field {
  weight: number;
  firstPosition: number;
  positionCount: number;
}

/** The weight of an ordinary word in a product's name, which other weights and bonuses are relative to. */
export const BASE_WEIGHT = 100;
const HEAD_WORD_WEIGHT = 125;
const PREPOSITIONAL_WEIGHT = 75;
/** The share of its weight that a term gains from each further field, which saturates like BM25. */
const REPEAT_FACTOR = 0.3;
/** Bounds the cost of a very long specification value. No product name has more words. */
const MAX_FIELD_WORDS = 500;

export const FIELDS = {
  name: { weight: BASE_WEIGHT, firstPosition: 0, positionCount: 19 },
  category: { weight: 50, firstPosition: 20, positionCount: 6 },
  brand: { weight: 120, firstPosition: 27, positionCount: 4 },
  spec: { weight: 80, firstPosition: 27, positionCount: 4 },
  ancestorCategory: { weight: 40, firstPosition: 27, positionCount: 4 },
} satisfies Record<string, Field>;

export interface Occurrence {
  /** A term, or the base symbol of a quantity's unit. */
  key: object;
  positions: number;
  weight: number;
}

/** Finds the word that names the product's type: the last one before a comma or a preposition. */
function findHeadToken(name: string, tokens: Token[]): Token | undefined {
  const separatorIndex = name.search(/, |\(/);
  const phraseEnd = separatorIndex < 0 ? name.length : separatorIndex;
  const isCandidate = (token: Token): boolean =>
    !token.isNumber &&
    !token.isCodePart &&
    !token.followsPreposition &&
    token.end <= phraseEnd;
  // In a Mongolian name, Latin words are the brand and the model.
  return (
    tokens.findLast(token => isCandidate(token) && isCyrillic(token.text)) ??
    tokens.findLast(isCandidate)
  );
}

function addOccurrence(
  occurrences: Occurrence[],
  key: object,
  positions: number,
  weight: number,
): void {
  // A linear search is faster than a map for the few words of a field.
  for (const occurrence of occurrences) {
    if (occurrence.key !== key) continue;
    occurrence.positions |= positions;
    occurrence.weight = Math.max(occurrence.weight, weight);
    return;
  }
  occurrences.push({ key, positions, weight });
}

/** Analyzes the translations of one field's value. A term that they repeat counts once. */
export function analyzeField(
  vocabulary: Vocabulary,
  field: Field,
  texts: string[],
): Occurrence[] {
  const occurrences: Occurrence[] = [];
  const isName = field === FIELDS.name;
  for (const text of texts) {
    const tokens = tokenizeText(text);
    const headToken = isName ? findHeadToken(text, tokens) : undefined;
    for (
      let index = 0;
      index < Math.min(tokens.length, MAX_FIELD_WORDS);
      index++
    ) {
      const token = tokens[index]!;
      let weight = token === headToken ? HEAD_WORD_WEIGHT : field.weight;
      if (isName && token.followsPreposition) weight = PREPOSITIONAL_WEIGHT;
      const position = field.firstPosition + (index % field.positionCount);
      addOccurrence(
        occurrences,
        vocabulary.addToken(token),
        1 << position,
        weight,
      );
      if (token.unit) addOccurrence(occurrences, token.unit.baseSymbol, 0, 0);
      const joinedToken = joinDigitGroups(text, token);
      if (joinedToken) {
        const term = vocabulary.addToken(joinedToken);
        addOccurrence(occurrences, term, 1 << position, weight);
      }
    }
  }
  return occurrences;
}

/** Returns the weight of a term that occurs in two fields. */
export function combineWeights(a: number, b: number): number {
  return Math.max(a, b) + Math.round(Math.min(a, b) * REPEAT_FACTOR);
}
