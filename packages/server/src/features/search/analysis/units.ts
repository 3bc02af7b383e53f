import type { LocalizedText } from '@avdar/domain';

export interface Unit {
  symbol: LocalizedText;
  /** The unit that all units of this dimension convert to. */
  baseSymbol: LocalizedText;
  /** The size of this unit in base units. */
  factor: number;
}

type UnitRow = [en: string, mn: string, factor: number, aliases: string];

/** One list per dimension, base unit first. */
const UNIT_ROWS: UnitRow[][] = [
  [['inch', 'инч', 1, 'inches in inc инчи инц дюйм дюйма дюймов']],
  [['ft', 'фут', 1, 'foot feet']],
  [
    ['cm', 'см', 1, 'sm centimeter centimetre сантиметр santimetr'],
    ['mm', 'мм', 0.1, 'millimeter millimetre миллиметр'],
    ['m', 'м', 100, 'meter metre метр metr'],
  ],
  [['m²', 'м²', 1, 'm2 м2 sqm мкв mkv']],
  [
    ['L', 'л', 1, 'liter litre litr ltr литр литер литра литров'],
    ['ml', 'мл', 0.001, 'milliliter millilitre'],
  ],
  [['qt', 'кварт', 1, 'quart']],
  [['oz', 'унц', 1, 'ounce']],
  [['lb', 'фунт', 1, 'lbs pound']],
  [
    ['kg', 'кг', 1, 'kilo kilogram кило килограмм'],
    ['g', 'г', 0.001, 'gr gram гр грамм'],
  ],
  [
    ['GB', 'GB', 1, 'гб gig gigabyte гиг гига гигабайт gigabait'],
    ['MB', 'MB', 1 / 1024, 'мб megabyte мегабайт'],
    ['TB', 'TB', 1024, 'тб terabyte терабайт terabait'],
  ],
  [
    ['W', 'Вт', 1, 'watt vt wt vatt ватт ват'],
    ['kW', 'кВт', 1000, 'kilowatt kvt киловатт'],
  ],
  [
    ['Hz', 'Гц', 1, 'hertz герц'],
    ['GHz', 'ГГц', 1e9, 'gigahertz'],
  ],
  [['V', 'В', 1, 'volt вольт']],
  [['mAh', 'мАц', 1, 'мач мах']],
  [['MP', 'MP', 1, 'мп megapixel мегапиксел']],
  [['rpm', 'эрг/мин', 1, 'эрг эргэлт ergelt']],
  [['dB', 'дБ', 1, 'decibel']],
  [['BTU', 'BTU', 1, 'бту']],
];

const MIN_INFLECTED_NAME_LENGTH = 4;
const INFLECTION_PATTERN = /(?:s|ийн|ын|ний|ны|т[аэо]й|ii?n|yn|t[aeo]i)$/;

const UNITS_BY_NAME = new Map(
  UNIT_ROWS.flatMap(rows => {
    const baseSymbol = { en: rows[0]![0], mn: rows[0]![1] };
    return rows.flatMap(([en, mn, factor, aliases]) => {
      const unit: Unit = { symbol: { mn, en }, baseSymbol, factor };
      return [en, mn, ...aliases.split(' ')].map(
        name => [name.toLowerCase(), unit] as const,
      );
    });
  }),
);

/** Finds the unit with a lowercase symbol or name, which may be inflected: `inches`, `литрийн`. */
export function findUnit(name: string): Unit | undefined {
  return (
    UNITS_BY_NAME.get(name) ??
    (name.length >= MIN_INFLECTED_NAME_LENGTH
      ? UNITS_BY_NAME.get(name.replace(INFLECTION_PATTERN, ''))
      : undefined)
  );
}

/** Converts `amount` to the unit of the same dimension whose factor is `targetFactor`. */
export function convertAmount(
  amount: number,
  unit: Unit,
  targetFactor = 1,
): number {
  // Rounding removes binary floating-point error, so that 1.1 m equals 110 cm.
  return unit.factor === targetFactor
    ? amount
    : Number(((amount * unit.factor) / targetFactor).toPrecision(12));
}
