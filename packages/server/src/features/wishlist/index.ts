import * as z from 'zod';

import { createPageSchema, keySchema, wishlistItemSchema } from '@avdar/domain';

import type { Feature } from '../../context';
import { getUserId } from '../../http/access';
import { createSinglePage } from '../../http/cursor';
import {
  addWishlistItem,
  listWishlistItems,
  removeWishlistItem,
} from './wishlist';

const config = { access: 'customer' } as const;
const itemRouteSchema = {
  params: z.object({ productId: keySchema }),
  response: { 200: z.object({}) },
};

export const registerWishlistFeature: Feature = (
  api,
  { catalog, database },
) => {
  api.get(
    '/wishlist',
    {
      config,
      schema: {
        summary:
          'List saved products with their current price and availability',
        response: { 200: createPageSchema(wishlistItemSchema) },
      },
    },
    async request => {
      const rows = await listWishlistItems(database, getUserId(request));
      const items = rows.flatMap(row => {
        const product = catalog.getSummary(row.productId);
        return product ? { ...row, product } : [];
      });
      return createSinglePage(items);
    },
  );

  api.put(
    '/wishlist/:productId',
    {
      config,
      schema: { ...itemRouteSchema, summary: 'Add a product to the wishlist' },
    },
    async request => {
      await addWishlistItem(
        database,
        getUserId(request),
        request.params.productId,
      );
      return {};
    },
  );

  api.delete(
    '/wishlist/:productId',
    {
      config,
      schema: {
        ...itemRouteSchema,
        summary: 'Remove a product from the wishlist',
      },
    },
    async request => {
      await removeWishlistItem(
        database,
        getUserId(request),
        request.params.productId,
      );
      return {};
    },
  );
};
