import { type RawBuilder, sql } from 'kysely';

import type { Database } from '@avdar/database';

/** Values by SQL column name. */
export type TableRecord = Record<string, unknown>;

export interface TargetTable {
  name: string;
  keyColumns: string[];
  /** The columns without a default, which a new row must have. */
  requiredColumns?: string[];
  /** A jsonb column of which the file replaces only `keys`. */
  partialColumn?: { name: string; keys: Set<string> };
}

function joinColumns(columns: string[]): RawBuilder<unknown> {
  return sql.join(columns.map(column => sql.id(column)));
}

function matchKeys(
  { keyColumns }: TargetTable,
  records: TableRecord[],
): RawBuilder<boolean> {
  const keyArrays = keyColumns.map(
    column => sql`${records.map(record => record[column])}::text[]`,
  );
  return sql`(${joinColumns(keyColumns)}) IN (SELECT * FROM unnest(${sql.join(keyArrays)}))`;
}

/** Returns the columns that have a value in at least one of `records`. */
export function listColumns(records: TableRecord[]): string[] {
  const columns = new Set<string>();
  for (const record of records) {
    for (const column in record)
      if (record[column] !== undefined) columns.add(column);
  }
  return [...columns];
}

/** Returns the stored rows that have the keys of `records`. */
export async function selectRecords(
  database: Database,
  table: TargetTable,
  records: TableRecord[],
): Promise<TableRecord[]> {
  const { rows } = await sql<TableRecord>`
    SELECT ${joinColumns(listColumns(records))} FROM ${sql.id(table.name)} WHERE ${matchKeys(table, records)}
  `.execute(database.withoutPlugins());
  return rows;
}

/** Locks in key order, as sales do, so that an import and a sale cannot deadlock. */
export async function lockRecords(
  database: Database,
  table: TargetTable,
  records: TableRecord[],
): Promise<void> {
  await sql`
    SELECT count(*) FROM (
      SELECT FROM ${sql.id(table.name)} WHERE ${matchKeys(table, records)}
      ORDER BY ${joinColumns(table.keyColumns)} FOR NO KEY UPDATE
    ) AS locked_rows
  `.execute(database);
}

/** Every record must have the same columns; the others take their defaults. */
export async function insertRecords(
  database: Database,
  table: TargetTable,
  records: TableRecord[],
): Promise<void> {
  const columns = joinColumns(listColumns(records));
  await sql`
    INSERT INTO ${sql.id(table.name)} (${columns})
    SELECT ${columns} FROM jsonb_populate_recordset(NULL::${sql.id(table.name)}, ${JSON.stringify(records)})
  `.execute(database);
}

/** A column that a record lacks keeps its stored value. */
export async function updateRecords(
  database: Database,
  table: TargetTable,
  records: TableRecord[],
): Promise<void> {
  const { keyColumns, partialColumn } = table;
  const columns = listColumns(records).filter(
    column => !keyColumns.includes(column),
  );
  const expressions = columns.map(column =>
    column === partialColumn?.name
      ? sql`(${sql.id('stored', column)} - ${[...partialColumn.keys]}::text[]) || ${sql.id('merged', column)}`
      : sql.id('merged', column),
  );
  await sql`
    UPDATE ${sql.id(table.name)} AS stored
    SET (${joinColumns(columns)}) = (SELECT ${sql.join(expressions)} FROM jsonb_populate_record(stored, change) AS merged)
    FROM jsonb_array_elements(${JSON.stringify(records)}) AS change
    WHERE (${joinColumns(keyColumns)}) = (${sql.join(keyColumns.map(column => sql`change ->> ${sql.lit(column)}`))})
  `.execute(database);
}
