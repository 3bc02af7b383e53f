import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';

import type { Page } from '@avdar/domain';

import { createPage, decodeCursor } from './cursor';

const epochMsSchema = z.int().min(0).max(Date.UTC(9999, 0));

/** Builds a page whose `nextCursor` is for `isBeforeCursor`. */
export function createTimeOrderedPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => [timestamp: string, id: string | number],
): Page<Row> {
  return createPage(rows, limit, row => {
    const [timestamp, id] = getSortKey(row);
    return [Date.parse(timestamp), id];
  });
}

/** The condition for the page after `cursor` in a list sorted newest first by `sortKey`. */
export function isBeforeCursor(
  sortKey: RawBuilder<unknown>,
  idSchema: z.ZodType<string | number>,
  cursor?: string,
): RawBuilder<boolean> {
  if (!cursor) return sql`true`;
  const [epochMs, id] = decodeCursor(
    cursor,
    z.tuple([epochMsSchema, idSchema]),
  );
  return sql`${sortKey} < (${new Date(epochMs).toISOString()}, ${id})`;
}
