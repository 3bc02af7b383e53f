import type {
  Category,
  DeliveryZone,
  Product,
  ProductSummary,
  StockLevel,
  Store,
} from '@avdar/domain';

import { api, type ApiRequest, getPageItems } from '@app/api';

const extraOptions = { persist: true };

function createPublicRequest(url: string): ApiRequest {
  return { url, access: 'public' };
}

function createProductRequest(productId: string, subpath = ''): ApiRequest {
  return createPublicRequest(
    `/products/${encodeURIComponent(productId)}${subpath}`,
  );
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
        transformResponse: getPageItems<StockLevel>,
        providesTags: (_stock, _error, id) => [{ type: 'Product', id }],
        extraOptions,
      }),
      getSimilarProducts: build.query<ProductSummary[], string>({
        query: productId => createProductRequest(productId, '/similar'),
        transformResponse: getPageItems<ProductSummary>,
        extraOptions,
      }),
      getPromotedProducts: build.query<ProductSummary[], void>({
        query: () => createPublicRequest('/promoted-products'),
        transformResponse: getPageItems<ProductSummary>,
        extraOptions,
      }),
      getCategories: build.query<Category[], void>({
        query: () => createPublicRequest('/categories'),
        transformResponse: getPageItems<Category>,
        extraOptions,
      }),
      getStores: build.query<Store[], void>({
        query: () => createPublicRequest('/stores'),
        transformResponse: getPageItems<Store>,
        extraOptions,
      }),
      getDeliveryZones: build.query<DeliveryZone[], void>({
        query: () => createPublicRequest('/delivery-zones'),
        transformResponse: getPageItems<DeliveryZone>,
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
