import * as z from 'zod';

// Operators' prefixes change, so any number that starts with 5-9 is accepted.
const PHONE_PATTERN = /^(?:\+976|00976|976|0)?([5-9]\d{7})$/;
// Contact apps wrap a copied number in invisible direction marks.
const SEPARATOR_PATTERN =
  /[\s().\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Returns the E.164 form of a typed or pasted Mongolian number, or null. */
export function parsePhone(text: string): string | null {
  const match = PHONE_PATTERN.exec(text.replace(SEPARATOR_PATTERN, ''));
  return match ? `+976${match[1]}` : null;
}

/** Formats an E.164 number as `9911 2233`. */
export function formatPhone(phone: string): string {
  return `${phone.slice(-8, -4)} ${phone.slice(-4)}`;
}

export const phoneSchema = z
  .string()
  .max(40)
  .overwrite(text => parsePhone(text) ?? text)
  .refine(
    text => parsePhone(text) !== null,
    'expected 8 digits starting with 5-9, optionally after +976',
  );
