import * as z from 'zod';

import { textSchema, uuidSchema } from '../common';
import { deliveryAddressSchema } from '../regions';

export const MAX_ADDRESS_COUNT = 50;
export const MAX_ADDRESS_LABEL_LENGTH = 40;

export const addressInputSchema = deliveryAddressSchema.safeExtend({
  label: textSchema.trim().max(MAX_ADDRESS_LABEL_LENGTH).default(''),
  /** True makes this address the default. The default moves only by choosing another. */
  isDefault: z.boolean().default(false),
});
export type AddressInput = z.infer<typeof addressInputSchema>;

export const newAddressSchema = addressInputSchema.safeExtend({
  /** Chosen by the client, so that a repeated request saves one address. */
  id: uuidSchema.optional(),
});

export const addressSchema = z.object({
  id: z.string(),
  userId: z.string(),
  label: z.string(),
  province: z.string(),
  district: z.string(),
  khoroo: z.string(),
  detail: z.string(),
  phone: z.string(),
  isDefault: z.boolean(),
});
export type Address = z.infer<typeof addressSchema>;
