import { isCyrillic } from '../analysis/letters';
import { type Token, tokenizeText } from '../analysis/tokenizer';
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
const REPEAT_SHARE = 0.3;

export const FIELDS = {
  name: { weight: BASE_WEIGHT, firstPosition: 0, positionCount: 19 },
  category: { weight: 50, firstPosition: 20, positionCount: 6 },
  brand: { weight: 120, firstPosition: 27, positionCount: 4 },
  spec: { weight: 80, firstPosition: 27, positionCount: 4 },
  ancestorCategory: { weight: 40, firstPosition: 27, positionCount: 4 },
} satisfies Record<string, Field>;

export interface Occurrence {
  positions: number;
  weight: number;
}

/** Keyed by term, and by the base symbol of each quantity's unit. */
export type Occurrences = Map<object, Occurrence>;

/** Finds the word that names the product's type: the last one before a comma or a preposition. */
function findHeadToken(name: string, tokens: Token[]): Token | undefined {
  const separatorIndex = name.search(/, |\(/);
  const phraseEnd = separatorIndex < 0 ? name.length : separatorIndex;
  const words = tokens.filter(
    token =>
      !token.isNumber &&
      !token.isCodePart &&
      !token.followsPreposition &&
      token.end <= phraseEnd,
  );
  // In a Mongolian name, Latin words are the brand and the model.
  return words.findLast(token => isCyrillic(token.text)) ?? words.at(-1);
}

/** Analyzes the translations of one field's value. A term that they repeat counts once. */
export function analyzeField(
  vocabulary: Vocabulary,
  field: Field,
  texts: string[],
): Occurrences {
  const occurrences: Occurrences = new Map();
  const isName = field === FIELDS.name;
  for (const text of new Set(texts)) {
    const tokens = tokenizeText(text);
    const headToken = isName ? findHeadToken(text, tokens) : undefined;
    tokens.forEach((token, index) => {
      const term = vocabulary.addToken(token);
      let weight = token === headToken ? HEAD_WORD_WEIGHT : field.weight;
      if (isName && token.followsPreposition) weight = PREPOSITIONAL_WEIGHT;
      const position = field.firstPosition + (index % field.positionCount);
      const previous = occurrences.get(term);
      occurrences.set(term, {
        positions: (previous?.positions ?? 0) | (1 << position),
        weight: Math.max(previous?.weight ?? 0, weight),
      });
      if (token.unit) {
        occurrences.set(token.unit.baseSymbol, { positions: 0, weight: 0 });
      }
    });
  }
  return occurrences;
}

/** Adds the occurrences of another field to `target`. */
export function mergeOccurrences(
  target: Occurrences,
  source: Occurrences,
): void {
  source.forEach((occurrence, key) => {
    const previous = target.get(key);
    target.set(
      key,
      previous
        ? {
            positions: previous.positions | occurrence.positions,
            weight:
              Math.max(previous.weight, occurrence.weight) +
              Math.round(
                Math.min(previous.weight, occurrence.weight) * REPEAT_SHARE,
              ),
          }
        : occurrence,
    );
  });
}
