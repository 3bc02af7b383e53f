import type { Attribute } from '../indexing/AttributeTable';
import {
  MATCH_SIZE,
  type MatchList,
  SCORE_OFFSET,
} from '../indexing/matchList';
import type { SearchIndex } from '../indexing/SearchIndex';
import type { CategoryBonus } from '../query/categoryBonus';
import { TopDocuments } from '../results/TopDocuments';

/** The matches that share one brand and one category. */
export interface MatchGroup {
  brand: Attribute;
  category: Attribute;
  count: number;
  bestScore: number;
}

interface MatchSummary {
  topDocuments: number[];
  groups: MatchGroup[];
}

/** Finds the best `productCount` matches, and groups all matches by brand and category. */
export function summarizeMatches(
  { documents, attributes }: SearchIndex,
  { data, start, end, scale }: MatchList,
  getCategoryBonus: CategoryBonus,
  productCount: number,
): MatchSummary {
  const { attributeOffsets, attributeIds, tieBreaks } = documents;
  const top = new TopDocuments(documents, productCount);
  const groups = new Map<number, MatchGroup>();
  let group: MatchGroup | undefined;
  let groupKey = -1;
  let bonus = 0;

  for (let offset = start; offset < end; offset += MATCH_SIZE) {
    const document = data[offset]!;
    const brandId = attributeIds[attributeOffsets[document]!]!;
    const categoryId = attributeIds[attributeOffsets[document]! + 1]!;
    const key = brandId * attributes.list.length + categoryId;
    // Documents are numbered by category and brand, so the group seldom changes.
    if (!group || key !== groupKey) {
      groupKey = key;
      if (categoryId !== group?.category.id)
        bonus = getCategoryBonus(categoryId);
      group = groups.get(key) ?? {
        brand: attributes.list[brandId]!,
        category: attributes.list[categoryId]!,
        count: 0,
        bestScore: 0,
      };
      groups.set(key, group);
    }
    const score = ((data[offset + SCORE_OFFSET]! * scale) | 0) + bonus;
    group.count++;
    if (score > group.bestScore) group.bestScore = score;
    top.addDocument(document, score, tieBreaks[document]!);
  }
  return {
    topDocuments: top.entries.map(entry => entry.document),
    groups: [...groups.values()],
  };
}
