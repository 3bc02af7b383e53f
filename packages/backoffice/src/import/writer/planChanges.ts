import { isDeepStrictEqual } from 'node:util';

import type { Diagnostics } from '../diagnostics';
import type { ImportContext, ImportRow } from '../importer';
import { processInBatches } from './batches';
import {
  selectRecords,
  type TableRecord,
  type TargetTable,
} from './statements';

interface ChangePlan {
  insertions: TableRecord[];
  /** Each has the key and the columns that differ. */
  updates: TableRecord[];
  unchangedCount: number;
  updatedCountByColumn: Record<string, number>;
}

function getRecordKey(
  { keyColumns }: TargetTable,
  record: TableRecord,
): string {
  return keyColumns.map(column => record[column]).join('\0');
}

/** A key may repeat only with identical values. */
function removeDuplicates(
  table: TargetTable,
  rows: ImportRow<TableRecord>[],
  diagnostics: Diagnostics,
): ImportRow<TableRecord>[] {
  const rowByKey = new Map<string, ImportRow<TableRecord>>();
  for (const row of rows) {
    const key = getRecordKey(table, row.values);
    const firstRow = rowByKey.get(key);
    if (!firstRow) rowByKey.set(key, row);
    else if (isDeepStrictEqual(firstRow.values, row.values)) {
      diagnostics.warnings.add(
        `Ignored row ${row.rowNumber}, an exact duplicate of row ${firstRow.rowNumber}.`,
      );
    } else {
      diagnostics.addIssue(
        row.rowNumber,
        table.keyColumns[0],
        `"${key.replaceAll('\0', ', ')}" is a duplicate of row ${firstRow.rowNumber}, with different values`,
      );
    }
  }
  return [...rowByKey.values()];
}

function listChangedColumns(
  { partialColumn }: TargetTable,
  values: TableRecord,
  stored: TableRecord,
): string[] {
  return Object.keys(values).filter(column => {
    if (values[column] === undefined || values[column] === stored[column])
      return false;
    const storedValue =
      column === partialColumn?.name
        ? Object.fromEntries(
            Object.entries(stored[column] as TableRecord).filter(([key]) =>
              partialColumn.keys.has(key),
            ),
          )
        : stored[column];
    return !isDeepStrictEqual(values[column], storedValue);
  });
}

/** Compares `rows` with the stored ones, without locking them. */
export async function planChanges(
  table: TargetTable,
  rows: ImportRow<TableRecord>[],
  { transaction, diagnostics, onProgress }: ImportContext,
): Promise<ChangePlan> {
  const plan: ChangePlan = {
    insertions: [],
    updates: [],
    unchangedCount: 0,
    updatedCountByColumn: {},
  };

  function planInsertion({ rowNumber, values }: ImportRow<TableRecord>): void {
    for (const column of table.requiredColumns ?? []) {
      if (values[column] === undefined)
        diagnostics.addIssue(
          rowNumber,
          column,
          'the row is new, so a value is required',
        );
    }
    plan.insertions.push(values);
  }

  function planUpdate(values: TableRecord, stored: TableRecord): void {
    const columns = listChangedColumns(table, values, stored);
    for (const column of columns)
      plan.updatedCountByColumn[column] =
        (plan.updatedCountByColumn[column] ?? 0) + 1;
    if (columns.length === 0) plan.unchangedCount++;
    else
      plan.updates.push(
        Object.fromEntries(
          [...table.keyColumns, ...columns].map(column => [
            column,
            values[column],
          ]),
        ),
      );
  }

  await processInBatches(
    `Comparing ${table.name}`,
    removeDuplicates(table, rows, diagnostics),
    onProgress,
    async batch => {
      const storedRecords = await selectRecords(
        transaction,
        table,
        batch.map(row => row.values),
      );
      const storedByKey = new Map(
        storedRecords.map(record => [getRecordKey(table, record), record]),
      );
      for (const row of batch) {
        const stored = storedByKey.get(getRecordKey(table, row.values));
        if (stored) planUpdate(row.values, stored);
        else planInsertion(row);
      }
    },
  );
  return plan;
}
