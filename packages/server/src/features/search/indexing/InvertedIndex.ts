import { combineWeights, type Occurrence } from './fields';
import {
  MATCH_SIZE,
  type MatchList,
  NO_MATCHES,
  POSITIONS_OFFSET,
  SCORE_OFFSET,
} from './matchList';
import { PostingCache } from './PostingCache';
import { ensureCapacity } from './typedArrays';

/** The capacity that a full list needs after a purge, relative to its length, so that purges stay rare. */
const MIN_HEADROOM = 1.1;

interface PostingList {
  data: Int32Array;
  end: number;
  /** The value of `removedCount` when removed documents were last purged from `data`. */
  purgedCount: number;
}

/** Maps keys to the documents that contain them. Documents must be added in ascending order. */
export class InvertedIndex {
  /** Emptied by every change to the postings. */
  readonly cache = new PostingCache();
  removedCount = 0;
  private readonly postingLists = new Map<object, PostingList>();
  private removedFlags = new Int32Array(0);

  addField(document: number, occurrences: Occurrence[]): void {
    for (const { key, positions, weight } of occurrences)
      this.addPosting(key, document, positions, weight);
  }

  /** Merges with the posting of the same key and document from another field. */
  addPosting(
    key: object,
    document: number,
    positions: number,
    weight: number,
  ): void {
    this.cache.clear();
    let list = this.postingLists.get(key);
    if (!list) {
      list = { data: NO_MATCHES.data, end: 0, purgedCount: this.removedCount };
      this.postingLists.set(key, list);
    }
    const last = list.end - MATCH_SIZE;
    if (last >= 0 && list.data[last] === document) {
      list.data[last + POSITIONS_OFFSET]! |= positions;
      list.data[last + SCORE_OFFSET] = combineWeights(
        list.data[last + SCORE_OFFSET]!,
        weight,
      );
      return;
    }
    if (list.end + MATCH_SIZE > list.data.length) {
      // Reusing the space of removed documents keeps a bulk rename from doubling the index.
      this.purgeList(list);
      list.data = ensureCapacity(
        list.data,
        Math.ceil(list.end * MIN_HEADROOM) + MATCH_SIZE,
      );
    }
    list.data[list.end++] = document;
    list.data[list.end++] = positions;
    list.data[list.end++] = weight;
  }

  removeDocument(document: number): void {
    this.removedFlags = ensureCapacity(this.removedFlags, document + 1);
    this.removedFlags[document] = 1;
    this.removedCount++;
    this.cache.clear();
  }

  getMatches(key: object | undefined): MatchList {
    const list = key && this.getPostingList(key);
    return list
      ? { data: list.data, start: 0, end: list.end, scale: 1 }
      : NO_MATCHES;
  }

  countDocuments(key: object): number {
    return (this.getPostingList(key)?.end ?? 0) / MATCH_SIZE;
  }

  /** Purges on read, so that a removal costs the same however long the document's lists are. */
  private getPostingList(key: object): PostingList | undefined {
    const list = this.postingLists.get(key);
    if (list) this.purgeList(list);
    return list;
  }

  private purgeList(list: PostingList): void {
    if (list.purgedCount === this.removedCount) return;
    const { data } = list;
    let end = 0;
    for (let offset = 0; offset < list.end; offset += MATCH_SIZE) {
      if (this.removedFlags[data[offset]!]) continue;
      data[end++] = data[offset]!;
      data[end++] = data[offset + POSITIONS_OFFSET]!;
      data[end++] = data[offset + SCORE_OFFSET]!;
    }
    list.end = end;
    list.purgedCount = this.removedCount;
  }
}
