import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderSummary } from '@avdar/domain';

import Button from '@app/components/Button';
import Screen from '@app/components/Screen';
import { useIsOnline } from '@app/features/connectivity';
import type { ScreenProps } from '@app/navigation';

import { ordersApi, useGetOrderQuery } from '../api';
import OrderBoundary from '../components/OrderBoundary';
import OrderDetails from '../components/OrderDetails';

export default function OrderScreen({
  navigation,
  route,
}: ScreenProps<'Order'>): ReactElement {
  const { t } = useTranslation('orders');
  const { orderId } = route.params;
  const isOnline = useIsOnline();
  const { currentData, error, refetch } = useGetOrderQuery(orderId);
  // The list holds whole orders, so one opens at once, and offline even if it was never opened before.
  const listedPages =
    ordersApi.endpoints.getOrders.useInfiniteQueryState().currentData?.pages;
  const order: OrderSummary | undefined =
    currentData ??
    listedPages?.flatMap(page => page.items).find(({ id }) => id === orderId);

  return (
    <Screen
      onRefresh={refetch}
      footer={
        order?.status === 'pending_payment' && (
          <Button
            label={t('resumePayment')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('Payment', { orderId })}
          />
        )
      }
    >
      <OrderBoundary query={{ data: order, error, refetch }}>
        {data => <OrderDetails order={data} />}
      </OrderBoundary>
    </Screen>
  );
}
