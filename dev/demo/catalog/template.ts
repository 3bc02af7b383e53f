import type { LocalizedText } from '@avdar/domain';

import type { ColorId } from './colors';
import type { SpecKey } from './specs';

/** `Mongolian|English`, or one text for both languages. */
export type TextPair = string;

export interface CategoryTemplate {
  name: TextPair;
  /** Follows the brand and model in a product name. `{key}` is a specification value. */
  title: TextPair;
  /**
   * The model pattern of each brand: `#` is a digit, `?` a letter, `*` the value
   * of the first specification, and `(a|b)` a series, from basic to premium.
   */
  brands: Record<string, string>;
  /** In thousands of MNT, for the most basic and the most premium specifications. */
  priceRange: [number, number];
  warrantyMonths: number;
  colors: ColorId[];
  /** Options run from basic to premium. The index of `type` selects the drawing's design. */
  specs: Partial<Record<SpecKey, (number | TextPair)[]>>;
}

export interface Department {
  name: TextPair;
  categories: Record<string, CategoryTemplate>;
}

export const NO_YES = ['Үгүй|No', 'Тийм|Yes'];

export function parseTextPair(pair: TextPair): LocalizedText {
  const [mn = '', en = mn] = pair.split('|');
  return { mn, en };
}
