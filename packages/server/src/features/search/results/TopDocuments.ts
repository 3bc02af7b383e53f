import type { DocumentTable } from '../indexing/DocumentTable';

/** A position in the result order: descending `sortKey`, descending `tieBreak`, ascending `productId`. */
export interface SortPosition {
  sortKey: number;
  tieBreak: number;
  productId: string;
}

export interface RankedDocument extends SortPosition {
  document: number;
}

/** Keeps the first `capacity` documents that follow `cursor`, in order. */
export class TopDocuments {
  readonly entries: RankedDocument[] = [];
  /** The last entry once `entries` is full; most documents are rejected by one comparison with it. */
  private threshold: SortPosition | undefined;

  constructor(
    private readonly documents: DocumentTable,
    private readonly capacity: number,
    private readonly cursor?: SortPosition,
  ) {}

  addDocument(document: number, sortKey: number, tieBreak: number): void {
    const { threshold, cursor } = this;
    if (threshold && this.compare(document, sortKey, tieBreak, threshold) >= 0)
      return;
    if (cursor && this.compare(document, sortKey, tieBreak, cursor) <= 0)
      return;
    this.insertDocument(document, sortKey, tieBreak);
  }

  private insertDocument(
    document: number,
    sortKey: number,
    tieBreak: number,
  ): void {
    const { entries, capacity } = this;
    let index = Math.min(entries.length, capacity - 1);
    for (
      ;
      index > 0 &&
      this.compare(document, sortKey, tieBreak, entries[index - 1]!) < 0;
      index--
    ) {
      entries[index] = entries[index - 1]!;
    }
    const productId = this.documents.getProduct(document).id;
    entries[index] = { sortKey, tieBreak, productId, document };
    if (entries.length === capacity) this.threshold = entries[capacity - 1];
  }

  /** Negative if the document precedes `position`. */
  private compare(
    document: number,
    sortKey: number,
    tieBreak: number,
    position: SortPosition,
  ): number {
    const difference =
      position.sortKey - sortKey || position.tieBreak - tieBreak;
    if (difference !== 0) return difference;
    const { id } = this.documents.getProduct(document);
    return Number(id > position.productId) - Number(id < position.productId);
  }
}
