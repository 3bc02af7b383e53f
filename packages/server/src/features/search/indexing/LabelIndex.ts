import SearchableMap from 'minisearch/SearchableMap';

import type { CategoryNode } from '../../catalog/categoryTree';
import type { Definitions } from '../../catalog/Definitions';
import { tokenizeText } from '../analysis/tokenizer';
import { isAccessoryCategory } from './accessories';
import { splitCategoryName } from './categoryNames';
import { BASE_WEIGHT } from './fields';
import { InvertedIndex } from './InvertedIndex';
import { addSpellings, type SpellingTree } from './spellingTree';
import type { Term, Vocabulary } from './Vocabulary';

const MAX_LABEL_WORDS = 30;

/** A brand's name, or one product type that a category's name lists. */
export interface Label {
  /** A category, or a brand's id. */
  subject: CategoryNode | string;
  wordCount: number;
  /** The position bit of the noun that names the type: "stand" in "television stand". */
  headPosition: number;
}

/** A small index whose documents are labels. It tells which product type or brand a query names. */
export class LabelIndex {
  readonly postings = new InvertedIndex();
  readonly labels: Label[] = [];
  readonly accessoryCategoryIds = new Set<string>();
  /** The labels' words. Most typos are of these few. */
  readonly spellingTree: SpellingTree = new SearchableMap();
  /** For each word, the words next to it in any label. */
  readonly adjacentTermTrees = new Map<Term, SpellingTree>();

  constructor(vocabulary: Vocabulary, definitions: Definitions) {
    for (const category of definitions.categories.values()) {
      if (isAccessoryCategory(category))
        this.accessoryCategoryIds.add(category.id);
      const { mn, en } = category.name;
      for (const text of new Set([mn, en].flatMap(splitCategoryName))) {
        this.addLabel(vocabulary, category, text);
      }
    }
    for (const [id, name] of definitions.brandNames) {
      this.addLabel(vocabulary, id, name);
    }
  }

  private addWords(words: Term[]): void {
    words.forEach((word, index) => {
      addSpellings(this.spellingTree, word);
      for (const adjacentTerm of [words[index - 1], words[index + 1]]) {
        if (!adjacentTerm) continue;
        if (!this.adjacentTermTrees.has(word))
          this.adjacentTermTrees.set(word, new SearchableMap());
        addSpellings(this.adjacentTermTrees.get(word)!, adjacentTerm);
      }
    });
  }

  private addLabel(
    vocabulary: Vocabulary,
    subject: Label['subject'],
    text: string,
  ): void {
    const tokens = tokenizeText(text).slice(0, MAX_LABEL_WORDS);
    const positionsByTerm = new Map<Term, number>();
    tokens.forEach((token, index) => {
      const term = vocabulary.addToken(token);
      positionsByTerm.set(
        term,
        (positionsByTerm.get(term) ?? 0) | (1 << index),
      );
    });
    for (const [term, positions] of positionsByTerm) {
      this.postings.addPosting(
        term,
        this.labels.length,
        positions,
        BASE_WEIGHT,
      );
    }
    this.addWords(
      [...positionsByTerm.keys()].filter(term => term.kind === 'word'),
    );
    const headIndex = tokens.findLastIndex(token => !token.followsPreposition);
    this.labels.push({
      subject,
      wordCount: tokens.length,
      headPosition: 1 << headIndex,
    });
  }
}
