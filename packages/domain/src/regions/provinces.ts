import type { LocalizedText } from '../common';
import divisions from './divisions.json' with { type: 'json' };

interface District extends LocalizedText {
  /** Present in Ulaanbaatar, whose khoroos are numbered from 1. */
  khorooCount?: number;
}

interface Province {
  /** ISO 3166-2 code; the value of every stored `province` field. */
  code: string;
  name: LocalizedText;
  districts: District[];
}

export const PROVINCES: Province[] = divisions.provinces;
export const CAPITAL_PROVINCE_CODE = 'MN-1';
const CAPITAL_ALIASES = ['УБ', 'UB', 'Ulan Bator'];
const DISTRICTS_BY_ABBREVIATION = new Map([
  ['БГД', 'Баянгол'],
  ['БЗД', 'Баянзүрх'],
  ['БНД', 'Багануур'],
  ['БХД', 'Багахангай'],
  ['НД', 'Налайх'],
  ['СБД', 'Сүхбаатар'],
  ['СХД', 'Сонгинохайрхан'],
  ['ХУД', 'Хан-Уул'],
  ['ЧД', 'Чингэлтэй'],
]);

const DIVISION_SUFFIX_PATTERN =
  /\s(хот|аймаг|дүүрэг|сум|city|province|aimag|district|soum)\.?$/;

/** Makes the usual spellings equal: `Khövsgöl` and `Huvsgul aimag`, or `Төв` and `Тов аймаг`. */
function foldDivisionName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(DIVISION_SUFFIX_PATTERN, '')
    .replace(/[\s.\u2010-\u2015-]/g, '')
    .replace(/[өүуєї]|(?<=[а-я])v|v(?=[а-я])/g, 'о')
    .replace(/[öüu]/g, 'o')
    .replaceAll('kh', 'h');
}

const PROVINCE_BY_NAME = new Map(
  PROVINCES.flatMap(province =>
    [
      province.code,
      province.name.mn,
      province.name.en,
      ...(province.code === CAPITAL_PROVINCE_CODE ? CAPITAL_ALIASES : []),
    ].map(name => [foldDivisionName(name), province] as const),
  ),
);

export function findProvince(codeOrName: string): Province | undefined {
  return PROVINCE_BY_NAME.get(foldDivisionName(codeOrName));
}

/** District names repeat across provinces, so a lookup needs both. */
export function findDistrict(
  provinceCodeOrName: string,
  districtName: string,
): District | undefined {
  const foldedName = foldDivisionName(
    DISTRICTS_BY_ABBREVIATION.get(districtName.trim().toUpperCase()) ??
      districtName,
  );
  return findProvince(provinceCodeOrName)?.districts.find(({ mn, en }) =>
    [mn, en].some(name => foldDivisionName(name) === foldedName),
  );
}
