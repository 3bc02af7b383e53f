import { LRUCache } from 'lru-cache';

import { copyMatches, type MatchList } from './matchList';

const MAX_BYTES = 32 * 2 ** 20;
/** An estimate of an entry's objects, apart from its posting list. */
const ENTRY_OVERHEAD_BYTES = 1024;

/** Keeps what is derived from the posting lists of single words, prefixes and synonym groups; never a query's result. */
export class PostingCache {
  private readonly entries = new LRUCache<object | string, object>({
    maxSize: MAX_BYTES,
  });

  /** `computeValue` also returns the size of the posting list that the value owns. */
  getValue<Value extends object>(
    key: object | string,
    computeValue: () => [value: Value, byteCount: number],
  ): Value {
    const cachedValue = this.entries.get(key);
    if (cachedValue) return cachedValue as Value;
    const [value, byteCount] = computeValue();
    this.entries.set(key, value, { size: byteCount + ENTRY_OVERHEAD_BYTES });
    return value;
  }

  getMatches(key: object | string, computeMatches: () => MatchList): MatchList {
    return this.getValue(key, () => {
      const matches = copyMatches(computeMatches());
      return [matches, matches.data.byteLength];
    });
  }

  clear(): void {
    if (this.entries.size > 0) this.entries.clear();
  }
}
