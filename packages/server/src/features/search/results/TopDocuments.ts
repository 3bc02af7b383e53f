import type { DocumentTable } from '../indexing/DocumentTable';

/** A position in the result order: descending `sortKey`, descending `tieBreak`, ascending `productId`. */
interface SortPosition {
  sortKey: number;
  tieBreak: number;
  productId: string;
}

interface RankedDocument extends Omit<SortPosition, 'productId'> {
  document: number;
}

/** Keeps the first `capacity` documents that follow `cursor`, in order. */
export class TopDocuments {
  readonly entries: RankedDocument[] = [];
  /** The last entry once `entries` is full; most documents are rejected by one comparison with it. */
  private threshold: RankedDocument | undefined;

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
    entries[index] = { sortKey, tieBreak, document };
    if (entries.length === capacity) this.threshold = entries[capacity - 1];
  }

  /** Negative if the document precedes `position`. */
  private compare(
    document: number,
    sortKey: number,
    tieBreak: number,
    position: SortPosition | RankedDocument,
  ): number {
    const difference =
      position.sortKey - sortKey || position.tieBreak - tieBreak;
    if (difference !== 0) return difference;
    const { id } = this.documents.getProduct(document);
    const otherId =
      'productId' in position
        ? position.productId
        : this.documents.getProduct(position.document).id;
    return Number(id > otherId) - Number(id < otherId);
  }
}
