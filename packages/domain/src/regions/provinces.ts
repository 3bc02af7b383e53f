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

const DIVISION_SUFFIX_PATTERN =
  /\s(хот|аймаг|дүүрэг|сум|city|province|aimag|district|soum)$/;

function normalizeName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(DIVISION_SUFFIX_PATTERN, '')
    .replace(/[\s-]/g, '');
}

function matchesAnyName(text: string, names: string[]): boolean {
  const normalizedText = normalizeName(text);
  return names.some(name => normalizeName(name) === normalizedText);
}

export function findProvince(codeOrName: string): Province | undefined {
  return PROVINCES.find(({ code, name }) =>
    matchesAnyName(codeOrName, [code, name.mn, name.en]),
  );
}

/** District names repeat across provinces, so a lookup needs both. */
export function findDistrict(
  provinceCodeOrName: string,
  districtName: string,
): District | undefined {
  return findProvince(provinceCodeOrName)?.districts.find(({ mn, en }) =>
    matchesAnyName(districtName, [mn, en]),
  );
}
