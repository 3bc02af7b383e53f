import * as z from 'zod';

import { amountSchema } from '../common';

export const deliveryZoneSchema = z.object({
  province: z.string(),
  fee: amountSchema,
  freeOver: amountSchema.nullable(),
  etaDays: z.int(),
});
export type DeliveryZone = z.infer<typeof deliveryZoneSchema>;

export function calculateDeliveryFee(
  zone: Pick<DeliveryZone, 'fee' | 'freeOver'>,
  subtotal: number,
): number {
  return zone.freeOver !== null && subtotal >= zone.freeOver ? 0 : zone.fee;
}
