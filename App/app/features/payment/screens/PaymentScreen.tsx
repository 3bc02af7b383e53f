import type { ReactElement } from 'react';
import { useIsFocused } from '@react-navigation/native';

import Screen from '@app/components/Screen';
import { useIsOnline } from '@app/features/connectivity';
import {
  OrderBoundary,
  ordersApi,
  RefundNotices,
  useGetOrderQuery,
} from '@app/features/orders';
import type { ScreenProps } from '@app/navigation';

import ExpiredPayment from '../components/ExpiredPayment';
import PaymentCheckButton from '../components/PaymentCheckButton';
import PendingPayment from '../components/PendingPayment';
import { usePaymentResumption } from '../hooks/usePaymentResumption';
import { useStatusRedirect } from '../hooks/useStatusRedirect';

const POLLING_INTERVAL_MS = 3000;

export default function PaymentScreen({
  route,
}: ScreenProps<'Payment'>): ReactElement {
  const { orderId } = route.params;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const status =
    ordersApi.endpoints.getOrder.useQueryState(orderId).currentData?.status;
  const { currentData, error, refetch } = useGetOrderQuery(orderId, {
    pollingInterval:
      isFocused && status === 'pending_payment' ? POLLING_INTERVAL_MS : 0,
    refetchOnMountOrArgChange: true,
  });
  usePaymentResumption(orderId, status);
  useStatusRedirect(orderId, status);

  return (
    <Screen
      footer={
        isOnline &&
        currentData?.invoice && <PaymentCheckButton orderId={orderId} />
      }
    >
      <OrderBoundary query={{ data: currentData, error, refetch }}>
        {order => (
          <>
            <RefundNotices refunds={order.refunds} />
            {order.status === 'pending_payment' && (
              <PendingPayment order={order} />
            )}
            {order.status === 'expired' && <ExpiredPayment order={order} />}
          </>
        )}
      </OrderBoundary>
    </Screen>
  );
}
