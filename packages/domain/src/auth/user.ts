import * as z from 'zod';

import {
  amountSchema,
  languageSchema,
  textSchema,
  timestampSchema,
} from '../common';

export const MAX_DISPLAY_NAME_LENGTH = 60;

export const userSchema = z.object({
  id: z.string(),
  phone: z.string(),
  /** Empty until the user enters one. */
  displayName: z.string(),
  /** Null until the user chooses one; the device locale applies meanwhile. */
  language: languageSchema.nullable(),
  pointsBalance: amountSchema,
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = z.object({
  displayName: textSchema.trim().max(MAX_DISPLAY_NAME_LENGTH).optional(),
  language: languageSchema.optional(),
});
export type UserUpdate = z.infer<typeof userUpdateSchema>;
