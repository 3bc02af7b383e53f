import type { LocalizedText } from '../common';
import divisions from './divisions.json' with { type: 'json' };

export interface District extends LocalizedText {
  /** Present in Ulaanbaatar, whose khoroos are numbered from 1. */
  khorooCount?: number;
}

export interface Province {
  /** ISO 3166-2 code; the value of every stored `province` field. */
  code: string;
  name: LocalizedText;
  districts: District[];
}

export const PROVINCES: Province[] = divisions.provinces;
export const CAPITAL_PROVINCE_CODE = 'MN-1';

function matchesAnyName(text: string, names: string[]): boolean {
  const normalizedText = text.trim().toLowerCase();
  return names.some(name => name.toLowerCase() === normalizedText);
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
