import type { LocalizedText } from '@avdar/domain';

import {
  type Appearance,
  DESIGN_COUNT,
  getPictureUrls,
  PALETTE_COUNT,
} from '../pictures/pictureName';
import type { Random } from '../random';
import { COLORS } from './colors';
import { getBrandId } from './definitions';
import { type SpecKey, SPECS } from './specs';
import {
  type CategoryTemplate,
  parseTextPair,
  type TextPair,
} from './template';

export interface DemoProduct {
  id: string;
  nameMn: string;
  nameEn: string;
  brandId: string;
  categoryId: string;
  price: number;
  images: string[];
  specs: Record<string, string>;
  similarIds: string[];
  warrantyMonths: number;
  promoted: boolean;
}

const MODEL_LETTERS = 'ABCDEFGHJKLMNPRSTUVWX';
const BRAND_PRICE_FACTORS: Record<string, number> = {
  Apple: 1.35,
  Sony: 1.15,
  Bosch: 1.15,
  Ashley: 1.2,
  Samsung: 1.05,
  Xiaomi: 0.8,
  Midea: 0.8,
  TCL: 0.8,
  Hisense: 0.85,
  JYSK: 0.85,
};

/** Picks an option near `grade` (0 is basic, 1 premium), so that a product's specifications agree. */
function pickOptionIndex(
  optionCount: number,
  grade: number,
  random: Random,
): number {
  const position = grade + (random.nextFloat() - 0.5) * 0.3;
  return Math.max(
    0,
    Math.min(optionCount - 1, Math.floor(position * optionCount)),
  );
}

function formatSpecValue(
  key: SpecKey,
  option: number | TextPair,
): LocalizedText {
  if (typeof option === 'string') return parseTextPair(option);
  const unit = parseTextPair(SPECS[key][1] ?? '');
  return {
    mn: `${option} ${unit.mn}`.trim(),
    en: `${option} ${unit.en}`.trim(),
  };
}

function generateModel(
  pattern: string,
  firstSpecValue: string,
  grade: number,
  random: Random,
): string {
  return pattern
    .replace(/\((.+?)\)/g, (_, group: string) => {
      const series = group.split('|');
      return series[pickOptionIndex(series.length, grade, random)]!;
    })
    .replaceAll('#', () => String(random.nextInteger(1, 9)))
    .replaceAll('?', () => random.pickItem(MODEL_LETTERS))
    .replaceAll('*', firstSpecValue);
}

/** Shop prices end in 900 or 9,900. */
function roundPrice(price: number): number {
  const step = price < 200_000 ? 1_000 : 10_000;
  return Math.round(price / step) * step - 100;
}

export function generateProduct(
  id: string,
  categoryId: string,
  template: CategoryTemplate,
  random: Random,
): DemoProduct {
  // The exponent makes basic models more common than premium ones.
  const grade = random.nextFloat() ** 1.25;
  const appearance: Appearance = {
    categoryId,
    colorId: random.pickItem(template.colors),
    design: random.nextInteger(0, DESIGN_COUNT - 1),
    paletteIndex: random.nextInteger(0, PALETTE_COUNT - 1),
  };

  const displayValues: Record<string, LocalizedText> = {};
  const specs: Record<string, string> = {};
  for (const [key, options] of Object.entries(template.specs)) {
    const optionIndex = pickOptionIndex(options.length, grade, random);
    const option = options[optionIndex]!;
    const value = formatSpecValue(key as SpecKey, option);
    displayValues[key] = value;
    specs[key] = typeof option === 'number' ? value.en : value.mn;
    if (key === 'type') appearance.design = optionIndex;
  }
  specs.color = parseTextPair(COLORS[appearance.colorId].name).mn;

  const [brand, modelPattern] = random.pickItem(
    Object.entries(template.brands),
  );
  const model = generateModel(
    modelPattern,
    String(Number.parseInt(Object.values(specs)[0]!)),
    grade,
    random,
  );
  const formatName = (language: keyof LocalizedText): string =>
    `${brand} ${model} ${parseTextPair(template.title)[language].replace(
      /\{(\w+)\}/g,
      (_, key: string) => {
        const value = displayValues[key]![language];
        return key === 'type' && language === 'mn'
          ? value.toLowerCase()
          : value;
      },
    )}`;

  const [minPrice, maxPrice] = template.priceRange;
  const priceFactor =
    (BRAND_PRICE_FACTORS[brand] ?? 1) * (0.94 + random.nextFloat() * 0.12);
  return {
    id,
    nameMn: formatName('mn'),
    nameEn: formatName('en'),
    brandId: getBrandId(brand),
    categoryId,
    price: roundPrice(
      1000 * minPrice * (maxPrice / minPrice) ** grade * priceFactor,
    ),
    images: getPictureUrls(appearance),
    specs,
    similarIds: [],
    warrantyMonths: template.warrantyMonths,
    promoted: false,
  };
}
