import type {
  Facets,
  ProductPage,
  ProductSummary,
  Suggestion,
  SuggestionQuery,
} from '@avdar/domain';

import { api, type ApiRequest, cursorPageOptions } from '@app/api';
import type { AppThunk } from '@app/redux';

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

/** Copies a fetched product's price, availability and rating into the lists that show it. */
export function updateListedProduct({
  id,
  price,
  availability,
  ratingAvg,
  ratingCount,
}: ProductSummary): AppThunk {
  return (dispatch, getState) => {
    for (const params of searchApi.util.selectCachedArgsForQuery(
      getState(),
      'listProducts',
    )) {
      dispatch(
        searchApi.util.updateQueryData('listProducts', params, ({ pages }) => {
          const item = pages
            .flatMap(page => page.items)
            .find(candidate => candidate.id === id);
          if (item)
            Object.assign(item, {
              price,
              availability,
              ratingAvg,
              ratingCount,
            });
        }),
      );
    }
  };
}
