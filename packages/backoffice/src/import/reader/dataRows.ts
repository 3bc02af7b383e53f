import { cleanText } from '../cells/text';
import { type Diagnostics, ImportError } from '../diagnostics';
import type { Cell, Sheet } from './sheet';

const TOTAL_LABEL_PATTERN =
  /^(?:(?:grand |sub)?totals?|sum|нийт(?: дүн)?|бүгд|дүн|итого|всего):?$/i;
const TOTAL_VALUE_PATTERN = /^[\d\s.,₮]+$/;
const SPLIT_NUMBER_PATTERN = /^[1-9]\d{0,2},\d{3}(?:\.\d+)?\s?₮?$/;

interface DataRow {
  rowNumber: number;
  cells: Cell[];
}

function hasText(cell: Cell): boolean {
  return cleanText(String(cell)) !== '';
}

function isTotalsRow(cells: Cell[], labelIndex: number): boolean {
  return (
    TOTAL_LABEL_PATTERN.test(cleanText(String(cells[labelIndex]))) &&
    cells
      .slice(labelIndex + 1)
      .every(cell => !hasText(cell) || TOTAL_VALUE_PATTERN.test(String(cell)))
  );
}

/** Reports and drops the rows whose cells do not correspond to the header's columns. */
function selectAlignedRows(
  rows: DataRow[],
  columnCount: number,
  amountIndexes: number[],
  diagnostics: Diagnostics,
): DataRow[] {
  const hasTrailingDelimiter = rows.every(
    ({ cells }) => cells.length === columnCount + 1 && cells.at(-1) === '',
  );
  // Some programs omit trailing empty cells, but a file with only its last row short was cut off.
  const firstShortRow = rows.find(({ cells }) => cells.length < columnCount);
  const truncatedRow =
    firstShortRow === rows.at(-1) ? firstShortRow : undefined;

  function getErrorHint(row: DataRow): string | undefined {
    if (row.cells.length === 1) return 'remove the row if it is a note';
    if (row === truncatedRow) return 'check that the file is complete';
    // An unquoted 1,299,900 shifts the cells after it, and would otherwise be read as 1.
    if (row.cells.length > columnCount && !hasTrailingDelimiter)
      return 'put quotes around a value that contains the separator';
    return undefined;
  }

  function findIssue(row: DataRow): string | undefined {
    const advice = getErrorHint(row);
    if (advice)
      return `the header has ${columnCount} cells and the row has ${row.cells.length}; ${advice}`;
    // Where rows omit trailing cells, a row with shifted cells need not be too long.
    const splitAmount =
      firstShortRow &&
      amountIndexes
        .map(index => row.cells.slice(index, index + 2).join())
        .find(text => SPLIT_NUMBER_PATTERN.test(text));
    return (
      splitAmount &&
      `"${splitAmount}" may be one number or two cells; put quotes around the number, or give every row ${columnCount} cells`
    );
  }

  return rows.filter(row => {
    const issue = findIssue(row);
    if (issue) diagnostics.addIssue(row.rowNumber, undefined, issue);
    return !issue;
  });
}

/** Returns the rows below the header, without empty rows, totals and repeated headers. */
export function selectDataRows(
  sheet: Sheet,
  headerIndex: number,
  amountIndexes: number[],
  diagnostics: Diagnostics,
): DataRow[] {
  const header = sheet[headerIndex]!;
  const rows: DataRow[] = [];
  for (let index = headerIndex + 1; index < sheet.length; index++) {
    const cells = sheet[index]!;
    const firstTextIndex = cells.findIndex(hasText);
    if (
      firstTextIndex < 0 ||
      header.every((title, columnIndex) => title === cells[columnIndex])
    )
      continue;
    if (isTotalsRow(cells, firstTextIndex))
      diagnostics.warnings.add(`Ignored the totals in row ${index + 1}.`);
    else rows.push({ rowNumber: index + 1, cells });
  }
  if (rows.length === 0)
    throw new ImportError('The file has no rows below its header.');
  return selectAlignedRows(rows, header.length, amountIndexes, diagnostics);
}
