import * as z from 'zod';

import { localizedTextSchema } from '../common';

/** The stock location that supplies deliveries. */
export const WAREHOUSE_ID = 'warehouse';

export const storeSchema = z.object({
  id: z.string(),
  name: localizedTextSchema,
  province: z.string(),
  address: localizedTextSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  hours: z.string(),
});
export type Store = z.infer<typeof storeSchema>;

/** `qty` excludes reserved units. */
export const stockLevelSchema = z.object({
  locationId: z.string(),
  qty: z.int(),
});
export type StockLevel = z.infer<typeof stockLevelSchema>;
