import readXlsxFile from 'read-excel-file/node';

import { ImportError } from '../diagnostics';
import type { Importer } from '../importer';
import { findHeaderIndex } from './header';
import type { Cell, Sheet } from './sheet';

const SPREADSHEET_PRECISION = 15;

function convertCell(value: unknown): Cell {
  if (value instanceof Date) return value;
  if (typeof value !== 'number') return String(value ?? '');
  // A longer number has lost its last digits; the exponent makes the id parser refuse it.
  if (value >= 10 ** SPREADSHEET_PRECISION) return value.toExponential();
  // Formula results carry binary noise, such as 110000.00000000001.
  return String(Number(value.toPrecision(SPREADSHEET_PRECISION)));
}

/** Returns the sheet named `sheetName`, or else the one sheet that has a header. */
export async function parseXlsx(
  content: Buffer,
  importer: Importer,
  sheetName?: string,
): Promise<Sheet> {
  const workbook = await readXlsxFile(content).catch((error: Error) => {
    throw new ImportError(
      `The file is not a readable XLSX workbook (${error.message}). Save it as XLSX or CSV, without a password.`,
    );
  });
  const sheets = workbook.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map(row => row.map(convertCell)),
  }));
  const candidates = sheets.filter(({ name, rows }) =>
    sheetName ? name === sheetName : findHeaderIndex(rows, importer) >= 0,
  );
  if (candidates.length > 1 || (sheetName && candidates.length === 0)) {
    const names = (sheetName ? sheets : candidates).map(
      ({ name }) => `"${name}"`,
    );
    throw new ImportError(
      `Choose one of the sheets ${names.join(', ')} with --sheet.`,
    );
  }
  return (candidates[0] ?? sheets[0])?.rows ?? [];
}
