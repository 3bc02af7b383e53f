import * as z from 'zod';

import {
  categorySchema,
  createPageSchema,
  deliveryZoneSchema,
  keySchema,
  type Page,
  productSchema,
  type ProductSummary,
  productSummarySchema,
  stockLevelSchema,
  storeSchema,
} from '@avdar/domain';

import type { Feature } from '../../context';
import { createSinglePage } from '../../http/cursor';
import { createProductNotFoundError } from '../../http/errors';
import { sendSerializedJson } from '../../http/serializedJson';
import { listCategories } from './categoryList';
import { createProductPreview } from './linkPreview';
import { listDeliveryZones, listStockLevels, listStores } from './locations';
import { createProductDetails, createProductSummary } from './productViews';
import { listPromotedProducts } from './promotedProducts';
import type { ProductRecord } from './queries';
import { findSimilarProducts } from './similarProducts';

const config = { access: 'public' } as const;
const params = z.object({ productId: keySchema });

function serializePage(page: Page<unknown>): Buffer {
  return Buffer.from(JSON.stringify(page));
}

function rejectUnknownProduct(productId: string): never {
  throw createProductNotFoundError(productId);
}

export const registerCatalogFeature: Feature = (
  api,
  { catalog, database, pages, settings },
) => {
  const getProduct = (productId: string): ProductRecord =>
    catalog.getProduct(productId) ?? rejectUnknownProduct(productId);

  function createSummaryPage(products: ProductRecord[]): Page<ProductSummary> {
    const { definitions } = catalog.getIndex();
    return createSinglePage(
      products.map(product => createProductSummary(product, definitions)),
    );
  }

  // Both scan every product, and every visit to the home screen requests them.
  const getPromotedProductsJson = catalog.memoizeUntilChange(index =>
    serializePage(createSummaryPage(listPromotedProducts(index))),
  );
  const getCategoriesJson = catalog.memoizeUntilChange(index =>
    serializePage(createSinglePage(listCategories(index))),
  );

  pages.setPreviewLoader('Product', async ({ productId = '' }) => {
    const product = catalog.getProduct(productId);
    return product ? createProductPreview(product, settings.publicUrl) : null;
  });

  api.get(
    '/products/:productId',
    {
      config,
      schema: {
        summary: 'Get a product, active or not',
        params,
        response: { 200: productSchema },
      },
    },
    async request =>
      createProductDetails(
        getProduct(request.params.productId),
        catalog.getIndex().definitions,
      ),
  );

  api.get(
    '/products/:productId/stock',
    {
      config,
      schema: {
        summary: 'List the unreserved quantity at each location',
        params,
        response: { 200: createPageSchema(stockLevelSchema) },
      },
    },
    async ({ params: { productId } }) => {
      const stockLevels = await listStockLevels(database, productId);
      if (stockLevels.length === 0) rejectUnknownProduct(productId);
      return createSinglePage(stockLevels);
    },
  );

  api.get(
    '/products/:productId/similar',
    {
      config,
      schema: {
        summary: 'List similar products',
        params,
        response: { 200: createPageSchema(productSummarySchema) },
      },
    },
    async request =>
      createSummaryPage(
        findSimilarProducts(catalog, getProduct(request.params.productId)),
      ),
  );

  api.get(
    '/promoted-products',
    {
      config,
      schema: {
        summary: 'List the products for the home screen',
        response: { 200: createPageSchema(productSummarySchema) },
      },
    },
    async (_request, reply) =>
      sendSerializedJson(reply, getPromotedProductsJson()),
  );

  api.get(
    '/categories',
    {
      config,
      schema: {
        summary: 'List the category tree, depth first',
        response: { 200: createPageSchema(categorySchema) },
      },
    },
    async (_request, reply) => sendSerializedJson(reply, getCategoriesJson()),
  );

  api.get(
    '/stores',
    {
      config,
      schema: {
        summary: 'List the active stores',
        response: { 200: createPageSchema(storeSchema) },
      },
    },
    async () => createSinglePage(await listStores(database)),
  );

  api.get(
    '/delivery-zones',
    {
      config,
      schema: {
        summary: 'List the delivery fee and days of each province',
        response: { 200: createPageSchema(deliveryZoneSchema) },
      },
    },
    async () => createSinglePage(await listDeliveryZones(database)),
  );
};
