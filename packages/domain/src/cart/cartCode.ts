import * as z from 'zod';

/** The code with which a cashier opens the cart. */
export const cartCodeSchema = z.object({
  code: z.string(),
  /** Relative, so that a wrong device clock does not matter. */
  expiresInSeconds: z.int(),
});
export type CartCode = z.infer<typeof cartCodeSchema>;

export function formatCartCode(code: string): string {
  return code.replace(/\d{4}(?=\d)/g, '$& ');
}
