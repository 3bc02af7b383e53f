import { stripVTControlCharacters } from 'node:util';

import { MAX_KEY_LENGTH } from '@avdar/domain';

import { CellError, type CellParser } from './parser';

const MAX_TEXT_LENGTH = 500;

const UNCLEAN_PATTERN = /[^ -~\u0400-\u0482\u048a-\u04ff]| {2}/;
const INVISIBLE_PATTERN = /(?!\s)[\p{Cc}\p{Bidi_Control}\u00ad\u200b\u2060]/gu;
const LIST_SEPARATOR_PATTERN = /[|;,\n]/;
// The two ways to stop a spreadsheet from reading an id as a number: ="007" and '007.
const PROTECTED_ID_PATTERN = /^="(.+)"$|^'(\d+)$/;
const ROUNDED_ID_PATTERN = /^\d(?:[.,]\d+)?e\+\d+$/i;
const CAMEL_CASE_PATTERN = /^[a-z][a-zA-Z\d]*$/;

/** Removes invisible characters, and reduces each run of white space to one space or line feed. */
export function cleanText(text: string): string {
  if (!UNCLEAN_PATTERN.test(text)) return text.trim();
  return stripVTControlCharacters(text.toWellFormed())
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s+/g, run => (/[\r\n]/.test(run) ? '\n' : ' '))
    .normalize()
    .trim();
}

/** Returns a key that is equal for names that differ only in letter case, width or a final period. */
export function foldName(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\.$/, '');
}

export function parseText(text: string, maxLength = MAX_TEXT_LENGTH): string {
  if (text.length > maxLength) {
    throw new CellError(
      `has ${text.length} characters; the limit is ${maxLength}`,
    );
  }
  return text.replaceAll('\n', ' ');
}

export function parseId(text: string): string {
  if (ROUNDED_ID_PATTERN.test(text)) {
    throw new CellError(
      'is an id that the spreadsheet rounded; format the column as Text and enter it again',
    );
  }
  return parseText(text.replace(PROTECTED_ID_PATTERN, '$1$2'), MAX_KEY_LENGTH);
}

/** `Screen Size` and `SCREEN_SIZE` give `screen_size`; a camel-case key is kept. */
export function parseSpecKey(text: string): string {
  const key = parseText(text, MAX_KEY_LENGTH);
  return CAMEL_CASE_PATTERN.test(key)
    ? key
    : foldName(key).replaceAll(' ', '_');
}

export function createListParser(
  parseItem: CellParser<string>,
  maxItemCount: number,
): CellParser<string[]> {
  return text => {
    const items = text
      .split(LIST_SEPARATOR_PATTERN)
      .map(item => item.trim())
      .filter(Boolean);
    if (items.length > maxItemCount) {
      throw new CellError(
        `has ${items.length} items; the limit is ${maxItemCount}`,
      );
    }
    return [...new Set(items.map(item => parseItem(item)))];
  };
}
