import SearchableMap from 'minisearch/SearchableMap';

import { foldEnglishPronunciation } from '../analysis/folding';
import { getEnglishStems, getMongolianStems } from '../analysis/stemming';
import type { Token } from '../analysis/tokenizer';
import { convertAmount, type Unit } from '../analysis/units';
import { analyzeWord, type WordShape } from '../analysis/wordShape';
import { appendToGroup } from './groups';

/** A distinct word, number, quantity or part of a model code. Posting lists are keyed by its identity. */
export interface Term {
  text: string;
  kind: 'word' | 'number' | 'code';
  shape: WordShape | undefined;
  /** Marks a query's term that stands for every model code part that starts with `text`. */
  isPrefix: boolean;
}

export interface WordTerm extends Term {
  shape: WordShape;
}

const formatQuantityKey = (digits: string, unit: Unit): string =>
  `${convertAmount(Number(digits), unit)} ${unit.baseSymbol.en}`;

/** The terms of products, labels and synonyms, under each key that a query looks them up by. */
export class Vocabulary {
  readonly wordsByText = new Map<string, WordTerm>();
  readonly wordsByFoldedKey = new Map<string, WordTerm[]>();
  readonly wordsByMongolianStem = new Map<string, WordTerm[]>();
  readonly wordsByEnglishStem = new Map<string, WordTerm[]>();
  /** Each word's spellings and inflections with their match quality, filled on first use. */
  readonly formsByWord = new Map<Term, ReadonlyMap<Term, number>>();
  /** Radix trees over the first two maps, for prefix and fuzzy lookup. */
  readonly textTree = new SearchableMap<Term>();
  readonly foldedKeyTree = new SearchableMap<WordTerm[]>();
  readonly codeTree = new SearchableMap<Term>();

  private readonly codesByText = new Map<string, Term>();
  private readonly numbersByText = new Map<string, Term>();
  private readonly numbersByValue = new Map<string, Term[]>();

  addToken({ text, isNumber, unit, isCodePart }: Token): Term {
    if (isCodePart && !unit) {
      return this.codesByText.get(text) ?? this.addCode(text);
    }
    if (isNumber)
      return this.addNumber(text, unit, isCodePart ? 'code' : 'number');
    return this.wordsByText.get(text) ?? this.addWord(text);
  }

  findCode(text: string): Term | undefined {
    return this.codesByText.get(text);
  }

  /** A number without a unit equals that number in any unit; a quantity equals its conversions. */
  findNumbers(digits: string, unit: Unit | undefined): Term[] {
    const key = unit ? formatQuantityKey(digits, unit) : digits;
    return this.numbersByValue.get(key) ?? [];
  }

  private addCode(text: string): Term {
    const term: Term = {
      text,
      kind: 'code',
      shape: undefined,
      isPrefix: false,
    };
    this.codesByText.set(text, term);
    this.codeTree.set(text, term);
    return term;
  }

  /** The end of a model code can look like a quantity, as in AC-1453CM; its `kind` stays 'code'. */
  private addNumber(
    digits: string,
    unit: Unit | undefined,
    kind: Term['kind'],
  ): Term {
    const text = unit ? `${digits} ${unit.symbol.en} ${kind}` : digits;
    let term = this.numbersByText.get(text);
    if (term) return term;
    term = { text: digits, kind, shape: undefined, isPrefix: false };
    this.numbersByText.set(text, term);
    appendToGroup(this.numbersByValue, digits, term);
    if (unit) {
      appendToGroup(this.numbersByValue, formatQuantityKey(digits, unit), term);
    }
    return term;
  }

  private addWord(text: string): Term {
    const shape = analyzeWord(text);
    const term: WordTerm = { text, kind: 'word', shape, isPrefix: false };
    this.formsByWord.clear();
    this.wordsByText.set(text, term);
    this.textTree.set(text, term);
    const foldedKeys = new Set([shape.foldedKey]);
    if (!shape.isCyrillic) {
      foldedKeys.add(foldEnglishPronunciation(text));
      for (const stem of getEnglishStems(text)) {
        appendToGroup(this.wordsByEnglishStem, stem, term);
      }
    }
    for (const key of foldedKeys) {
      this.foldedKeyTree.set(
        key,
        appendToGroup(this.wordsByFoldedKey, key, term),
      );
    }
    // A Latin word in the catalog is a name or English, so only its uninflected stem applies.
    for (const stem of getMongolianStems(shape.foldedText, shape.isCyrillic)) {
      appendToGroup(this.wordsByMongolianStem, stem, term);
    }
    return term;
  }
}
