import { formatInteger, parseMoney } from '@avdar/domain';

import { CellError, type CellParser } from './parser';

/** The bound of the amount columns' CHECK constraints. */
export const MAX_AMOUNT = 10_000_000_000;

const EXPONENT_PATTERN = /^\d(?:[.,]\d+)?e\+?\d+$/i;
// A spreadsheet's Scientific format saves 1,299,900 as 1.30E+06.
const SCIENTIFIC_FORMAT_PATTERN = /^\d[.,]\d\dE\+(?!0[0-2])\d\d$/;
const AMBIGUOUS_POINT_PATTERN = /^\d{1,3}\.\d{3}$/;
const DECIMAL_PATTERN = /^(-?\d+(?:[.,]\d+)?(?:e\+?\d+)?)°?$/i;

function parseWholeNumber(text: string): number {
  const value = parseMoney(text);
  if (value !== null) return value;

  if (SCIENTIFIC_FORMAT_PATTERN.test(text)) {
    throw new CellError(
      'may have been rounded by the spreadsheet; format the column as Number and save again',
    );
  }
  if (AMBIGUOUS_POINT_PATTERN.test(text)) {
    throw new CellError(
      'is ambiguous, because the point may mark decimals or thousands; write it without a point',
    );
  }
  if (/^[-−]\d/.test(text)) throw new CellError('is negative');
  const expandedValue = Number(text.replace(',', '.'));
  if (EXPONENT_PATTERN.test(text) && Number.isInteger(expandedValue))
    return expandedValue;
  throw new CellError('is not a whole number');
}

function checkRange(value: number, min: number, max: number): number {
  if (value >= min && value <= max) return value;
  throw new CellError(
    `is outside the range ${formatInteger(min)} to ${formatInteger(max)}`,
  );
}

/** Accepts digit grouping, a currency sign, and a suffix that matches `unitPattern`. */
export function createIntegerParser(
  min: number,
  max: number,
  unitPattern?: RegExp,
): CellParser<number> {
  return text => {
    const numberText = unitPattern
      ? text.replace(unitPattern, '').trim()
      : text;
    return checkRange(parseWholeNumber(numberText), min, max);
  };
}

export function createCoordinateParser(maxDegrees: number): CellParser<number> {
  return text => {
    const degrees = DECIMAL_PATTERN.exec(text)?.[1];
    if (!degrees)
      throw new CellError('is not in decimal degrees, such as 47.9168');
    return checkRange(
      Number(degrees.replace(',', '.')),
      -maxDegrees,
      maxDegrees,
    );
  };
}
