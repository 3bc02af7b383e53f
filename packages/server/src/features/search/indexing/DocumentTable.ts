import { crc32 } from 'node:zlib';

import type { ProductRecord } from '../../catalog/queries';
import { ensureCapacity } from './typedArrays';

// A tie break packs, from the highest bit down: in stock, name brevity, promoted, rating, id hash.
export const IN_STOCK_BIT = 1 << 29;
const BREVITY_SHIFT = 24;
const MAX_BREVITY = 31;
const BREVITY_MASK = MAX_BREVITY << BREVITY_SHIFT;
const PROMOTED_BIT = 1 << 23;
const RATING_SHIFT = 17;
const HASH_MASK = (1 << RATING_SHIFT) - 1;

/** A short name is evidence only when a query matches it. */
export const BROWSE_TIE_BREAK_MASK = ~BREVITY_MASK;

const MAX_SORTED_RATING_COUNT = 9999;

/** The values that filters, facets and sorting read, in typed arrays indexed by document number. */
export class DocumentTable {
  /** Includes removed documents, whose numbers are never reused. */
  count = 0;
  prices = new Float64Array(0);
  /** Orders by average rating, then by the number of ratings. */
  ratingKeys = new Float64Array(0);
  /** Orders products whose sort keys are equal; higher comes first. */
  tieBreaks = new Int32Array(0);
  /** The attributes of document `n` are `attributeIds[attributeOffsets[n]..attributeOffsets[n + 1]]`. */
  attributeOffsets = new Int32Array(1);
  attributeIds = new Int32Array(0);
  /** Serialized product summaries, filled on first use. */
  readonly summaryJson: (string | undefined)[] = [];
  private readonly products: (ProductRecord | undefined)[] = [];
  private readonly documentsById = new Map<string, number>();

  findDocument(productId: string): number | undefined {
    return this.documentsById.get(productId);
  }

  getProduct(document: number): ProductRecord {
    return this.products[document]!;
  }

  getAttributeIds(document: number): Int32Array {
    return this.attributeIds.subarray(
      this.attributeOffsets[document],
      this.attributeOffsets[document + 1],
    );
  }

  isInStock(document: number): boolean {
    return (this.tieBreaks[document]! & IN_STOCK_BIT) !== 0;
  }

  isPromoted(document: number): boolean {
    return (this.tieBreaks[document]! & PROMOTED_BIT) !== 0;
  }

  addDocument(
    product: ProductRecord,
    attributeIds: number[],
    nameTermCount: number,
  ): number {
    const document = this.count++;
    const offset = this.attributeOffsets[document]!;
    const endOffset = offset + attributeIds.length;
    this.prices = ensureCapacity(this.prices, this.count);
    this.ratingKeys = ensureCapacity(this.ratingKeys, this.count);
    this.tieBreaks = ensureCapacity(this.tieBreaks, this.count);
    this.attributeOffsets = ensureCapacity(
      this.attributeOffsets,
      this.count + 1,
    );
    this.attributeIds = ensureCapacity(this.attributeIds, endOffset);

    this.attributeIds.set(attributeIds, offset);
    this.attributeOffsets[this.count] = endOffset;
    this.tieBreaks[document] =
      (Math.max(MAX_BREVITY - nameTermCount, 0) << BREVITY_SHIFT) |
      (crc32(product.id) & HASH_MASK);
    this.documentsById.set(product.id, document);
    this.updateDocument(document, product);
    return document;
  }

  /** Stores everything that can change without reindexing. */
  updateDocument(document: number, product: ProductRecord): void {
    this.products[document] = product;
    this.summaryJson[document] = undefined;
    this.prices[document] = product.price;
    this.ratingKeys[document] =
      Math.round(product.ratingAvg * 1e6) * (MAX_SORTED_RATING_COUNT + 1) +
      Math.min(product.ratingCount, MAX_SORTED_RATING_COUNT);
    this.tieBreaks[document] =
      (this.tieBreaks[document]! & (BREVITY_MASK | HASH_MASK)) |
      (product.stockedLocationIds.length > 0 ? IN_STOCK_BIT : 0) |
      (product.promoted ? PROMOTED_BIT : 0) |
      (Math.round(product.ratingAvg * 10) << RATING_SHIFT);
  }

  removeDocument(document: number): void {
    this.documentsById.delete(this.getProduct(document).id);
    this.products[document] = undefined;
    this.summaryJson[document] = undefined;
  }
}
