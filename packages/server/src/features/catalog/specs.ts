import type { LocalizedText } from '@avdar/domain';

import { convertAmount, findUnit } from '../search/analysis/units';

export interface SpecDefinition {
  key: string;
  label: LocalizedText;
  unit: LocalizedText;
  filterable: boolean;
  sortOrder: number;
  /** Keyed by the lowercase value in either language. */
  translations: Map<string, LocalizedText>;
}

/** A numeric value in the unit that range filters use. */
export interface SpecQuantity {
  amount: number;
  unit: LocalizedText;
}

export interface SpecValue {
  /** The same for every way to write this value: `55"`, `55 инч` and `55 inch`. */
  value: string;
  label: LocalizedText;
  quantity: SpecQuantity | undefined;
}

export const NO_UNIT: LocalizedText = { mn: '', en: '' };

// A longer number, or one with a leading zero, is an identifier such as a barcode.
const NUMERIC_VALUE_PATTERN =
  /^(-?(?:[1-9]\d{0,2}(?:[, ]\d{3}){1,2}|[1-9]\d{0,8}|0))(?:[.,](\d{1,6}))?( ?)([^\d\s]\S*)?$/;
const NETWORK_GENERATION_PATTERN = /^\dG$/;

/** Describes a key that staff have not defined: `screen_size` displays as "Screen size". */
export function createDefaultSpecDefinition(key: string): SpecDefinition {
  const text = key.replaceAll('_', ' ').replace(/^./u, s => s.toUpperCase());
  return {
    key,
    label: { mn: text, en: text },
    unit: NO_UNIT,
    filterable: true,
    sortOrder: Number.MAX_SAFE_INTEGER,
    translations: new Map(),
  };
}

export function compareSpecDefinitions(
  a: SpecDefinition,
  b: SpecDefinition,
): number {
  return a.sortOrder - b.sortOrder || (a.key < b.key ? -1 : 1);
}

function createNumericValue(
  amount: number,
  unit: LocalizedText,
  quantity: SpecQuantity = { amount, unit },
): SpecValue {
  const label = {
    mn: `${amount} ${unit.mn}`.trim(),
    en: `${amount} ${unit.en}`.trim(),
  };
  return { value: label.en, label, quantity };
}

function parseNumericValue(
  text: string,
  definedUnit: LocalizedText,
): SpecValue | undefined {
  const match = NUMERIC_VALUE_PATTERN.exec(text);
  if (!match || NETWORK_GENERATION_PATTERN.test(text)) return undefined;
  const [, integer = '', fraction = '0', space, suffix = ''] = match;
  const amount = Number(`${integer.replace(/[, ]/g, '')}.${fraction}`);
  const unitName = suffix.toLowerCase().replace(/^(?:["”″]|'')$/, 'inch');
  const definedNames = [definedUnit.en, definedUnit.mn].map(name =>
    name.toLowerCase(),
  );
  if (!unitName || definedNames.includes(unitName)) {
    return createNumericValue(amount, definedUnit);
  }

  const unit = findUnit(unitName);
  if (!unit) {
    // Without a space the letters belong to a name, such as 4K.
    if (!space) return undefined;
    return createNumericValue(amount, { mn: suffix, en: suffix });
  }
  const rangeUnit = definedNames
    .map(findUnit)
    .find(candidate => candidate?.baseSymbol === unit.baseSymbol);
  return createNumericValue(amount, unit.symbol, {
    amount: convertAmount(amount, unit, rangeUnit?.factor),
    unit: rangeUnit ? definedUnit : unit.baseSymbol,
  });
}

/** Interprets a value as a product stores it, or as a filter names it. */
export function parseSpecValue(
  definition: SpecDefinition,
  storedValue: string,
): SpecValue {
  const text = storedValue.trim().replace(/\s+/g, ' ');
  const label = definition.translations.get(text.toLowerCase());
  if (label) return { value: label.mn, label, quantity: undefined };
  return (
    parseNumericValue(text, definition.unit) ?? {
      value: text,
      label: { mn: text, en: text },
      quantity: undefined,
    }
  );
}
