import { formatInteger } from '@avdar/domain';

import { escapeText } from './Terminal';

type TableValue = string | number | null;

// The Swedish locale writes dates in ISO order.
const TIME_FORMAT = new Intl.DateTimeFormat('sv', {
  timeZone: 'Asia/Ulaanbaatar',
  dateStyle: 'short',
  timeStyle: 'short',
});

/** Formats an instant as `2027-03-05 14:07`, in Ulaanbaatar time. */
export function formatTime(instant: string | null): string {
  return instant ? TIME_FORMAT.format(new Date(instant)) : '';
}

function formatValue(value: TableValue | undefined): string {
  return typeof value === 'number'
    ? formatInteger(value)
    : escapeText(value ?? '');
}

/** Returns aligned lines, with the keys of `rows` as the header. */
export function formatTable(
  rows: Record<string, TableValue>[],
  emptyMessage?: string,
): string[] {
  if (!rows[0]) return emptyMessage ? [emptyMessage] : [];
  const columns = Object.keys(rows[0]).map(title => {
    const cells = [title, ...rows.map(row => formatValue(row[title]))];
    const width = Math.max(...cells.map(cell => cell.length));
    const isNumeric = rows.some(row => typeof row[title] === 'number');
    return cells.map(cell =>
      isNumeric ? cell.padStart(width) : cell.padEnd(width),
    );
  });
  return Array.from({ length: rows.length + 1 }, (_, index) =>
    columns
      .map(cells => cells[index])
      .join('  ')
      .trimEnd(),
  );
}

/** Returns a `Label: value` line for each field that has a value. */
export function formatFields(
  fields: Record<string, TableValue | undefined>,
): string[] {
  const entries = Object.entries(fields).filter(
    ([, value]) => formatValue(value) !== '',
  );
  const width = Math.max(...entries.map(([label]) => label.length)) + 2;
  return entries.map(
    ([label, value]) => `${label}:`.padEnd(width) + formatValue(value),
  );
}

/** Formats the result of a query that selected up to `limit` + 1 rows. */
export function formatList(
  rows: Record<string, TableValue>[],
  limit: number,
  emptyMessage: string,
): string[] {
  const lines = formatTable(rows.slice(0, limit), emptyMessage);
  return rows.length > limit
    ? [...lines, 'More rows exist; raise --limit to list them.']
    : lines;
}
