import type { ProductSort } from '@avdar/domain';

import { BROWSE_TIE_BREAK_MASK, IN_STOCK_BIT } from '../indexing/DocumentTable';
import {
  MATCH_SIZE,
  type MatchList,
  SCORE_OFFSET,
} from '../indexing/matchList';
import type { SearchIndex } from '../indexing/SearchIndex';
import { ensureCapacity } from '../indexing/typedArrays';
import type { CategoryBonus } from '../query/categoryBonus';
import {
  type CompiledFilters,
  IN_STOCK_FILTER_BIT,
  PRICE_FILTER_BIT,
} from './filters';
import type { TopDocuments } from './TopDocuments';

export interface ScoredMatches {
  matches: MatchList;
  /** Undefined when there is no text to score. */
  getCategoryBonus?: CategoryBonus;
}

// Shared by all queries, which run one at a time.
let countBuffer = new Int32Array(0);

/** Filters, counts and ranks matches in one pass. */
export class ResultCollector {
  totalCount = 0;
  inStockCount = 0;
  minPrice = Infinity;
  maxPrice = -Infinity;
  /** By attribute id; valid until the next collector is created. */
  readonly attributeCounts: Int32Array;

  constructor(
    private readonly index: SearchIndex,
    private readonly filters: CompiledFilters,
    private readonly sort: ProductSort,
    private readonly top: TopDocuments,
  ) {
    countBuffer = ensureCapacity(countBuffer, index.attributes.list.length);
    this.attributeCounts = countBuffer.fill(0, 0, index.attributes.list.length);
  }

  /** Adds `sortKeyOffset` to the sort key of each match. */
  collectMatches(
    { matches, getCategoryBonus }: ScoredMatches,
    sortKeyOffset: number,
  ): void {
    const { data, start, end, scale } = matches;
    const { attributeCounts, sort, top } = this;
    const { documents } = this.index;
    const { prices, ratingKeys, tieBreaks, attributeOffsets, attributeIds } =
      documents;
    const { requiredBits, passedBits, ignoredBits, storeId, inStock } =
      this.filters;
    const { minPrice: lowerBound, maxPrice: upperBound } = this.filters;
    const isByRelevance = sort === 'relevance';
    const sortValues = sort === 'rating' ? ratingKeys : prices;
    const sortDirection = sort === 'price_asc' ? -1 : 1;
    const tieBreakMask =
      isByRelevance && getCategoryBonus ? -1 : BROWSE_TIE_BREAK_MASK;
    let { totalCount, inStockCount, minPrice, maxPrice } = this;
    let bonusCategoryId = -1;
    let bonus = 0;

    for (let offset = start; offset < end; offset += MATCH_SIZE) {
      const document = data[offset]!;
      const price = prices[document]!;
      const tieBreak = tieBreaks[document]!;
      const isInStock = (tieBreak & IN_STOCK_BIT) !== 0;
      const first = attributeOffsets[document]!;
      const last = attributeOffsets[document + 1]!;

      let failedBits = requiredBits;
      for (let index = first; failedBits !== 0 && index < last; index++) {
        failedBits &= ~passedBits[attributeIds[index]!]!;
      }
      if (price < lowerBound || price > upperBound)
        failedBits |= PRICE_FILTER_BIT;
      if (inStock && !isInStock) failedBits |= IN_STOCK_FILTER_BIT;
      // A document that fails two filters counts towards no facet.
      if ((failedBits & (failedBits - 1)) !== 0) continue;
      if (
        storeId !== undefined &&
        !documents.getProduct(document).stockedLocationIds.includes(storeId)
      )
        continue;

      if (failedBits <= PRICE_FILTER_BIT) {
        if (price < minPrice) minPrice = price;
        if (price > maxPrice) maxPrice = price;
      }
      if (failedBits !== 0) {
        if ((failedBits & requiredBits) === 0) continue;
        for (let index = first; index < last; index++) {
          const id = attributeIds[index]!;
          if (ignoredBits[id] === failedBits) attributeCounts[id]!++;
        }
        continue;
      }

      totalCount++;
      if (isInStock) inStockCount++;
      for (let index = first; index < last; index++)
        attributeCounts[attributeIds[index]!]!++;

      const categoryId = attributeIds[first + 1]!;
      if (categoryId !== bonusCategoryId) {
        bonusCategoryId = categoryId;
        bonus = getCategoryBonus?.(categoryId) ?? 0;
      }
      const sortKey = isByRelevance
        ? ((data[offset + SCORE_OFFSET]! * scale) | 0) + bonus
        : sortValues[document]! * sortDirection;
      top.addDocument(
        document,
        sortKey + sortKeyOffset,
        tieBreak & tieBreakMask,
      );
    }
    this.totalCount = totalCount;
    this.inStockCount = inStockCount;
    this.minPrice = minPrice;
    this.maxPrice = maxPrice;
  }
}
