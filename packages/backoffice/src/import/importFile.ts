import path from 'node:path';

import { sql } from 'kysely';

import type { Database } from '@avdar/database';

import { Diagnostics } from './diagnostics';
import type { ChangeSummary, Importer, ProgressListener } from './importer';
import { parseTable } from './reader/parseTable';
import { type ReadOptions, readSheet } from './reader/readSheet';

export interface ImportOptions extends ReadOptions {
  /** Validates and counts the changes without writing. */
  dryRun?: boolean;
  /** Required if the file names image files. */
  mediaDirectory?: string;
  onProgress?: ProgressListener;
}

export interface ImportResult extends ChangeSummary {
  warnings: string[];
}

/** Applies a CSV or XLSX file in one transaction, or throws an `ImportError` and changes nothing. */
export async function importFile(
  database: Database,
  importer: Importer,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportResult> {
  const { dryRun = false, mediaDirectory, onProgress = () => {} } = options;
  const diagnostics = new Diagnostics();
  const table = parseTable(
    await readSheet(filePath, importer, options),
    importer,
    diagnostics,
  );

  const summary = await database.transaction().execute(async transaction => {
    // Two imports at once would both create a brand or product that neither found.
    await sql`SELECT pg_advisory_xact_lock(hashtext('catalog_import'))`.execute(
      transaction,
    );
    return importer.applyTable(table, {
      transaction,
      diagnostics,
      onProgress,
      sourceDirectory: path.dirname(path.resolve(filePath)),
      mediaDirectory,
      dryRun,
    });
  });
  return { ...summary, warnings: [...diagnostics.warnings] };
}
