export function formatCode(text: string): string {
  return `\`${text}\``;
}

/** Prettier aligns the columns afterwards. */
export function renderTable(header: string[], rows: string[][]): string {
  return [header, header.map(() => '---'), ...rows]
    .map(
      cells =>
        `| ${cells.map(cell => cell.replaceAll('|', '\\|')).join(' | ')} |`,
    )
    .join('\n');
}
