import { findProvince } from '@avdar/domain';

import { CellError } from './parser';
import { foldName } from './text';

// A Russian-language spreadsheet saves booleans as ИСТИНА and ЛОЖЬ.
const TRUE_PATTERN = /^(?:1|t|true|y|yes|тийм|tiim|идэвхтэй|да|истина)$/;
const FALSE_PATTERN = /^(?:0|f|false|n|no|[үу]г[үу]й|ugui|идэвхгүй|нет|ложь)$/;

export function parseBoolean(text: string): boolean {
  const word = foldName(text);
  if (TRUE_PATTERN.test(word)) return true;
  if (FALSE_PATTERN.test(word)) return false;
  throw new CellError('is not one of yes, no, тийм, үгүй, true, false, 1, 0');
}

/** Returns the ISO code of a province given by code or by name. */
export function parseProvince(text: string): string {
  const code = findProvince(text)?.code;
  if (code) return code;
  throw new CellError(
    'is not a province; expected a name or ISO code such as Орхон, Orkhon or MN-035',
  );
}
