import type * as z from 'zod';

import type { Page } from '@avdar/domain';

import { ApiError } from './errors';

/** Encodes the sort key of a page's last row. A timestamp in it needs a `timestamptz(3)` column. */
export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function decodeCursor<SortKey>(
  cursor: string,
  schema: z.ZodType<SortKey>,
): SortKey {
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new ApiError(
      'INVALID_REQUEST',
      'cursor is not a nextCursor of this list',
    );
  }
}

/** Builds a page from the rows of a query that fetched `limit + 1`. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor:
      lastRow === undefined ? null : encodeCursor(getSortKey(lastRow)),
  };
}

export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
