import type {
  Category,
  DeliveryZone,
  Page,
  Product,
  ProductSummary,
  StockLevel,
  Store,
} from '@avdar/domain';

import { api, type ApiRequest } from '@app/api';

const extraOptions = { persist: true };

function createPublicRequest(url: string): ApiRequest {
  return { url, access: 'public' };
}

function createProductRequest(productId: string, subpath = ''): ApiRequest {
  return createPublicRequest(
    `/products/${encodeURIComponent(productId)}${subpath}`,
  );
}

function getItems<Item>(page: Page<Item>): Item[] {
  return page.items;
}

export const catalogApi = api
  .enhanceEndpoints({ addTagTypes: ['Product'] })
  .injectEndpoints({
    endpoints: build => ({
      getProduct: build.query<Product, string>({
        query: productId => createProductRequest(productId),
        providesTags: (_product, _error, id) => [{ type: 'Product', id }],
        extraOptions,
      }),
      getProductStock: build.query<StockLevel[], string>({
        query: productId => createProductRequest(productId, '/stock'),
        transformResponse: getItems<StockLevel>,
        providesTags: (_stock, _error, id) => [{ type: 'Product', id }],
        extraOptions,
      }),
      getSimilarProducts: build.query<ProductSummary[], string>({
        query: productId => createProductRequest(productId, '/similar'),
        transformResponse: getItems<ProductSummary>,
        extraOptions,
      }),
      getPromotedProducts: build.query<ProductSummary[], void>({
        query: () => createPublicRequest('/promoted-products'),
        transformResponse: getItems<ProductSummary>,
        extraOptions,
      }),
      getCategories: build.query<Category[], void>({
        query: () => createPublicRequest('/categories'),
        transformResponse: getItems<Category>,
        extraOptions,
      }),
      getStores: build.query<Store[], void>({
        query: () => createPublicRequest('/stores'),
        transformResponse: getItems<Store>,
        extraOptions,
      }),
      getDeliveryZones: build.query<DeliveryZone[], void>({
        query: () => createPublicRequest('/delivery-zones'),
        transformResponse: getItems<DeliveryZone>,
        extraOptions,
      }),
    }),
  });

export const {
  useGetCategoriesQuery,
  useGetDeliveryZonesQuery,
  useGetProductQuery,
  useGetProductStockQuery,
  useGetPromotedProductsQuery,
  useGetSimilarProductsQuery,
  useGetStoresQuery,
} = catalogApi;
