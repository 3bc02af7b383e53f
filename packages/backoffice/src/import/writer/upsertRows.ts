import { groupBy } from 'es-toolkit/array';
import { sql } from 'kysely';

import type { ChangeSummary, ImportContext, ImportRow } from '../importer';
import { processInBatches } from './batches';
import { planChanges } from './planChanges';
import {
  insertRecords,
  listColumns,
  lockRecords,
  type TableRecord,
  type TargetTable,
  updateRecords,
} from './statements';

function groupByColumns(records: TableRecord[]): TableRecord[][] {
  return Object.values(
    groupBy(records, record => listColumns([record]).join()),
  );
}

/**
 * Inserts new rows and updates those that differ, or throws if the import has any issue.
 * Without a difference it runs no write statement, since even an empty one makes every replica reread a reference table.
 */
export async function upsertRows(
  table: TargetTable,
  rows: ImportRow<TableRecord>[],
  context: ImportContext,
): Promise<ChangeSummary> {
  const { transaction, diagnostics, onProgress, dryRun } = context;
  const { insertions, updates, ...counts } = await planChanges(
    table,
    rows,
    context,
  );
  diagnostics.throwIfInvalid();

  if (!dryRun) {
    // Sales wait for the rows that an import has locked, so it must neither wait nor stall indefinitely.
    await sql`SET LOCAL lock_timeout = '15s'`.execute(transaction);
    await sql`SET LOCAL idle_in_transaction_session_timeout = '30s'`.execute(
      transaction,
    );
    await processInBatches(
      `Creating ${table.name}`,
      insertions,
      onProgress,
      async batch => {
        for (const records of groupByColumns(batch))
          await insertRecords(transaction, table, records);
      },
    );
    // Updates come last, so that sales wait for these locks as briefly as possible.
    await lockRecords(transaction, table, updates);
    await processInBatches(
      `Updating ${table.name}`,
      updates,
      onProgress,
      batch => updateRecords(transaction, table, batch),
    );
  }
  return {
    createdCount: insertions.length,
    updatedCount: updates.length,
    ...counts,
  };
}
