import type { Order, OrderRequest, Quote, QuoteRequest } from '@avdar/domain';

import { cacheReturnedOrder, ordersApi } from '@app/features/orders';

// The server may wait for QPay twice: to cancel the previous invoice and to create the new one.
const PLACE_ORDER_TIMEOUT_MS = 30_000;

interface QuoteArguments {
  request: QuoteRequest;
  /** Not sent: it changes whenever the cart needs a new quote. */
  cartRevision: string;
}

export const { useGetQuoteQuery, usePlaceOrderMutation } =
  ordersApi.injectEndpoints({
    endpoints: build => ({
      getQuote: build.query<Quote, QuoteArguments>({
        query: ({ request }) => ({
          url: '/checkout/quote',
          method: 'POST',
          data: request,
          access: 'shopper',
        }),
        providesTags: ['Orders'],
        keepUnusedDataFor: 0,
      }),
      placeOrder: build.mutation<Order, OrderRequest>({
        query: data => ({
          url: '/orders',
          method: 'POST',
          data,
          access: 'shopper',
          timeoutMs: PLACE_ORDER_TIMEOUT_MS,
        }),
        onQueryStarted: cacheReturnedOrder,
        invalidatesTags: (_order, error) => (error ? ['Orders'] : []),
      }),
    }),
  });
