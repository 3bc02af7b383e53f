import * as z from 'zod';

import { keySchema } from '../common';
import type { OrderStatus } from '../orders';

export const MAX_WATCHED_PRODUCTS = 300;
export const HEARTBEAT_INTERVAL_MS = 25_000;

export const SOCKET_CLOSE_CODES = {
  invalidMessage: 4400,
  unauthenticated: 4401,
  limitExceeded: 4429,
} as const;

export const clientMessageSchema = z.discriminatedUnion('type', [
  // A browser cannot set headers on a WebSocket, and a token in the URL would reach proxy logs.
  z.object({ type: z.literal('authenticate'), token: z.string().max(200) }),
  z.object({
    type: z.literal('watch_products'),
    productIds: z.array(keySchema).max(MAX_WATCHED_PRODUCTS),
  }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

/** Events name what changed; the client fetches the data over HTTP. */
export type ServerEvent =
  /** Sent after authentication and whenever events may have been lost: refetch everything. */
  | { type: 'resync' }
  | { type: 'heartbeat' }
  | { type: 'cart_changed'; version: number }
  | { type: 'products_changed'; productIds: string[] }
  | {
      type: 'order_changed';
      orderId: string;
      number: string;
      status: OrderStatus;
    }
  | { type: 'post_changed'; postId: string };
