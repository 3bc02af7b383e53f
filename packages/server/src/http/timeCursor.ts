import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';

import { decodeCursor } from './cursor';

const epochMsSchema = z.int().min(0).max(Date.UTC(9999, 0));

/** The condition for the page after `cursor`, an encoded `[epochMs, id]`, in a list sorted newest first by `sortKey`. */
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
