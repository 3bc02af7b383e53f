import { CellError, type CellParser } from '../cells/parser';
import { cleanText, parseSpecKey, parseText } from '../cells/text';
import type { Diagnostics } from '../diagnostics';
import type { Importer, ImportRow, ImportTable } from '../importer';
import { selectDataRows } from './dataRows';
import {
  createMissingHeaderError,
  findHeaderIndex,
  parseHeader,
} from './header';
import type { Cell, Sheet } from './sheet';

const MAX_SPEC_VALUE_LENGTH = 2000;
const MAX_QUOTED_LENGTH = 40;
const SPREADSHEET_ERROR_PATTERN = /^#(?:#{2,}|N\/A|Н\/Д|[\p{Lu}/0]+[!?])$/u;
// A code page writes "?" for each letter that it lacks, and shows UTF-8 Cyrillic as pairs such as "Рѕ" or "Ð¾".
const DAMAGED_TEXT_PATTERN =
  /\?[?\p{sc=Cyrillic}]|(?:[РСÐÑ][^\p{ASCII}А-яЁёӨөҮү]){2}/u;

interface ColumnReader {
  index: number;
  title: string;
  name: string;
  isSpec: boolean;
  parse: CellParser<unknown>;
}

/** Returns the value of `cell`, or reports its issue and returns undefined. */
function parseCell<Value>(
  cell: Cell,
  rowNumber: number,
  { title, parse }: { title: string; parse: CellParser<Value> },
  diagnostics: Diagnostics,
): Value | undefined {
  const isDate = cell instanceof Date;
  const text = isDate ? String(cell.toJSON()).slice(0, 10) : cleanText(cell);
  try {
    if (isDate)
      throw new CellError(
        'was stored as a date; format the column as Text and enter it again',
      );
    if (SPREADSHEET_ERROR_PATTERN.test(text))
      throw new CellError('is a spreadsheet error');
    if (DAMAGED_TEXT_PATTERN.test(text))
      throw new CellError(
        'has letters that a wrong encoding damaged; save the original workbook as XLSX or "CSV UTF-8", and omit --encoding',
      );
    return parse(text);
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    const excerpt =
      text.length > MAX_QUOTED_LENGTH
        ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
        : text;
    diagnostics.addIssue(
      rowNumber,
      title,
      `${text ? `"${excerpt}"` : 'the cell'} ${error.message}`,
    );
    return undefined;
  }
}

function createColumnReaders(
  sheet: Sheet,
  headerIndex: number,
  importer: Importer,
  diagnostics: Diagnostics,
): ColumnReader[] {
  const rowNumber = headerIndex + 1;
  const readerByTitle = new Map<string, ColumnReader>();
  for (const [index, column] of parseHeader(
    sheet[headerIndex]!,
    importer,
  ).entries()) {
    if (column.kind === 'unknown') {
      if (column.title)
        diagnostics.warnings.add(
          `Ignored the unknown column "${column.title}".`,
        );
      else if (
        sheet.some((cells, rowIndex) => rowIndex > headerIndex && cells[index])
      ) {
        diagnostics.warnings.add(
          `Ignored column ${index + 1}, which has no name.`,
        );
      }
      continue;
    }
    const isSpec = column.kind === 'spec';
    const name = isSpec
      ? parseCell(
          column.name,
          rowNumber,
          { title: column.title, parse: parseSpecKey },
          diagnostics,
        )
      : column.name;
    if (!name) continue;
    const title = isSpec ? `spec:${name}` : name;
    if (readerByTitle.has(title))
      diagnostics.addIssue(rowNumber, title, 'the column appears twice');
    readerByTitle.set(title, {
      index,
      title,
      name,
      isSpec,
      parse: isSpec
        ? text => parseText(text, MAX_SPEC_VALUE_LENGTH)
        : importer.columns[name]!,
    });
  }
  diagnostics.throwIfInvalid();
  return [...readerByTitle.values()];
}

/** Converts the cells below the header. A row whose key is invalid is reported and left out. */
export function parseTable(
  sheet: Sheet,
  importer: Importer,
  diagnostics: Diagnostics,
): ImportTable<Record<string, unknown>> {
  const headerIndex = findHeaderIndex(sheet, importer);
  if (headerIndex < 0) throw createMissingHeaderError(sheet, importer);
  const readers = createColumnReaders(
    sheet,
    headerIndex,
    importer,
    diagnostics,
  );
  const valueReaders = readers.filter(reader => !reader.isSpec);
  const specReaders = readers.filter(reader => reader.isSpec);
  const amountIndexes = valueReaders
    .filter(reader => importer.amountColumns?.includes(reader.name))
    .map(reader => reader.index);

  const rows: ImportRow<Record<string, unknown>>[] = [];
  for (const { rowNumber, cells } of selectDataRows(
    sheet,
    headerIndex,
    amountIndexes,
    diagnostics,
  )) {
    const row: ImportRow<Record<string, unknown>> = { rowNumber, values: {} };
    for (const reader of valueReaders) {
      row.values[reader.name] = parseCell(
        cells[reader.index] ?? '',
        rowNumber,
        reader,
        diagnostics,
      );
    }
    for (const reader of specReaders) {
      const cell = cells[reader.index];
      const value = cell && parseCell(cell, rowNumber, reader, diagnostics);
      if (value) (row.specs ??= {})[reader.name] = String(value);
    }
    if (importer.keyColumns.every(key => row.values[key] !== undefined))
      rows.push(row);
  }
  return { rows, specKeys: specReaders.map(reader => reader.name) };
}
