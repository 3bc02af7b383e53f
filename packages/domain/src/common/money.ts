import * as z from 'zod';

/** Whole tugriks. */
export const amountSchema = z.int().nonnegative();

/** `Intl` gives `₮ 1,299,900.00` for mn-MN; Mongolian shops write `1,299,900₮`. */
export function formatMoney(amount: number): string {
  return `${formatInteger(amount)}₮`;
}

export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

const CURRENCY_PATTERN = /^(?:₮|mnt)|(?:₮|mnt|төгрөг|төг\.?)$/gi;
// A single dot before three digits is ambiguous (1.299), so dots group only from two on.
const AMOUNT_PATTERN =
  /^(\d+|\d{1,3}(?:[,\s'’]\d{3})+|\d{1,3}(?:\.\d{3}){2,})(?:[.,]0{1,2})?$/;

/** Parses a typed amount such as `2 000 000₮`; returns null unless it is an unambiguous whole amount. */
export function parseMoney(text: string): number | null {
  const digits = AMOUNT_PATTERN.exec(
    text.trim().replace(CURRENCY_PATTERN, '').trim(),
  )?.[1]?.replace(/\D/g, '');
  const amount = Number(digits);
  return Number.isSafeInteger(amount) ? amount : null;
}
