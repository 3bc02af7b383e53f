import * as z from 'zod';

/** Accepts a number as it is displayed, typed or pasted: `Захиалга № 1234 5678 9012`. */
export const orderNumberSchema = z
  .string()
  .max(40)
  .overwrite(text =>
    text.replace(/^\s*\p{L}+|[\s#№\-\u2010-\u2015\p{Cf}]/gu, ''),
  )
  .regex(/^\d{12}$/, 'expected 12 digits');

export function formatOrderNumber(number: string): string {
  return number.replace(/(\d{4})(?=\d)/g, '$1-');
}
