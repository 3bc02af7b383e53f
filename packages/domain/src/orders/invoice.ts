import * as z from 'zod';

import { timestampSchema } from '../common';

export const bankLinkSchema = z.object({
  name: z.string(),
  /** The Mongolian label. */
  description: z.string(),
  logo: z.string(),
  link: z.string(),
});
export type BankLink = z.infer<typeof bankLinkSchema>;

export const invoiceSchema = z.object({
  /** QPay's invoice id. */
  id: z.string(),
  qrText: z.string(),
  /** `qrText` as a PNG data URL. */
  qrImage: z.string(),
  bankLinks: z.array(bankLinkSchema),
  expiresAt: timestampSchema,
});
