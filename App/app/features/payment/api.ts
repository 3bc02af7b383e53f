import type { Order } from '@avdar/domain';

import { cacheReturnedOrder, ordersApi } from '@app/features/orders';

export const { useCreateInvoiceMutation, useCheckPaymentMutation } =
  ordersApi.injectEndpoints({
    endpoints: build => ({
      createInvoice: build.mutation<Order, string>({
        query: orderId => ({
          url: `/orders/${orderId}/invoice`,
          method: 'POST',
          data: {},
          access: 'shopper',
        }),
        onQueryStarted: cacheReturnedOrder,
      }),
      checkPayment: build.mutation<Order, string>({
        query: orderId => ({
          url: `/orders/${orderId}/payment-check`,
          method: 'POST',
          data: {},
          access: 'shopper',
        }),
        invalidatesTags: ['Orders'],
      }),
    }),
  });
