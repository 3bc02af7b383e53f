import pLimit from 'p-limit';

import type { KeyValueStorage } from '@app/services';

/** Increment it when a persisted response changes shape; rows of other versions are deleted. */
const CACHE_VERSION = '1';
/** In UTF-16 units, so at most 600 KB. Android cannot read a row above 2 MB. */
export const MAX_ROW_LENGTH = 200_000;
export const MAX_TOTAL_LENGTH = 3_000_000;
export const MAX_ROW_COUNT = 400;

export interface BoundedCache {
  /** Resolves to undefined when the row is missing or unreadable. */
  read(key: string): Promise<unknown>;
  /** Evicts the oldest rows beyond the limits. A value above MAX_ROW_LENGTH is not stored. */
  write(key: string, value: unknown): Promise<void>;
  removeWhere(matchesKey: (key: string) => boolean): Promise<void>;
}

interface Row {
  storageKey: string;
  /** Null for a row of another version. */
  key: string | null;
  sequence: number;
  length: number;
}

// The storage key carries the row's metadata, so there is no index row to corrupt or to race on.
function parseRow(storageKey: string): Row {
  const [version, sequence, length, ...keyParts] = storageKey.split('|');
  return {
    storageKey,
    key: version === CACHE_VERSION ? keyParts.join('|') : null,
    sequence: Number(sequence) || 0,
    length: Number(length) || 0,
  };
}

/** A size-limited JSON cache whose operations run in call order and never reject. */
export function createBoundedCache(storage: KeyValueStorage): BoundedCache {
  const runInOrder = pLimit(1);

  function enqueueOperation<Result>(
    operation: (rowsNewestFirst: Row[]) => Promise<Result>,
  ): Promise<Result | undefined> {
    return runInOrder(async () => {
      const keys = await storage.getAllKeys();
      return operation(
        keys.map(parseRow).sort((a, b) => b.sequence - a.sequence),
      );
    }).catch(() => undefined);
  }

  async function removeRows(rows: Row[]): Promise<void> {
    if (rows.length > 0)
      await storage.removeMany(rows.map(row => row.storageKey));
  }

  return {
    read: key =>
      enqueueOperation(async rows => {
        const row = rows.find(candidate => candidate.key === key);
        const json = row && (await storage.getItem(row.storageKey));
        return json && json.length === row.length
          ? (JSON.parse(json) as unknown)
          : undefined;
      }),

    write: (key, value) =>
      enqueueOperation(async rows => {
        const json = JSON.stringify(value);
        const isStorable = json.length <= MAX_ROW_LENGTH;
        let totalLength = isStorable ? json.length : 0;
        let rowCount = 1;
        const obsoleteRows = rows.filter(row => {
          if (row.key === null || row.key === key) return true;
          totalLength += row.length;
          rowCount += 1;
          return totalLength > MAX_TOTAL_LENGTH || rowCount > MAX_ROW_COUNT;
        });
        const sequence = (rows[0]?.sequence ?? 0) + 1;
        try {
          if (isStorable) {
            await storage.setItem(
              [CACHE_VERSION, sequence, json.length, key].join('|'),
              json,
            );
          }
        } finally {
          await removeRows(obsoleteRows);
        }
      }),

    removeWhere: matchesKey =>
      enqueueOperation(rows =>
        removeRows(rows.filter(row => row.key === null || matchesKey(row.key))),
      ),
  };
}
