import { parseBoolean } from '../../cells/choices';
import { createIntegerParser, MAX_AMOUNT } from '../../cells/numbers';
import { allowBlank, requireValue } from '../../cells/parser';
import { createListParser, parseId, parseText } from '../../cells/text';

const MAX_IMAGE_COUNT = 30;
const MAX_SIMILAR_COUNT = 50;
const MAX_WARRANTY_MONTHS = 600;
const YEAR_UNIT_PATTERN = /(?:years?|жил)$/i;

export const DEFAULT_BRAND_NAME = 'No brand';
export const DEFAULT_CATEGORY_NAME = { mn: 'Бусад', en: 'Other' };

const parseMonths = createIntegerParser(
  0,
  MAX_WARRANTY_MONTHS,
  /(?:months?|сар)$/i,
);
const parseYears = createIntegerParser(
  0,
  MAX_WARRANTY_MONTHS / 12,
  YEAR_UNIT_PATTERN,
);

function parseWarrantyMonths(text: string): number {
  return YEAR_UNIT_PATTERN.test(text)
    ? 12 * parseYears(text)
    : parseMonths(text);
}

export const PRODUCT_COLUMNS = {
  id: requireValue(parseId),
  name_mn: allowBlank(parseText),
  name_en: parseText,
  brand: allowBlank(parseText),
  category_mn: parseText,
  category_en: parseText,
  parent_category_mn: parseText,
  parent_category_en: parseText,
  price: requireValue(createIntegerParser(1, MAX_AMOUNT)),
  warranty_months: allowBlank(parseWarrantyMonths),
  images: createListParser(parseText, MAX_IMAGE_COUNT),
  similar_ids: createListParser(parseId, MAX_SIMILAR_COUNT),
  promoted: allowBlank(parseBoolean, false),
  active: allowBlank(parseBoolean),
};

export type ProductValues = {
  [Name in keyof typeof PRODUCT_COLUMNS]: ReturnType<
    (typeof PRODUCT_COLUMNS)[Name]
  >;
};
