import * as z from 'zod';

// PostgreSQL rejects NUL in text, and both NUL and lone surrogates in jsonb.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

/** The base of every free-form string in a request. */
export const textSchema = z
  .string()
  .refine(
    text => !UNSTORABLE_CHARACTER_PATTERN.test(text),
    'must not contain NUL or a lone surrogate',
  );

export function hasVisibleText(text: string): boolean {
  return /[^\s\p{Cf}]/u.test(text);
}

export const requiredTextSchema = textSchema
  .trim()
  .min(1)
  .refine(
    text => !text || hasVisibleText(text),
    'must have a visible character',
  );

export const MAX_KEY_LENGTH = 100;

/** An id that staff assign: product, store, brand or category. */
export const keySchema = textSchema.min(1).max(MAX_KEY_LENGTH);

/** An id that the server or a client generates. */
export const uuidSchema = z.guid().toLowerCase();

export const timestampSchema = z.iso.datetime({ offset: true });
