import type { Dispatch } from '@reduxjs/toolkit';

import type { Order, OrderLookup, OrderSummary, Page } from '@avdar/domain';

import { api, cursorPageOptions } from '@app/api';

export interface TimedOrder extends Order {
  /** When payment ends on the device's clock, however far that is from the server's. */
  deadline: number;
}

function addDeadline(order: Order): TimedOrder {
  return { ...order, deadline: Date.now() + order.expiresInMs };
}

/** The tag `Orders` marks every result that an order's change can affect. */
export const ordersApi = api
  .enhanceEndpoints({ addTagTypes: ['Orders'] })
  .injectEndpoints({
    endpoints: build => ({
      getOrders: build.infiniteQuery<Page<OrderSummary>, void, string | null>({
        infiniteQueryOptions: cursorPageOptions,
        query: ({ pageParam }) => ({
          url: '/orders',
          params: { cursor: pageParam },
          access: 'shopper',
        }),
        providesTags: ['Orders'],
        extraOptions: { persist: true },
      }),
      getOrder: build.query<TimedOrder, string>({
        query: orderId => ({
          url: `/orders/${encodeURIComponent(orderId)}`,
          access: 'shopper',
        }),
        transformResponse: addDeadline,
        providesTags: ['Orders'],
        extraOptions: { persist: true },
      }),
      lookUpOrder: build.query<Order, OrderLookup>({
        query: data => ({
          url: '/orders/lookup',
          method: 'POST',
          data,
          access: 'public',
        }),
        keepUnusedDataFor: 0,
      }),
    }),
  });

export const {
  useGetOrdersInfiniteQuery,
  useGetOrderQuery,
  useLazyLookUpOrderQuery,
  useLookUpOrderQuery,
} = ordersApi;

/** The `onQueryStarted` of a mutation that returns an order, which screens then show without another request. */
export async function cacheReturnedOrder(
  _argument: unknown,
  {
    dispatch,
    queryFulfilled,
  }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: Order }> },
): Promise<void> {
  const order = (await queryFulfilled.catch(() => null))?.data;
  if (!order) return;
  dispatch(
    ordersApi.util.upsertQueryEntries([
      { endpointName: 'getOrder', arg: order.id, value: addDeadline(order) },
    ]),
  );
}
