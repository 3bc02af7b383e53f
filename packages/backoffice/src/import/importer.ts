import type { Database } from '@avdar/database';

import type { CellParser } from './cells/parser';
import type { Diagnostics } from './diagnostics';

export interface ImportRow<Values> {
  rowNumber: number;
  /** An undefined value leaves the stored one unchanged. */
  values: Partial<Values>;
  /** The `spec:<key>` cells that are not blank. */
  specs?: Record<string, string>;
}

export interface ImportTable<Values> {
  rows: ImportRow<Values>[];
  specKeys: string[];
}

export type ProgressListener = (
  stage: string,
  completedCount: number,
  totalCount: number,
) => void;

export interface ImportContext {
  transaction: Database;
  diagnostics: Diagnostics;
  onProgress: ProgressListener;
  /** The directory of the imported file. */
  sourceDirectory: string;
  mediaDirectory?: string;
  dryRun: boolean;
}

export interface ChangeSummary {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  updatedCountByColumn: Record<string, number>;
}

/** One kind of file: its columns, and how its rows reach the database. */
export interface Importer<Values = Record<string, unknown>> {
  keyColumns: string[];
  columns: { [Name in keyof Values]: CellParser<Values[Name]> };
  /** The columns whose numbers people write with thousands separators. */
  amountColumns?: string[];
  /** Whether `spec:<key>` columns are read. */
  hasSpecColumns?: boolean;
  applyTable(
    table: ImportTable<Values>,
    context: ImportContext,
  ): Promise<ChangeSummary>;
}
