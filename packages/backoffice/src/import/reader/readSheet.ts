import { formatInteger } from '@avdar/domain';

import { ImportError } from '../diagnostics';
import type { Importer } from '../importer';
import { readBoundedFile } from '../readBoundedFile';
import { parseCsv } from './csv';
import { MAX_ROW_COUNT, type Sheet } from './sheet';
import { parseXlsx } from './xlsx';

export const MAX_CSV_MEGABYTES = 100;
export const MAX_XLSX_MEGABYTES = 25;
// Other workbook formats go to the XLSX reader too, whose error says how to convert them.
const WORKBOOK_PATH_PATTERN = /\.(?:xls[xmb]?|ods|numbers)$/i;

export interface ReadOptions {
  /** Of a CSV file that is neither UTF-8 nor marked by a BOM. */
  encoding?: string;
  sheet?: string;
}

export async function readSheet(
  filePath: string,
  importer: Importer,
  options: ReadOptions,
): Promise<Sheet> {
  const sheet = WORKBOOK_PATH_PATTERN.test(filePath)
    ? await parseXlsx(
        await readBoundedFile(filePath, MAX_XLSX_MEGABYTES),
        importer,
        options.sheet,
      )
    : parseCsv(
        await readBoundedFile(filePath, MAX_CSV_MEGABYTES),
        importer,
        options.encoding,
      );
  if (sheet.length > MAX_ROW_COUNT) {
    throw new ImportError(
      `The file has more than the limit of ${formatInteger(MAX_ROW_COUNT)} rows.`,
    );
  }
  return sheet;
}
