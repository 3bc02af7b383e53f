import type {
  Facets,
  ProductPage,
  Suggestion,
  SuggestionQuery,
} from '@avdar/domain';

import { api, type ApiRequest, cursorPageOptions } from '@app/api';

import {
  formatQueryString,
  type ListingParams,
  setParam,
} from './utils/listingParams';

/** Fills whole rows of two, three or four columns. */
const PAGE_SIZE = 36;

/** Only a list's first page keeps its facets, which can be larger than its items. */
export type ResultPage = Omit<ProductPage, 'facets'> & { facets?: Facets };

function createListRequest(
  params: ListingParams,
  limit: number,
  cursor?: string | null,
): ApiRequest {
  const pageParams = setParam(
    { ...params, limit: [String(limit)] },
    'cursor',
    cursor ?? undefined,
  );
  return {
    url: `/products?${formatQueryString(pageParams)}`,
    access: 'public',
  };
}

const searchApi = api.injectEndpoints({
  endpoints: build => ({
    listProducts: build.infiniteQuery<ResultPage, ListingParams, string | null>(
      {
        infiniteQueryOptions: cursorPageOptions,
        query: ({ queryArg, pageParam }) =>
          createListRequest(queryArg, PAGE_SIZE, pageParam),
        transformResponse: (page: ProductPage, _meta, { pageParam }) =>
          pageParam ? { ...page, facets: undefined } : page,
        extraOptions: { persist: true },
      },
    ),
    getFacets: build.query<ProductPage, ListingParams>({
      query: params => createListRequest(params, 1),
    }),
    getSuggestions: build.query<
      { text: string; items: Suggestion[] },
      SuggestionQuery
    >({
      query: params => ({ url: '/suggestions', params, access: 'public' }),
      transformResponse: (
        { items }: { items: Suggestion[] },
        _meta,
        { q },
      ) => ({ text: q, items }),
    }),
  }),
});

export const {
  useGetFacetsQuery,
  useGetSuggestionsQuery,
  useListProductsInfiniteQuery,
} = searchApi;
