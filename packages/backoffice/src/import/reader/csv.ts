import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { CsvError, type Options, parse } from 'csv-parse/sync';

import { ImportError } from '../diagnostics';
import type { Importer } from '../importer';
import { findHeaderIndex, listKnownColumns } from './header';
import { HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT, type Sheet } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const PARSE_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  // Title rows are narrower than the table.
  relax_column_count: true,
  // Names contain inch marks: 55" television.
  relax_quotes: true,
} satisfies Options;

// Windows-1251 has no Ө or Ү, so Mongolian fonts and keyboard drivers use these code points.
const MONGOLIAN_LETTERS: Record<string, string> = {
  Є: 'Ө',
  є: 'ө',
  Ї: 'Ү',
  ї: 'ү',
};

/** A byte order mark takes precedence over `encodingLabel`. */
function decodeText(content: Buffer, encodingLabel = 'utf-8'): string {
  const encoding = normalizeEncoding(encodingLabel);
  if (!encoding) {
    throw new ImportError(
      `Unknown --encoding "${encodingLabel}"; expected a name such as windows-1251 or utf-16le.`,
    );
  }
  const text = legacyHookDecode(content, encoding);
  return encoding === 'windows-1251'
    ? text.replace(/[ЄєЇї]/g, letter => MONGOLIAN_LETTERS[letter]!)
    : text;
}

function createQuoteError(rowNumber: number): ImportError {
  return new ImportError(
    `Row ${rowNumber} has a cell that opens a quote (") and does not close it.`,
  );
}

function validateRecord(record: string[], rowIndex: number): void {
  for (const cell of record) {
    if (cell.includes('\ufffd')) {
      throw new ImportError(
        `Row ${rowIndex + 1} has undecodable characters. Save the file as "CSV UTF-8", or name its encoding, for example --encoding windows-1251.`,
      );
    }
    // With relax_quotes, an unclosed quote consumes the following rows up to the next quote.
    if (cell.startsWith('"') && /^"[^"]*[\r\n]/.test(cell))
      throw createQuoteError(rowIndex + 1);
  }
}

/** Chooses the delimiter under which the leading rows have the most known column names. */
function detectLayout(
  input: Buffer,
  importer: Importer,
): { delimiter: string; headerIndex: number } {
  const layouts = DELIMITERS.map(delimiter => {
    const records = parse(input, {
      ...PARSE_OPTIONS,
      delimiter,
      to: HEADER_SEARCH_ROW_COUNT,
      skip_records_with_error: true,
    });
    return {
      delimiter,
      headerIndex: findHeaderIndex(records, importer),
      columnCount: listKnownColumns(records, importer).flat().length,
    };
  });
  return layouts.sort(
    (left, right) => right.columnCount - left.columnCount,
  )[0]!;
}

function parseRecords(input: Buffer, importer: Importer): string[][] {
  const { delimiter, headerIndex } = detectLayout(input, importer);
  const records = parse(input, {
    ...PARSE_OPTIONS,
    delimiter,
    // Allows a space before an opening quote.
    ltrim: true,
    // The parser builds an Error for each row that is wider than the first, so a title would double its time.
    from_line: Math.max(headerIndex, 0) + 1,
    to: headerIndex < 0 ? HEADER_SEARCH_ROW_COUNT : MAX_ROW_COUNT + 1,
  });
  const skippedCount = Math.max(
    headerIndex - findHeaderIndex(records, importer),
    0,
  );
  return Array<string[]>(skippedCount).fill([]).concat(records);
}

export function parseCsv(
  content: Buffer,
  importer: Importer,
  encoding?: string,
): Sheet {
  const input = Buffer.from(decodeText(content, encoding));
  try {
    const records = parseRecords(input, importer);
    records.forEach(validateRecord);
    return records;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw error.code === 'CSV_QUOTE_NOT_CLOSED'
      ? createQuoteError(Number(error.records) + 1)
      : new ImportError(error.message);
  }
}
