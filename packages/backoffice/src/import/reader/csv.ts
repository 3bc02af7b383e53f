import { isUtf8 } from 'node:buffer';

import { CsvError, type Options, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';

import { ImportError } from '../diagnostics';
import type { Importer } from '../importer';
import { listKnownColumns } from './header';
import { HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT, type Sheet } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const PARSE_OPTIONS = {
  bom: true,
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

function decodeText(content: Buffer, encoding: string): string {
  if (!iconv.encodingExists(encoding)) {
    throw new ImportError(
      `Unknown --encoding "${encoding}"; expected a name such as windows-1251 or utf-16le.`,
    );
  }
  const text = iconv.decode(content, encoding);
  return encoding.endsWith('1251')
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

/** Returns the delimiter under which the leading rows have the most known column names. */
function selectDelimiter(
  input: Buffer,
  importer: Importer,
): string | undefined {
  const columnCounts = DELIMITERS.map(delimiter => {
    const records = parse(input, {
      ...PARSE_OPTIONS,
      delimiter,
      to: HEADER_SEARCH_ROW_COUNT,
      skip_records_with_error: true,
    });
    return listKnownColumns(records, importer).flat().length;
  });
  return DELIMITERS[columnCounts.indexOf(Math.max(...columnCounts))];
}

export function parseCsv(
  content: Buffer,
  importer: Importer,
  encoding?: string,
): Sheet {
  const input = encoding ? Buffer.from(decodeText(content, encoding)) : content;
  try {
    const records = parse(input, {
      ...PARSE_OPTIONS,
      delimiter: selectDelimiter(input, importer),
      // Allows a space before an opening quote. The parser trims bytes, which would misalign UTF-16.
      ltrim: isUtf8(input),
      to: MAX_ROW_COUNT + 1,
    });
    records.forEach(validateRecord);
    return records;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw error.code === 'CSV_QUOTE_NOT_CLOSED'
      ? createQuoteError(Number(error.records) + 1)
      : new ImportError(error.message);
  }
}
