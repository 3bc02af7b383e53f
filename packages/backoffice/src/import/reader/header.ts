import { cleanText, foldName } from '../cells/text';
import { ImportError } from '../diagnostics';
import type { Importer } from '../importer';
import { type Cell, HEADER_SEARCH_ROW_COUNT, type Sheet } from './sheet';

const SPEC_TITLE_PATTERN = /^specs?\s?[:._\s]\s?(.+)$/is;

type HeaderColumn =
  | { kind: 'value' | 'spec'; title: string; name: string }
  | { kind: 'unknown'; title: string };

/** `Name (MN)`, `nameMn` and `name_mn` give the same key. */
function foldTitle(title: string): string {
  return foldName(title).replace(/[^\p{L}\d]/gu, '');
}

export function parseHeader(
  cells: Cell[],
  { columns, hasSpecColumns }: Importer,
): HeaderColumn[] {
  const nameByTitle = new Map(
    Object.keys(columns).map(name => [foldTitle(name), name]),
  );
  return cells.map(cell => {
    const title = cleanText(String(cell));
    const name = nameByTitle.get(foldTitle(title));
    if (name) return { kind: 'value', title, name };
    const specName = hasSpecColumns && SPEC_TITLE_PATTERN.exec(title)?.[1];
    return specName
      ? { kind: 'spec', title, name: specName }
      : { kind: 'unknown', title };
  });
}

/** Returns the known column names in each leading row. */
export function listKnownColumns(sheet: Sheet, importer: Importer): string[][] {
  return sheet.slice(0, HEADER_SEARCH_ROW_COUNT).map(cells =>
    parseHeader(cells, importer).flatMap(column => {
      if (column.kind === 'unknown') return [];
      return column.kind === 'value' ? column.name : column.title;
    }),
  );
}

/** Returns the index of the first row with every key column and a column to import, or -1. */
export function findHeaderIndex(sheet: Sheet, importer: Importer): number {
  const { keyColumns } = importer;
  return listKnownColumns(sheet, importer).findIndex(
    names =>
      names.length > keyColumns.length &&
      keyColumns.every(key => names.includes(key)),
  );
}

export function createMissingHeaderError(
  sheet: Sheet,
  importer: Importer,
): ImportError {
  if (sheet.every(cells => cells.every(cell => cell === '')))
    return new ImportError('The file is empty.');
  const foundNames = listKnownColumns(sheet, importer).flat();
  const missingKeys = importer.keyColumns.filter(
    key => !foundNames.includes(key),
  );
  const cause =
    missingKeys.length > 0
      ? `no column ${missingKeys.join(' or ')}`
      : `no known column besides ${importer.keyColumns.join(' and ')}`;
  return new ImportError(
    `The file has ${cause}. Expected a header within the first ${HEADER_SEARCH_ROW_COUNT} rows, with columns from: ${Object.keys(importer.columns).join(', ')}.`,
  );
}
